import {randomUUID} from 'node:crypto';

import {object} from 'yup';

import {DomainError} from '@domain/errors';
import type {Macro} from '@domain/macro';
import {canRunMacro} from '@domain/permissions';
import {fillVariables} from '@domain/saved_reply_variables';

import {documentIdSchema, type Callable, type CallerContext} from '../callable';
import {getCollection} from '../collections';
import {appendReply, assertFreeReplyAllowed, assignToSender} from '../messages/agent_reply';
import {claimClientId, getAcceptedSequence} from '../messages/client_id_claims';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {applyChanges} from './apply_changes';
import {getConversationSnapshot, requireReadableConversation} from './conversation_lookup';
import {beginUpdate, saveConversation, type ConversationUpdate} from './conversation_update';

async function getRunnableMacro(context: CallerContext, macroId: string): Promise<Macro> {
    const macro = (await getCollection(context, 'macros').doc(macroId).get()).data();
    if (!macro) {
        throw new DomainError('not_found', `macros has no document with id (${macroId})`);
    }
    if (!canRunMacro(context.caller, macro)) {
        throw new DomainError('macro_denied', `role (${context.caller.role}) may not run macro (${macroId})`);
    }
    return macro;
}

function appendMacroReply(context: CallerContext, update: ConversationUpdate, text: string): ConversationUpdate {
    const {conversation} = update;
    const body = fillVariables(text, {contactName: conversation.contact_name, agentName: context.caller.name});
    assertFreeReplyAllowed(conversation, body, context.getCurrentTime());
    return appendReply(context, update, {id: randomUUID(), body});
}

async function applyMacro(context: CallerContext, initial: ConversationUpdate, {actions}: Macro) {
    // A macro that hands the conversation to a team must not leave it with the supervisor who ran it.
    const assignsTeam = actions.some(({type}) => type === 'assign_team');
    let update = initial;
    for (const action of actions) {
        if (action.type === 'send_reply') {
            update = appendMacroReply(context, assignsTeam ? update : assignToSender(context, update), action.value);
        } else {
            update = await applyChanges(context, update, [action]);
        }
    }
    return update;
}

export const runMacro: Callable<'runMacro'> = {
    audience: 'customer_access',
    requestSchema: object({conversation_id: documentIdSchema, macro_id: documentIdSchema, client_id: documentIdSchema}),
    handleRequest: (context, {conversation_id: conversationId, macro_id: macroId, client_id: clientId}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const hasAlreadyRun = (await getAcceptedSequence(context, clientId)) !== null;
            const snapshot = await getConversationSnapshot(context, conversationId);
            const conversation = requireReadableConversation(context.caller, snapshot);
            if (hasAlreadyRun) {
                return {revision: conversation.revision};
            }
            const macro = await getRunnableMacro(context, macroId);
            const update = await applyMacro(context, beginUpdate(conversation), macro);
            claimClientId(batch, context, clientId, update.conversation.last_sequence);
            return {revision: saveConversation(batch, context, snapshot, update)};
        }),
};
