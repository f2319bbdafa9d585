import {useCallback, useEffect} from 'react';

import type {Call} from '@actions/phone/call';
import {usePhoneStore} from '@actions/phone/phone_store';
import {useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';

function isInProgress(call: Call | null): boolean {
    return call !== null && !call.end;
}

/**
 * A player or the recorder would take the audio session away from a phone call. This calls `onCallStart`, which must
 * be stable, when a call begins, and returns a function that is false, and shows the reason, during one.
 */
export function useCallGuard(onCallStart: () => void): () => boolean {
    const store = usePhoneStore();
    const showToast = useShowToast();
    const {translate} = useLocale();

    useEffect(() => store.subscribe(({call}) => isInProgress(call) && onCallStart()), [store, onCallStart]);

    return useCallback(() => {
        const isInCall = isInProgress(store.getState().call);
        if (isInCall) {
            showToast({icon: 'phone-in-talk-outline', message: translate('media.unavailableInCall')});
        }
        return !isInCall;
    }, [store, showToast, translate]);
}
