import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';

import {usePlaceCall} from '@actions/use_place_call';
import {useStartConversation} from '@actions/use_start_conversation';
import {useShowToast} from '@components/toast/toast_store';
import type {TemplateSelection} from '@domain/callables';
import type {Contact} from '@domain/contact';
import type {Conversation} from '@domain/conversation';
import type {MessageKey} from '@i18n/catalogs';
import {useLocale} from '@i18n/locale_context';
import type {LiveData} from '@queries/live/use_live_data';
import {TemplateSheet} from '@screens/shared/templates/template_sheet';
import {GUTTER} from '@theme/dimensions';

import {ActionTile} from './action_tile';

type Props = {
    contact: Contact;
    conversationsState: LiveData<Conversation[]>;
    onEdit: () => void;
    onOpenConversation: (conversationId: string) => void;
};

const styles = StyleSheet.create({tiles: {flexDirection: 'row', gap: 8, marginHorizontal: GUTTER, marginBottom: 12}});

/** An address may hold `?` or `&`, which would otherwise add headers to the email. */
function getMailtoUrl(email: string): string {
    return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function CustomerActions({contact, conversationsState, onEdit, onOpenConversation}: Props) {
    const {translate} = useLocale();
    const showToast = useShowToast();
    const placeCall = usePlaceCall();
    const startConversation = useStartConversation(contact.id);
    const [isTemplateSheetOpen, setIsTemplateSheetOpen] = useState(false);
    const {phone, email} = contact;
    const {data: conversations, isOffline} = conversationsState;

    function showNotice(messageKey: MessageKey, action?: {label: string; onPress: () => void}): void {
        showToast({icon: 'information-outline', message: translate(messageKey), action});
    }

    function showMissingField(messageKey: MessageKey): void {
        showNotice(messageKey, {label: translate('customers.add'), onPress: onEdit});
    }

    function messageCustomer(): void {
        const conversation = conversations?.find(({status}) => status !== 'resolved') ?? conversations?.[0];
        if (conversation) {
            onOpenConversation(conversation.id);
        } else if (isOffline) {
            showNotice('errors.network_unavailable');
        } else if (!conversations) {
            showNotice('customers.conversationsLoading');
        } else if (phone) {
            setIsTemplateSheetOpen(true);
        } else {
            showMissingField('customers.messageNeedsPhone');
        }
    }

    function sendTemplate(template: TemplateSelection): void {
        startConversation.mutate(template, {
            onSuccess: ({conversation_id: conversationId}) => {
                setIsTemplateSheetOpen(false);
                onOpenConversation(conversationId);
            },
        });
    }

    function emailCustomer(address: string): void {
        Linking.openURL(getMailtoUrl(address)).catch(() => showNotice('customers.noEmailApp'));
    }

    return (
        <View style={styles.tiles}>
            <ActionTile
                icon='message-outline'
                label={translate('customers.messageAction')}
                isAvailable={phone !== null || conversations?.length !== 0}
                onPress={messageCustomer}
            />
            <ActionTile
                icon='phone-outline'
                label={translate('calls.call')}
                isAvailable={phone !== null}
                onPress={() => (phone ? placeCall(phone) : showMissingField('customers.callNeedsPhone'))}
            />
            <ActionTile
                icon='email-outline'
                label={translate('customers.emailAction')}
                isAvailable={email !== null}
                onPress={() => (email ? emailCustomer(email) : showMissingField('customers.emailNeedsAddress'))}
            />
            <TemplateSheet
                isOpen={isTemplateSheetOpen}
                contactName={contact.name}
                channelId={null}
                isSending={startConversation.isPending}
                onClose={() => setIsTemplateSheetOpen(false)}
                onSend={sendTemplate}
            />
        </View>
    );
}
