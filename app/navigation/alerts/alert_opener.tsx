import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';

import {useSwitchAccount} from '@actions/use_switch_account';
import {useShowToast} from '@components/toast/toast_store';
import type {Alert} from '@domain/notification';
import {useLocale} from '@i18n/locale_context';
import {useServices} from '@services/services_context';
import {getAccountId} from '@session/saved_accounts';
import {useSessionManager} from '@session/session_context';
import {createRequiredContext} from '@utils/required_context';

type AlertOpener = {
    /** Switches to the alert's account if necessary, and then sets `alertToOpen`. */
    openAlert: (alert: Alert) => void;
    alertToOpen: Alert | null;
    clearAlertToOpen: () => void;
};

const [AlertOpenerContext, useAlertOpener] = createRequiredContext<AlertOpener>('AlertOpenerContext');

export {useAlertOpener};

export function getAlertAccountId(alert: Alert): string {
    return getAccountId(alert.workspace_id, alert.agent_id);
}

/** Sits above the account's tree, because opening an alert can replace that tree. */
export function AlertOpenerProvider({children}: {children: ReactNode}) {
    const {push} = useServices();
    const {store} = useSessionManager();
    const {translate} = useLocale();
    const showToast = useShowToast();
    const switchAccount = useSwitchAccount();
    const [alertToOpen, setAlertToOpen] = useState<Alert | null>(null);

    async function openAlert(alert: Alert): Promise<void> {
        const {accounts, session} = store.getState();
        const account = accounts.find(({id}) => id === getAlertAccountId(alert));
        if (!account) {
            showToast({icon: 'alert-circle', message: translate('notifications.unknownAccount')});
        } else if (account.id === session?.accountId || (await switchAccount(account))) {
            setAlertToOpen(alert);
        }
    }

    const handleTap = useEffectEvent(openAlert);
    useEffect(() => push.onTap((alert) => void handleTap(alert)), [push]);

    const opener: AlertOpener = {
        openAlert: (alert) => void openAlert(alert),
        alertToOpen,
        clearAlertToOpen: () => setAlertToOpen(null),
    };
    return <AlertOpenerContext value={opener}>{children}</AlertOpenerContext>;
}
