import {useCallback, useEffect} from 'react';
import {useStore} from 'zustand';

import {useLocale} from '@i18n/locale_context';
import {useIsOnline, useServices} from '@services/services_context';
import {usePushRegistrar} from '@session/push_registrar';
import {useSessionManager} from '@session/session_context';
import {useIsAppActive} from '@utils/use_is_app_active';

export function useSyncPushRegistrations(): () => void {
    const {syncRegistrations} = usePushRegistrar();
    const channelName = useLocale().translate('notifications.channelName');
    return useCallback(() => void syncRegistrations(channelName), [syncRegistrations, channelName]);
}

/** Syncs when the accounts, the token or the language change, and retries on reconnecting and on resuming. */
export function usePushSync(): void {
    const {push} = useServices();
    const {cancelSyncs} = usePushRegistrar();
    const syncRegistrations = useSyncPushRegistrations();
    const accountsKey = useStore(useSessionManager().store, ({accounts}) =>
        accounts.map((account) => `${account.app_name}:${account.is_expired}`).join(),
    );
    const isOnline = useIsOnline();
    const isAppActive = useIsAppActive();

    useEffect(() => syncRegistrations(), [syncRegistrations, accountsKey, isOnline, isAppActive]);
    useEffect(() => push.onTokenChange(syncRegistrations), [push, syncRegistrations]);
    useEffect(() => cancelSyncs, [cancelSyncs]);
}
