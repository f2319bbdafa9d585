import {randomUUID} from 'node:crypto';

import {getWorkspacePath} from '@domain/collections';
import {getMemberChatId, type MemberReadMarker} from '@domain/member_chat';
import {getCollection, getTypedCollection} from '@functions/collections';
import {sendMemberMessage} from '@functions/member_messages/send_member_message';
import {notifyMemberMessage} from '@functions/push/notify_member_message';

import type {StaffName} from './logins';
import {DAY} from './script';
import {getAgentId, getCallerContext, type SeedContext} from './seed_context';

type SeedMemberMessage = {minutesAgo: number; from: StaffName; to: StaffName; body: string; isUnread?: true};

const MEMBER_MESSAGES: SeedMemberMessage[] = [
    {minutesAgo: DAY, from: 'layla', to: 'omar', body: 'The new delivery times start on Sunday. I updated /shipping.'},
    {minutesAgo: DAY - 4, from: 'omar', to: 'layla', body: 'Got it, thanks.'},
    {minutesAgo: DAY - 60, from: 'omar', to: 'tariq', body: 'Do we have a green Waha lamp on the shelf?'},
    {minutesAgo: DAY - 66, from: 'tariq', to: 'omar', body: 'Six left, in aisle 4.'},
    {minutesAgo: 53, from: 'huda', to: 'layla', body: 'صباح الخير، شحنة الكراسي وصلت المستودع وتحتاج اعتمادك.'},
    {minutesAgo: 49, from: 'layla', to: 'huda', body: 'Thanks, on it'},
    {minutesAgo: 10, from: 'omar', to: 'layla', body: 'I am on the showroom floor until noon.', isUnread: true},
    {minutesAgo: 9, from: 'omar', to: 'layla', body: 'Can you take the Nair quote?', isUnread: true},
];

async function markAsRead(context: SeedContext, {from, to}: SeedMemberMessage): Promise<void> {
    const readerId = getAgentId(context, to);
    const chatId = getMemberChatId(getAgentId(context, from), readerId);
    const chat = (await getCollection(context, 'memberChats').doc(chatId).get()).data();
    const markersPath = getWorkspacePath(context.workspaceId, 'agents', readerId, 'readMarkers');
    await getTypedCollection<MemberReadMarker>(context.firestore, markersPath)
        .doc(chatId)
        .set({id: chatId, read_count: chat?.received_counts[readerId] ?? 0});
}

export async function seedMemberChats(context: SeedContext): Promise<void> {
    for (const message of MEMBER_MESSAGES) {
        const request = {client_id: randomUUID(), to_id: getAgentId(context, message.to), body: message.body};
        await sendMemberMessage.handleRequest(getCallerContext(context, message.from, message.minutesAgo), request);
        if (!message.isUnread) {
            await markAsRead(context, message);
        }
    }
    const {docs} = await getCollection(context, 'memberMessages').get();
    for (const message of docs.map((snapshot) => snapshot.data())) {
        await notifyMemberMessage({...context, getCurrentTime: () => message.created_at}, message);
    }
}
