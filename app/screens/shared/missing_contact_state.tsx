import type {ReactNode} from 'react';

import {EmptyState, OfflineState} from '@components/empty_state';
import type {Contact} from '@domain/contact';
import {useLocale} from '@i18n/locale_context';
import type {LiveData} from '@queries/live/use_live_data';

type Props = {contactState: LiveData<Contact | null>; skeleton: ReactNode};

/** Says why `useContact` has no contact to show. */
export function MissingContactState({contactState: {data, status, isOffline}, skeleton}: Props) {
    const {translate} = useLocale();
    if (data === null || status === 'denied') {
        return (
            <EmptyState
                icon='account-off-outline'
                title={translate('customers.unavailableTitle')}
                body={translate('customers.unavailableBody')}
            />
        );
    }
    return isOffline ? <OfflineState /> : skeleton;
}
