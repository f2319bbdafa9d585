import {useCallback, useEffect} from 'react';

import {isCallInProgress} from '@actions/phone/call';
import {usePhoneStore} from '@actions/phone/phone_store';
import {useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';

/**
 * A player or the recorder would take the audio session away from a phone call. This calls `onCallStart`, which must
 * be stable, when a call begins, and returns a function that is false, and shows the reason, during one.
 */
export function useCallGuard(onCallStart: () => void): () => boolean {
    const store = usePhoneStore();
    const showToast = useShowToast();
    const {translate} = useLocale();

    useEffect(() => store.subscribe(({call}) => isCallInProgress(call) && onCallStart()), [store, onCallStart]);

    return useCallback(() => {
        const isInCall = isCallInProgress(store.getState().call);
        if (isInCall) {
            showToast({icon: 'phone-in-talk-outline', message: translate('media.unavailableInCall')});
        }
        return !isInCall;
    }, [store, showToast, translate]);
}
