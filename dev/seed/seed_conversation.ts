import {randomUUID} from 'node:crypto';

import {getStorageKey, type AttachmentMetadata} from '@domain/attachment';
import type {Channel} from '@domain/channel';
import type {ConversationChange} from '@domain/conversation_changes';
import type {CallerContext} from '@functions/callable';
import {getMessagesCollection} from '@functions/collections';
import {markConversationRead} from '@functions/conversations/mark_conversation_read';
import {updateConversation} from '@functions/conversations/update_conversation';
import {copyInboundMedia} from '@functions/media/copy_inbound_media';
import {applyWatermark} from '@functions/messages/apply_receipt';
import {handleMessageCreated} from '@functions/messages/handle_message_created';
import {receiveMessage} from '@functions/messages/receive_message';
import {sendMessage} from '@functions/messages/send_message';

import {buildCustomerMessage, getCustomerIdentity, uploadCustomerFile} from '../stand_in/customer_message';
import {readSample, type SampleName} from '../stand_in/samples';
import {CONTACTS} from './contacts';
import type {ConversationScript, Step} from './script';
import {getAgentId, getCallerContext, getPastTime, getRequiredValue, type SeedContext} from './seed_context';

type CustomerStep = Extract<Step, {type: 'customer_message'}>;
type AgentStep = Exclude<Step, CustomerStep>;

function resolveNames(context: SeedContext, change: ConversationChange): ConversationChange {
    switch (change.type) {
        case 'add_label':
            return {...change, value: getRequiredValue(context.labelIds, change.value)};
        case 'assign_team':
            return {...change, value: change.value && getRequiredValue(context.teamIds, change.value)};
        case 'assign_agent':
            return {...change, value: change.value && getAgentId(context, change.value)};
        case 'snooze':
            return {...change, value: getPastTime(context, -change.value)};
        default:
            return change;
    }
}

async function uploadAgentFile(context: CallerContext, sample: SampleName): Promise<AttachmentMetadata> {
    const id = randomUUID();
    const {bytes, metadata} = await readSample(sample);
    await context.objectStore.putObject(
        getStorageKey(context.workspaceId, context.caller.id, id),
        bytes,
        metadata.mime,
    );
    return {...metadata, id, size_bytes: bytes.length};
}

async function runCustomerStep(context: SeedContext, channel: Channel, name: string, step: CustomerStep) {
    const phone = CONTACTS.find((contact) => contact.name === name)?.phone ?? null;
    const message = buildCustomerMessage(getCustomerIdentity(channel.type, name, phone), {
        // On every channel, so that the server joins the conversation to the contact with this number.
        customer_phone: phone,
        body: step.body,
        sent_at: getPastTime(context, step.minutesAgo),
        content: step.content ?? null,
        attachments: step.sample ? [await uploadCustomerFile(await readSample(step.sample))] : [],
    });
    return receiveMessage(context, channel, message);
}

async function runAgentStep(context: SeedContext, conversationId: string, step: AgentStep): Promise<void> {
    const callerContext = getCallerContext(context, step.actor, step.minutesAgo);
    const target = {conversation_id: conversationId};
    if (step.type === 'update') {
        const changes = step.changes.map((change) => resolveNames(context, change));
        await updateConversation.handleRequest(callerContext, {...target, changes});
        return;
    }
    await markConversationRead.handleRequest(callerContext, target);
    if (step.type === 'agent_message') {
        await sendMessage.handleRequest(callerContext, {
            ...target,
            client_id: randomUUID(),
            kind: step.kind,
            body: step.body,
            attachment: step.sample ? await uploadAgentFile(callerContext, step.sample) : null,
            quoted_message_id: null,
            mentioned_agent_ids: (step.mentions ?? []).map((name) => getAgentId(context, name)),
            template: null,
        });
    }
}

/** Does the work of the triggers at each message's own time, then marks the replies as read. */
async function runTriggers(context: SeedContext, conversationId: string): Promise<void> {
    const {docs} = await getMessagesCollection(context, conversationId).orderBy('sequence').get();
    for (const message of docs.map((snapshot) => snapshot.data())) {
        await handleMessageCreated({...context, getCurrentTime: () => message.created_at}, message);
        await Promise.all(message.attachment_ids.map((id) => copyInboundMedia(context, id)));
    }
    await applyWatermark(context, conversationId, 'read', context.getCurrentTime());
}

/** Plays `script` through the server's own handlers. Its first step must be a customer message. */
export async function seedConversation(context: SeedContext, script: ConversationScript): Promise<void> {
    const channel = getRequiredValue(context.channelsByType, script.channel);
    let conversationId = '';
    for (const step of script.steps) {
        if (step.type === 'customer_message') {
            conversationId = await runCustomerStep(context, channel, script.customer, step);
        } else {
            await runAgentStep(context, conversationId, step);
        }
    }
    await runTriggers(context, conversationId);
}
