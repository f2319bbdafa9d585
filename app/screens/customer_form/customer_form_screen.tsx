import type {ScreenProps} from '@app/routes';
import {HeaderBar} from '@components/header_bar';
import {Screen} from '@components/screen';
import {ListSkeleton} from '@components/skeleton';
import {useLocale} from '@i18n/locale_context';
import {useContact} from '@queries/contact';
import {MissingContactState} from '@screens/shared/missing_contact_state';

import {CustomerForm} from './customer_form';

function EditCustomer({contactId, onBack}: {contactId: string; onBack: () => void}) {
    const {translate} = useLocale();
    const contactState = useContact(contactId);
    if (contactState.data) {
        return <CustomerForm contact={contactState.data} />;
    }
    return (
        <Screen header={<HeaderBar title={translate('customers.editCustomer')} onBack={onBack} />}>
            <MissingContactState contactState={contactState} skeleton={<ListSkeleton />} />
        </Screen>
    );
}

export function CustomerFormScreen({navigation, route}: ScreenProps<'CustomerForm'>) {
    const {contactId} = route.params;
    return contactId ? <EditCustomer contactId={contactId} onBack={() => navigation.goBack()} /> : <CustomerForm />;
}
