import {buildMessagePreview} from '@domain/message';
import {getCollection, getMessagesCollection} from '@functions/collections';
import {indexMessage} from '@functions/search/search_index';

import {buildMessage} from './documents';
import {createConversation, getDocument} from './workspace';

/** Overrides for `count` customer messages, whose bodies are `Message 1` and so on. */
export function listNumberedMessages(count) {
    return Array.from({length: count}, (_, index) => ({body: `Message ${index + 1}`}));
}

/** Writes one searchable message for each item of `overridesList`, after the conversation's last. */
export async function appendMessages(workspace, {id}, overridesList) {
    const {last_sequence: lastSequence, revision} = await getDocument(workspace, 'conversations', id);
    const messages = overridesList.map((overrides, index) =>
        buildMessage({conversation_id: id, sequence: lastSequence + index + 1, ...overrides}),
    );
    const batch = workspace.firestore.batch();
    for (const message of messages) {
        batch.set(getMessagesCollection(workspace, id).doc(message.id), message);
        indexMessage(batch, workspace, message);
    }
    batch.update(getCollection(workspace, 'conversations').doc(id), {
        last_sequence: lastSequence + messages.length,
        last_message: buildMessagePreview(messages.at(-1)),
        revision: revision + 1,
    });
    await batch.commit();
    return messages;
}

/** Creates a conversation that is assigned to `workspace.agent`, with its messages. */
export async function createThread(workspace, overridesList, conversationOverrides = {}) {
    const conversation = await createConversation(workspace, {
        assignee_agent_id: workspace.agent.id,
        ...conversationOverrides,
    });
    const messages = overridesList.length > 0 ? await appendMessages(workspace, conversation, overridesList) : [];
    return {conversation, messages};
}
