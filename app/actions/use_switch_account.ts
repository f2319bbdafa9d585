import {useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';
import type {SavedAccount} from '@session/saved_accounts';
import {useSessionManager} from '@session/session_context';

/** The returned function resolves to false, after a toast with the reason, if the active account has not changed. */
export function useSwitchAccount(): (account: SavedAccount) => Promise<boolean> {
    const {switchAccount} = useSessionManager();
    const {translate, describeError} = useLocale();
    const showToast = useShowToast();
    return async ({id, agent}) => {
        try {
            await switchAccount(id);
            return true;
        } catch (error) {
            const message = translate('accounts.switchFailed', {name: agent.name, reason: describeError(error)});
            showToast({icon: 'alert-circle', message});
            return false;
        }
    };
}
