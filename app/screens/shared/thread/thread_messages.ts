import type {ThreadMessage} from '@components/message_list/thread_message';
import type {MemberMessage} from '@domain/member_chat';
import type {Delivery} from '@domain/message';
import type {OutboxMessage} from '@outbox/outbox_message';

const PLAIN_TEXT_FIELDS = {
    kind: 'reply',
    attachments: [],
    content: null,
    event: null,
    quote: null,
    mentioned_agent_ids: [],
    reaction: null,
    failure_code: null,
} satisfies Partial<ThreadMessage>;

/** Converts each object once, because `buildThreadRows` reuses a row only for the same message object. */
function memoizeByObject<Source extends object>(convert: (source: Source) => ThreadMessage) {
    const messagesBySource = new WeakMap<Source, ThreadMessage>();
    return (source: Source): ThreadMessage => {
        const message = messagesBySource.get(source) ?? convert(source);
        messagesBySource.set(source, message);
        return message;
    };
}

function getOutboxDelivery({state, thread}: OutboxMessage): Delivery {
    if (state === 'failed') {
        return 'failed';
    }
    // An accepted reply has yet to reach the channel; a member message has no further to go.
    return state === 'sent' && thread.type === 'member' ? 'sent' : 'sending';
}

export function createOutboxMessageConverter(currentAgentId: string) {
    return memoizeByObject((message: OutboxMessage) => ({
        ...PLAIN_TEXT_FIELDS,
        id: message.client_id,
        sequence: message.sequence,
        sender_type: 'agent',
        sender_id: currentAgentId,
        kind: message.kind,
        body: message.body,
        attachments: message.attachment ? [message.attachment] : [],
        quote: message.quote,
        mentioned_agent_ids: message.mentioned_agent_ids,
        created_at: message.created_at,
        delivery: getOutboxDelivery(message),
        isQueued: message.state === 'queued',
        failure_code: message.failure?.code ?? null,
        failureParams: message.failure?.params,
    }));
}

export function createMemberMessageConverter(currentAgentId: string) {
    return memoizeByObject((message: MemberMessage) => ({
        ...PLAIN_TEXT_FIELDS,
        id: message.id,
        sequence: message.sequence,
        sender_type: message.from_id === currentAgentId ? 'agent' : 'contact',
        sender_id: message.from_id,
        body: message.body,
        created_at: message.created_at,
        delivery: 'sent',
    }));
}
