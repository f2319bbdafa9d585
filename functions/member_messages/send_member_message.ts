import {object, string} from 'yup';

import {DomainError} from '@domain/errors';
import {getMemberChatId, type MemberChat, type MemberMessage} from '@domain/member_chat';
import {assertTextFits} from '@domain/message_limits';

import {documentIdSchema, type Callable, type CallerContext} from '../callable';
import {getCollection} from '../collections';
import {claimClientId, getAcceptedSequence} from '../messages/client_id_claims';
import {runOptimisticTransaction, writeIfUnchanged} from '../optimistic_transaction';

function assertBodyAccepted(body: string): void {
    if (body.trim() === '') {
        throw new DomainError('message_empty', 'body is blank');
    }
    assertTextFits(body, 'internal');
}

async function assertRecipientAvailable(context: CallerContext, recipientId: string): Promise<void> {
    const recipient = (await getCollection(context, 'agents').doc(recipientId).get()).data();
    if (!recipient?.is_active || recipient.id === context.caller.id) {
        throw new DomainError('member_unavailable', `to_id (${recipientId}) is not an active colleague`);
    }
}

function buildChat(previousChat: MemberChat | undefined, message: MemberMessage): MemberChat {
    const {from_id: fromId, to_id: toId} = message;
    const previousCounts = previousChat?.received_counts ?? {};
    return {
        id: message.chat_id,
        member_ids: message.member_ids,
        last_sequence: message.sequence,
        last_message: {from_id: fromId, body: message.body, created_at: message.created_at},
        received_counts: {[fromId]: previousCounts[fromId] ?? 0, [toId]: (previousCounts[toId] ?? 0) + 1},
    };
}

export const sendMemberMessage: Callable<'sendMemberMessage'> = {
    audience: 'staff',
    requestSchema: object({client_id: documentIdSchema, to_id: documentIdSchema, body: string().defined()}),
    handleRequest: (context, {client_id: clientId, to_id: toId, body}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const acceptedSequence = await getAcceptedSequence(context, clientId);
            if (acceptedSequence !== null) {
                return {sequence: acceptedSequence};
            }
            assertBodyAccepted(body);
            await assertRecipientAvailable(context, toId);

            const fromId = context.caller.id;
            const chatId = getMemberChatId(fromId, toId);
            const chatSnapshot = await getCollection(context, 'memberChats').doc(chatId).get();
            const previousChat = chatSnapshot.data();
            const message: MemberMessage = {
                id: clientId,
                chat_id: chatId,
                member_ids: [fromId, toId].sort(),
                sequence: (previousChat?.last_sequence ?? 0) + 1,
                from_id: fromId,
                to_id: toId,
                body,
                created_at: context.getCurrentTime(),
            };

            claimClientId(batch, context, clientId, message.sequence);
            batch.create(getCollection(context, 'memberMessages').doc(clientId), message);
            writeIfUnchanged(batch, chatSnapshot, buildChat(previousChat, message));
            return {sequence: message.sequence};
        }),
};
