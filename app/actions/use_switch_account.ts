import {useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';
import type {SavedAccount} from '@session/saved_accounts';
import {useSessionManager} from '@session/session_context';

/** The returned function resolves to whether it has switched. A failure shows a toast with the reason. */
export function useSwitchAccount(): (account: SavedAccount) => Promise<boolean> {
    const {switchAccount} = useSessionManager();
    const {translate, describeError} = useLocale();
    const showToast = useShowToast();
    return async ({id, agent}) => {
        try {
            return await switchAccount(id);
        } catch (error) {
            const message = translate('accounts.switchFailed', {name: agent.name, reason: describeError(error)});
            showToast({icon: 'alert-circle', message});
            return false;
        }
    };
}
