import {StyleSheet, View} from 'react-native';

import {IconCircle} from '@components/icon_circle';
import {LIST_ROW_DIVIDER_INSET, ListRow} from '@components/list_row';
import {CHANNEL_ICONS} from '@components/model_icons';
import {Card} from '@components/row_group';
import {SectionTitle} from '@components/section_title';
import {ListSkeleton} from '@components/skeleton';
import {Text} from '@components/text';
import type {Conversation} from '@domain/conversation';
import {joinDetails} from '@i18n/format_details';
import {formatMessagePreview} from '@i18n/format_preview';
import {formatRowTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import type {LiveData} from '@queries/live/use_live_data';
import {GUTTER} from '@theme/dimensions';
import {useCurrentTime} from '@utils/use_current_time';

type Props = {conversationsState: LiveData<Conversation[]>; onOpenConversation: (conversationId: string) => void};

const styles = StyleSheet.create({
    skeleton: {height: 64},
    emptyText: {padding: GUTTER},
});

function ConversationRow({conversation, onPress}: {conversation: Conversation; onPress: () => void}) {
    const locale = useLocale();
    const {translate} = locale;
    const {channel, status, last_message: lastMessage} = conversation;
    const time = formatRowTime(conversation.last_message_at, useCurrentTime(), locale);
    const title = translate(`status.${status}`);
    const preview = lastMessage && formatMessagePreview(lastMessage, locale);
    const snippet =
        lastMessage?.kind === 'note' ? joinDetails([translate('thread.private'), preview], locale) : preview;
    return (
        <ListRow
            leading={<IconCircle icon={CHANNEL_ICONS[channel]} />}
            title={title}
            subtitle={snippet}
            time={time}
            accessibilityLabel={[translate(`channel.${channel}`), title, snippet, time].filter(Boolean).join(', ')}
            onPress={onPress}
        />
    );
}

function ConversationsCard({conversationsState: {data: conversations, isOffline}, onOpenConversation}: Props) {
    const {translate} = useLocale();
    if (!conversations && !isOffline) {
        return (
            <Card>
                <View style={styles.skeleton}>
                    <ListSkeleton rowCount={1} />
                </View>
            </Card>
        );
    }
    if (!conversations?.length) {
        return (
            <Card>
                <Text size={14} color='secondaryText' align='center' style={styles.emptyText}>
                    {translate(conversations ? 'customers.noConversations' : 'common.offlineBody')}
                </Text>
            </Card>
        );
    }
    return (
        <Card dividerInset={LIST_ROW_DIVIDER_INSET}>
            {conversations.map((conversation) => (
                <ConversationRow
                    key={conversation.id}
                    conversation={conversation}
                    onPress={() => onOpenConversation(conversation.id)}
                />
            ))}
        </Card>
    );
}

export function PastConversations(props: Props) {
    const {translate} = useLocale();
    return (
        <>
            <SectionTitle isAboveCard title={translate('customers.pastConversations')} />
            <ConversationsCard {...props} />
        </>
    );
}
