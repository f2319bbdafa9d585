import {ScrollView, StyleSheet} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {HeaderBar} from '@components/header_bar';
import {IconButton} from '@components/icon_button';
import {OfflineBanner} from '@components/offline_banner';
import {Screen} from '@components/screen';
import {useLocale} from '@i18n/locale_context';
import {useContact, useContactConversations} from '@queries/contact';
import {MissingContactState} from '@screens/shared/missing_contact_state';
import {GUTTER} from '@theme/dimensions';

import {CustomerActions} from './customer_actions';
import {CustomerDetails} from './customer_details';
import {CustomerIdentity} from './customer_identity';
import {CustomerSkeleton} from './customer_skeleton';
import {PastConversations} from './past_conversations';

const styles = StyleSheet.create({content: {paddingBottom: GUTTER}});

export function CustomerScreen({navigation, route}: ScreenProps<'Customer'>) {
    const {contactId} = route.params;
    const {translate} = useLocale();
    const contactState = useContact(contactId);
    const conversationsState = useContactConversations(contactId);
    const contact = contactState.data;

    const editCustomer = () => navigation.navigate('CustomerForm', {contactId});

    function openConversation(conversationId: string): void {
        const previousRoute = navigation.getState().routes.at(-2);
        const previousParams = previousRoute?.params ?? {};
        // Two screens on one thread would share its draft and its viewer marker.
        if ('conversationId' in previousParams && previousParams.conversationId === conversationId) {
            navigation.goBack();
        } else {
            navigation.navigate('Conversation', {conversationId});
        }
    }

    const header = (
        <HeaderBar
            title={translate('customers.profileTitle')}
            onBack={() => navigation.goBack()}
            actions={
                contact ? (
                    <IconButton
                        icon='pencil-outline'
                        label={translate('customers.editCustomer')}
                        onPress={editCustomer}
                    />
                ) : null
            }
        />
    );
    if (!contact) {
        return (
            <Screen background='backdrop' header={header}>
                <MissingContactState contactState={contactState} skeleton={<CustomerSkeleton />} />
            </Screen>
        );
    }
    return (
        <Screen background='backdrop' header={header}>
            {contactState.isOffline ? <OfflineBanner /> : null}
            <ScrollView contentContainerStyle={styles.content}>
                <CustomerIdentity contact={contact} />
                <CustomerActions
                    contact={contact}
                    conversationsState={conversationsState}
                    onEdit={editCustomer}
                    onOpenConversation={openConversation}
                />
                <CustomerDetails contact={contact} onEdit={editCustomer} />
                <PastConversations conversationsState={conversationsState} onOpenConversation={openConversation} />
            </ScrollView>
        </Screen>
    );
}
