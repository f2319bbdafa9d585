import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {useSession} from '@session/session_context';

import {getAlertAccountId, useAlertOpener} from './alert_opener';
import {openThread, useRootNavigation} from './alert_routes';

/** Opens the thread of a tapped alert. It must follow the tabs in the tree, so that they have mounted first. */
export function AlertNavigator() {
    const navigation = useRootNavigation();
    const {accountId} = useSession();
    const {dismissAll: dismissAllSheets} = useBottomSheetModal();
    const {alertToOpen, clearAlertToOpen} = useAlertOpener();

    useEffect(() => {
        if (alertToOpen && getAlertAccountId(alertToOpen) === accountId) {
            clearAlertToOpen();
            Keyboard.dismiss();
            dismissAllSheets();
            openThread(navigation, alertToOpen);
        }
    }, [accountId, alertToOpen, clearAlertToOpen, dismissAllSheets, navigation]);

    return null;
}
