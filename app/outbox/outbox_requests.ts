import type {CallFunction} from '@domain/callables';

import type {OutboxMessage} from './outbox_message';

/** Resolves to the message's sequence. Repeating it is safe, since `client_id` is the document id. */
export async function requestSend(callFunction: CallFunction, message: OutboxMessage): Promise<number> {
    const {client_id: clientId, thread, body} = message;
    const response =
        thread.type === 'member'
            ? await callFunction('sendMemberMessage', {client_id: clientId, to_id: thread.id, body})
            : await callFunction('sendMessage', {
                  conversation_id: thread.id,
                  client_id: clientId,
                  kind: message.kind,
                  body,
                  attachment: message.attachment,
                  quoted_message_id: message.quote?.message_id ?? null,
                  mentioned_agent_ids: message.mentioned_agent_ids,
                  template: message.template,
              });
    return response.sequence;
}

export async function requestCancellation(callFunction: CallFunction, {client_id: clientId}: OutboxMessage) {
    const {outcome} = await callFunction('cancelMessage', {client_id: clientId});
    return outcome;
}
