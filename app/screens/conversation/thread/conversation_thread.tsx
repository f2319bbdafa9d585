import {useMemo} from 'react';

import {useMarkConversationRead} from '@actions/use_mark_conversation_read';
import type {Conversation} from '@domain/conversation';
import {getReplyWindowRemainingMs} from '@domain/reply_window';
import {useLocale} from '@i18n/locale_context';
import {getConversationThreadSource} from '@queries/thread/thread_sources';
import {useThreadMessages} from '@queries/thread/use_thread_messages';
import {Thread} from '@screens/shared/thread/thread';
import {useUnreadMessages} from '@screens/shared/thread/use_unread_messages';
import {useSession} from '@session/session_context';
import {useCurrentTime} from '@utils/use_current_time';

type Props = {conversationId: string; conversation: Conversation | undefined; focusedSequence: number | undefined};

function ConversationMessages({conversationId, conversation, focusedSequence}: Props) {
    const session = useSession();
    const {translate} = useLocale();
    const source = useMemo(() => getConversationThreadSource(session, conversationId), [session, conversationId]);
    const pages = useThreadMessages(source, focusedSequence);
    const markConversationRead = useMarkConversationRead();
    const now = useCurrentTime();

    const assigneeId = conversation?.assignee_agent_id ?? session.agentId;
    const unreadRow = useUnreadMessages(pages, {
        count: conversation?.unread_count ?? 0,
        lastSequence: conversation?.last_sequence ?? 0,
        markRead: assigneeId === session.agentId ? () => markConversationRead(conversationId) : null,
    });

    return (
        <Thread
            thread={{type: 'conversation', id: conversationId}}
            contact={{name: conversation?.contact_name ?? '', imageUrl: null}}
            pages={pages}
            unreadRow={unreadRow}
            canReply={conversation !== undefined && getReplyWindowRemainingMs(conversation, now) > 0}
            focusedSequence={focusedSequence}
            emptyBody={translate('thread.emptyConversationBody')}
        />
    );
}

/** Opens afresh whenever it is given another conversation or another message to show. */
export function ConversationThread(props: Props) {
    return <ConversationMessages key={`${props.conversationId}/${props.focusedSequence}`} {...props} />;
}
