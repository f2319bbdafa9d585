import {randomUUID} from 'expo-crypto';
import {useCallback} from 'react';

import {useShowToast} from '@components/toast/toast_store';
import {normalizeDialInput} from '@domain/dial_input';
import {useLocale} from '@i18n/locale_context';
import {useWorkspace} from '@session/session_context';

import {buildCall, isCallInProgress} from './phone/call';
import {usePhoneStore} from './phone/phone_store';
import {useLineNotice} from './phone/use_line_notice';

/** Returns the function that calls a number or an extension, or shows a toast that says why it cannot. */
export function usePlaceCall(): (number: string) => void {
    const store = usePhoneStore();
    const lineNotice = useLineNotice();
    const {default_region: defaultRegion} = useWorkspace();
    const {translate} = useLocale();
    const showToast = useShowToast();

    return useCallback(
        (input) => {
            const {line, call} = store.getState();
            if (lineNotice) {
                showToast(lineNotice);
            } else if (input === '') {
                showToast({icon: 'phone-off-outline', message: translate('calls.cannotCallHiddenNumber')});
            } else if (isCallInProgress(call)) {
                showToast({icon: 'phone-in-talk-outline', message: translate('calls.alreadyInCall')});
            } else {
                const number = normalizeDialInput(input, defaultRegion);
                store.setState({call: buildCall(randomUUID(), 'out', number, Date.now())});
                line?.placeCall(number);
            }
        },
        [defaultRegion, lineNotice, showToast, store, translate],
    );
}
