import {limit, orderBy, query, where} from 'firebase/firestore';
import {useEffect, useEffectEvent, useRef} from 'react';

import type {Alert} from '@domain/notification';
import {useIsOnline} from '@services/services_context';
import type {AccountSession} from '@session/account_session';
import {getCollection} from '@session/references';
import {useSession} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

import {listenToQuery} from './live/live_source';
import {useLiveData} from './live/use_live_data';

function buildLatestAlertQuery(session: AccountSession) {
    const alerts = getCollection(session, 'alerts');
    return query(alerts, where('agent_id', '==', session.agentId), orderBy('created_at', 'desc'), limit(1));
}

/**
 * Calls `onAlert` for an alert that is created while the app is in the foreground and connected. The first snapshot
 * of each connection sets the baseline, so only server times are compared and the device's clock does not matter.
 */
export function useNewAlertListener(onAlert: (alert: Alert) => void): void {
    const session = useSession();
    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();
    const {data, status} = useLiveData<Alert[]>(
        isOnline && isAppActive
            ? {key: ['latest_alert'], listen: (observer) => listenToQuery(buildLatestAlertQuery(session), observer)}
            : null,
    );
    const latestAlert = data?.[0];
    const baselineTimeRef = useRef<number>(null);
    const handleAlert = useEffectEvent(onAlert);

    useEffect(() => {
        const baselineTime = baselineTimeRef.current;
        baselineTimeRef.current = status === 'live' ? (latestAlert?.created_at ?? 0) : null;
        if (status === 'live' && baselineTime !== null && latestAlert && latestAlert.created_at > baselineTime) {
            handleAlert(latestAlert);
        }
    }, [latestAlert, status]);
}
