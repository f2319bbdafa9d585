import {object} from 'yup';

import {documentIdSchema, type Callable} from '../callable';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {getConversationSnapshot, requireReadableConversation} from './conversation_lookup';
import {beginUpdate, saveConversation} from './conversation_update';

export const markConversationRead: Callable<'markConversationRead'> = {
    audience: 'customer_access',
    requestSchema: object({conversation_id: documentIdSchema}),
    handleRequest: (context, {conversation_id: conversationId}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const snapshot = await getConversationSnapshot(context, conversationId);
            const conversation = requireReadableConversation(context.caller, snapshot);
            const assigneeId = conversation.assignee_agent_id;
            const isAssignedToColleague = assigneeId !== null && assigneeId !== context.caller.id;
            if (isAssignedToColleague || conversation.unread_count === 0) {
                return {revision: conversation.revision};
            }
            const update = beginUpdate({...conversation, unread_count: 0});
            return {revision: saveConversation(batch, context, snapshot, update)};
        }),
};
