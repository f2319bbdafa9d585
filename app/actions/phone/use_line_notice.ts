import {useMemo} from 'react';

import type {NoticeContent} from '@components/notice';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';

import {usePhoneState, usePhoneStore} from './phone_store';

/** Returns why no call can be placed, or null while the line is connected. */
export function useLineNotice(): NoticeContent | null {
    const {extension} = useCurrentAgent();
    const {translate} = useLocale();
    const store = usePhoneStore();
    const lineState = usePhoneState((state) => state.lineState);

    return useMemo(() => {
        if (extension === null) {
            return {icon: 'phone-off-outline', message: translate('errors.no_extension')};
        }
        if (lineState === 'connected') {
            return null;
        }
        // A toast can outlive the failure, and connecting again would end a call that has started since.
        function retryConnection() {
            const state = store.getState();
            if (state.lineState === 'failed') {
                state.line?.connect();
            }
        }
        return {
            icon: 'phone-alert-outline',
            message: translate('calls.lineNotConnected'),
            action: lineState === 'failed' ? {label: translate('common.retry'), onPress: retryConnection} : undefined,
        };
    }, [extension, lineState, store, translate]);
}
