import {array, mixed, number, object, string, type Schema} from 'yup';

import {PRIORITIES, STATUSES} from '@domain/conversation';
import {assertAssigneeChangeable, type ConversationChange} from '@domain/conversation_changes';
import {MAX_CHANGES_PER_REQUEST} from '@domain/limits';

import {documentIdSchema, type Callable} from '../callable';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {applyChanges} from './apply_changes';
import {getConversationSnapshot, requireReadableConversation} from './conversation_lookup';
import {beginUpdate, saveConversation, setFields} from './conversation_update';
import {getWaitingSinceOnReopening} from './waiting_time';

const MAX_WAKE_TIME = Date.UTC(9999, 0);

const VALUE_SCHEMAS: Record<ConversationChange['type'], Schema> = {
    set_status: string().required().oneOf(STATUSES).notOneOf(['snoozed']),
    snooze: number().required().integer().max(MAX_WAKE_TIME),
    set_priority: string().required().oneOf(PRIORITIES),
    add_label: documentIdSchema,
    remove_label: documentIdSchema,
    assign_agent: documentIdSchema.nullable(),
    assign_team: documentIdSchema.nullable(),
};

const CHANGE_SCHEMAS = Object.entries(VALUE_SCHEMAS).map(([type, value]) =>
    object({type: string().required().oneOf([type]), value}).required(),
);

function isConversationChange(value: unknown): value is ConversationChange {
    return CHANGE_SCHEMAS.some((schema) => schema.isValidSync(value, {strict: true}));
}

export const updateConversation: Callable<'updateConversation'> = {
    audience: 'customer_access',
    requestSchema: object({
        conversation_id: documentIdSchema,
        changes: array(mixed(isConversationChange).required()).required().min(1).max(MAX_CHANGES_PER_REQUEST),
    }),
    handleRequest: (context, {conversation_id: conversationId, changes}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const snapshot = await getConversationSnapshot(context, conversationId);
            const stored = snapshot.data();
            // The second of two simultaneous claims has no read access either; `already_assigned` is the more precise code.
            if (stored && changes.some(({type}) => type === 'assign_agent')) {
                assertAssigneeChangeable(stored, context.caller);
            }
            const conversation = requireReadableConversation(context.caller, snapshot);
            let update = await applyChanges(context, beginUpdate(conversation), changes);
            if (conversation.status === 'resolved' && update.conversation.status !== 'resolved') {
                update = setFields(update, {waiting_since: await getWaitingSinceOnReopening(context, conversationId)});
            }
            const hasEffect = update.newMessages.length > 0;
            return {revision: hasEffect ? saveConversation(batch, context, snapshot, update) : conversation.revision};
        }),
};
