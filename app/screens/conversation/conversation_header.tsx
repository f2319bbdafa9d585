import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import type {AppNavigation} from '@app/routes';
import {Avatar} from '@components/avatar';
import {HeaderBar} from '@components/header_bar';
import {IconButton} from '@components/icon_button';
import type {Conversation} from '@domain/conversation';
import {formatPhoneNumber} from '@domain/phone_number';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {ConversationSheet, type ConversationSheetPage} from '@screens/shared/conversation_sheets/conversation_sheet';
import {useSetStatus} from '@screens/shared/conversation_sheets/use_set_status';

import {ConversationChips} from './conversation_chips';
import {useViewerSummary} from './use_viewer_summary';

/** On a narrower screen the number would be cut off after the channel's name, which the avatar shows anyway. */
const MIN_WIDTH_FOR_FULL_SUBTITLE = 390;

/** Owns the sheet, so that opening it does not render the thread. */
export function ConversationHeader({conversation}: {conversation: Conversation}) {
    const navigation = useNavigation<AppNavigation>();
    const locale = useLocale();
    const {translate} = locale;
    const [sheetPage, setSheetPage] = useState<ConversationSheetPage | null>(null);
    const viewerSummary = useViewerSummary(conversation.id);
    const setStatus = useSetStatus(conversation);
    const isNarrowScreen = useSafeAreaFrame().width < MIN_WIDTH_FOR_FULL_SUBTITLE;

    const {contact_name: name, contact_phone: phone, channel} = conversation;
    const isResolved = conversation.status === 'resolved';
    const channelName = phone && isNarrowScreen ? null : translate(`channel.${channel}`);
    const channelDetails = joinDetails([channelName, phone && formatPhoneNumber(phone)], locale);
    const viewCustomer = () => navigation.navigate('Customer', {contactId: conversation.contact_id});

    return (
        <>
            <HeaderBar
                title={name}
                subtitle={viewerSummary ?? channelDetails}
                subtitleColor={viewerSummary ? 'link' : 'secondaryText'}
                leading={<Avatar name={name} channel={channel} size={36} background='backdrop' />}
                actions={
                    <>
                        <IconButton
                            icon={isResolved ? 'restore' : 'check'}
                            label={translate(isResolved ? 'conversation.reopen' : 'conversation.resolve')}
                            onPress={() => setStatus(isResolved ? 'open' : 'resolved')}
                        />
                        <IconButton
                            icon='dots-horizontal'
                            label={translate('conversation.menu')}
                            onPress={() => setSheetPage('menu')}
                        />
                    </>
                }
                onBack={() => navigation.goBack()}
                onPressTitle={viewCustomer}
            />
            <ConversationChips conversation={conversation} onOpenPage={setSheetPage} />
            <ConversationSheet
                conversation={conversation}
                page={sheetPage}
                onClose={() => setSheetPage(null)}
                onViewCustomer={viewCustomer}
            />
        </>
    );
}
