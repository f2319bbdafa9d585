import {useEffect} from 'react';

import {usePhoneLine} from '@actions/phone/use_phone_line';
import {useAccountSync} from '@actions/use_account_sync';
import {useConnectionRecovery} from '@actions/use_connection_recovery';
import {useRevocationCheck} from '@actions/use_revocation_check';
import {useHideToastOnUnmount} from '@components/toast/toast_store';
import {useOutbox} from '@outbox/use_outbox';

/** Work that runs for as long as an account is active, whichever screen is open. */
export function AccountTasks() {
    useAccountSync();
    useRevocationCheck();
    useConnectionRecovery();
    usePhoneLine();
    useHideToastOnUnmount();

    const outbox = useOutbox();
    useEffect(() => outbox.startSending(), [outbox]);

    return null;
}
