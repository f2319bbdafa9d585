import {useState} from 'react';

import {useSwitchAccount} from '@actions/use_switch_account';
import {ConfirmSheet} from '@components/confirm_sheet';
import {LIST_ROW_DIVIDER_INSET} from '@components/list_row';
import {RowGroup} from '@components/row_group';
import {useShowError} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';
import {usePushRegistrar} from '@session/push_registrar';
import type {SavedAccount} from '@session/saved_accounts';
import {useSessionManager} from '@session/session_context';

import {AccountRow} from './account_row';

type Props = {
    accounts: SavedAccount[];
    activeAccountId?: string;
    /** Called in place of a switch, for an account whose session has ended. */
    onSignInAgain: (account: SavedAccount) => void;
};

/** Pressing an account switches to it. */
export function AccountList({accounts, activeAccountId, onSignInAgain}: Props) {
    const {translate} = useLocale();
    const showError = useShowError();
    const switchAccount = useSwitchAccount();
    const {removeAccount} = useSessionManager();
    const {unregisterAccount} = usePushRegistrar();
    const [switchingAccountId, setSwitchingAccountId] = useState<string>();
    // The account stays set while the sheet closes, so that its title does not change.
    const [removal, setRemoval] = useState<{account: SavedAccount; isSheetOpen: boolean}>();

    async function selectAccount(account: SavedAccount): Promise<void> {
        if (account.id === activeAccountId || switchingAccountId) {
            return;
        }
        if (account.is_expired) {
            onSignInAgain(account);
            return;
        }
        setSwitchingAccountId(account.id);
        await switchAccount(account);
        setSwitchingAccountId(undefined);
    }

    async function removeExpiredAccount(account: SavedAccount): Promise<void> {
        await unregisterAccount(account);
        await removeAccount(account);
    }

    return (
        <>
            <RowGroup dividerInset={LIST_ROW_DIVIDER_INSET}>
                {accounts.map((account) => (
                    <AccountRow
                        key={account.id}
                        account={account}
                        isActive={account.id === activeAccountId}
                        isSwitching={account.id === switchingAccountId}
                        onPress={() => void selectAccount(account)}
                        onRemove={() => setRemoval({account, isSheetOpen: true})}
                    />
                ))}
            </RowGroup>
            {removal ? (
                <ConfirmSheet
                    isOpen={removal.isSheetOpen}
                    onClose={() => setRemoval({...removal, isSheetOpen: false})}
                    title={translate('accounts.removeTitle', {name: removal.account.agent.name})}
                    body={translate('accounts.removeBody')}
                    confirmLabel={translate('accounts.remove')}
                    isDestructive
                    onConfirm={() => void removeExpiredAccount(removal.account).catch(showError)}
                />
            ) : null}
        </>
    );
}
