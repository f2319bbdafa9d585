import {randomUUID} from 'expo-crypto';
import {useEffect, useEffectEvent} from 'react';

import {normalizeDialInput} from '@domain/dial_input';
import {getErrorCode} from '@domain/errors';
import {useLocale} from '@i18n/locale_context';
import {useCallLogQueue} from '@outbox/call_log_queue';
import type {LineEvent} from '@services/phone_line';
import {useIsOnline} from '@services/services_context';
import {useCurrentAgent, useSession, useWorkspace} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

import {buildCall, buildCallLog} from './call';
import {updateCall, usePhoneStore} from './phone_store';
import {useCallCheckpoints} from './use_call_checkpoints';

/** Lets the first screen render before the SIP and WebRTC modules are evaluated. */
const LOAD_DELAY_MS = 500;

/** Keeps the agent's extension registered while the account is active, and logs its calls. */
export function usePhoneLine(): void {
    const {agentId, callFunction, reportError, services} = useSession();
    const {extension} = useCurrentAgent();
    const {default_region: defaultRegion} = useWorkspace();
    const {translate} = useLocale();
    const store = usePhoneStore();
    const {enqueueLog} = useCallLogQueue();
    useCallCheckpoints();

    const handleEvent = useEffectEvent((event: LineEvent) => {
        const now = Date.now();
        const {call} = store.getState();
        const buildIncomingCall = (number: string) =>
            buildCall(randomUUID(), 'in', normalizeDialInput(number, defaultRegion), now);

        switch (event.type) {
            case 'state_changed':
                return store.setState({lineState: event.state});
            case 'call_incoming':
                return store.setState({call: buildIncomingCall(event.number)});
            case 'second_call_rejected':
                return enqueueLog(buildCallLog(buildIncomingCall(event.number), agentId, now));
            case 'call_ringing':
                return updateCall(store, {phase: 'ringing'});
            case 'call_answered':
                return updateCall(store, {phase: 'connected', answeredAt: now});
            case 'call_ended': {
                const end = {reason: event.reason, time: now};
                // The bar has no room for the explanation of a denied microphone.
                updateCall(store, end.reason === 'microphone_denied' ? {end, isMinimized: false} : {end});
                return call && enqueueLog(buildCallLog({...call, end}, agentId, now));
            }
        }
    });

    const loadLine = useEffectEvent(() => {
        function getCredentials() {
            store.setState({isLineUnconfigured: false});
            return callFunction('getLineCredentials', {}).catch((error: unknown) => {
                store.setState({isLineUnconfigured: getErrorCode(error) === 'line_not_configured'});
                throw error;
            });
        }
        return services.loadPhoneLine(getCredentials, () => ({
            title: translate('calls.notificationTitle'),
            body: translate('calls.notificationBody'),
        }));
    });

    useEffect(() => {
        if (extension === null) {
            return undefined;
        }
        let isStopped = false;
        let unsubscribe: (() => void) | undefined;

        async function startLine() {
            const line = await loadLine();
            if (!isStopped) {
                store.setState({line});
                unsubscribe = line.subscribe(handleEvent);
                line.connect();
            }
        }

        const timer = setTimeout(() => void startLine().catch(reportError), LOAD_DELAY_MS);
        return () => {
            isStopped = true;
            clearTimeout(timer);
            // Before unsubscribing, so that a call in progress is logged.
            store.getState().line?.disconnect();
            unsubscribe?.();
            store.setState(store.getInitialState());
        };
    }, [extension, reportError, store]);

    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();
    useEffect(() => {
        const {line, lineState} = store.getState();
        if (isOnline && isAppActive && lineState === 'failed') {
            line?.connect();
        }
    }, [isOnline, isAppActive, store]);
}
