import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {Alert} from '@domain/notification';
import {useNewAlertListener} from '@queries/new_alerts';
import {useSession} from '@session/session_context';
import {playLightHaptic} from '@utils/haptics';

import {ConversationAlertCard, MemberAlertCard, OtherAccountAlertCard} from './alert_cards';
import {getAlertAccountId, useAlertOpener} from './alert_opener';
import {isThreadOpen, useRootNavigation} from './alert_routes';

/** Shows the latest alert. The active account's alerts arrive twice, as a document and as a push, in either order. */
export function InAppAlerts() {
    const navigation = useRootNavigation();
    const {accountId, services} = useSession();
    const {openAlert} = useAlertOpener();
    const [alert, setAlert] = useState<Alert | null>(null);
    const receivedAlertIdsRef = useRef(new Set<string>());

    const isOwnAlert = (candidate: Alert) => getAlertAccountId(candidate) === accountId;
    const isAboutOpenThread = (candidate: Alert) => isOwnAlert(candidate) && isThreadOpen(navigation, candidate);

    function receiveAlert(newAlert: Alert): void {
        const isRepeated = receivedAlertIdsRef.current.has(newAlert.id);
        receivedAlertIdsRef.current.add(newAlert.id);
        if (!isRepeated && !isAboutOpenThread(newAlert)) {
            playLightHaptic();
            setAlert(newAlert);
        }
    }

    useNewAlertListener(receiveAlert);
    const receivePush = useEffectEvent(receiveAlert);
    useEffect(() => services.push.onReceive((pushedAlert) => receivePush(pushedAlert)), [services]);

    const dismissIfThreadOpened = useEffectEvent(() => {
        if (alert && isAboutOpenThread(alert)) {
            setAlert(null);
        }
    });
    useEffect(() => navigation.addListener('state', () => dismissIfThreadOpened()), [navigation]);

    if (!alert) {
        return null;
    }
    const props = {
        alert,
        onDismiss: () => setAlert(null),
        onPress: () => {
            setAlert(null);
            openAlert(alert);
        },
    };
    if (!isOwnAlert(alert)) {
        return <OtherAccountAlertCard key={alert.id} {...props} />;
    }
    const Card = alert.kind === 'member_message' ? MemberAlertCard : ConversationAlertCard;
    return <Card key={alert.id} {...props} />;
}
