import {useMemo} from 'react';

import {useMarkMemberChatRead} from '@actions/use_mark_member_chat_read';
import {OfflineBanner} from '@components/offline_banner';
import type {Agent} from '@domain/agent';
import {getFirstName} from '@domain/person_name';
import {useLocale} from '@i18n/locale_context';
import {useMemberChat, useMemberUnreadCount} from '@queries/member_chats';
import {getMemberThreadSource} from '@queries/thread/thread_sources';
import {useThreadMessages} from '@queries/thread/use_thread_messages';
import {Thread} from '@screens/shared/thread/thread';
import {createMemberMessageConverter} from '@screens/shared/thread/thread_messages';
import {useUnreadMessages} from '@screens/shared/thread/use_unread_messages';
import {useSession} from '@session/session_context';

export function MemberThread({member}: {member: Agent}) {
    const session = useSession();
    const {translate} = useLocale();
    const source = useMemo(() => getMemberThreadSource(session, member.id), [session, member.id]);
    const pages = useThreadMessages(source);
    const convertMessage = useMemo(() => createMemberMessageConverter(session.agentId), [session]);
    const messages = useMemo(() => pages.messages?.map(convertMessage), [pages.messages, convertMessage]);

    const chat = useMemberChat(member.id);
    const markChatRead = useMarkMemberChatRead();
    const unreadRow = useUnreadMessages(pages, {
        count: useMemberUnreadCount(member.id),
        lastSequence: chat?.last_sequence ?? 0,
        markRead: chat ? () => markChatRead(chat) : null,
    });

    return (
        <>
            {pages.isOffline ? <OfflineBanner message={translate('conversation.offline')} /> : null}
            <Thread
                thread={{type: 'member', id: member.id}}
                contact={{name: member.name, imageUrl: member.avatar_url}}
                pages={{...pages, messages}}
                unreadRow={unreadRow}
                canReply={member.is_active}
                emptyBody={
                    member.is_active
                        ? translate('thread.emptyMemberChatBody', {name: getFirstName(member.name)})
                        : undefined
                }
            />
        </>
    );
}
