import type {Attachment, AttachmentMetadata, AttachmentType} from './attachment';
import type {Priority, Status} from './conversation';
import type {ErrorCode} from './errors';

export const MESSAGE_KINDS = ['reply', 'note'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

type SenderType = 'contact' | 'agent' | 'system';

/** `unconfirmed`: the channel call ended with an unknown result, and is never repeated automatically. */
export type Delivery = 'sending' | 'unconfirmed' | 'sent' | 'delivered' | 'read' | 'failed';

/** What a message holds besides text and attachments. */
export type MessageContent =
    | {type: 'location'; latitude: number; longitude: number; name: string | null; address: string | null}
    | {type: 'contact_card'; contacts: {name: string; phones: string[]}[]}
    | {type: 'sticker'}
    | {type: 'template'; name: string; language: string; variables: string[]}
    | {type: 'unsupported'};

/** The data of a system line, worded by the app in the reader's language. */
export type ConversationEvent =
    | {type: 'status_changed'; status: Status; snoozed_until: number | null}
    | {type: 'snooze_ended'}
    | {type: 'priority_changed'; priority: Priority}
    | {type: 'agent_assigned'; agent_id: string | null}
    | {type: 'team_assigned'; team_id: string | null}
    | {type: 'label_added'; label_id: string}
    | {type: 'label_removed'; label_id: string};

/** A short form of a message, for an Inbox snippet and for a quote. */
export type MessagePreview = {
    message_id: string;
    sequence: number;
    sender_type: SenderType;
    sender_id: string | null;
    kind: MessageKind;
    text: string;
    content_type: AttachmentType | MessageContent['type'] | null;
    duration_s: number | null;
    delivery: Delivery;
};

export type Message = {
    /** Equals `client_id`, so a repeated send cannot create a second document. */
    id: string;
    client_id: string;
    conversation_id: string;
    /** Consecutive from 1 within the conversation; orders the thread and the delivery. */
    sequence: number;
    sender_type: SenderType;
    /** On a system line, the agent who acted. Null for the server and for a reply sent from the channel's own tools. */
    sender_id: string | null;
    /** A system line is a `note`, so that it can never reach a channel. */
    kind: MessageKind;
    body: string;
    attachment_ids: string[];
    attachments: Attachment[];
    content: MessageContent | null;
    event: ConversationEvent | null;
    quote: MessagePreview | null;
    mentioned_agent_ids: string[];
    /** The customer's emoji reaction. */
    reaction: string | null;
    created_at: number;
    delivery: Delivery;
    failure_code: ErrorCode | null;
    /** The message's id on the channel. */
    external_id: string | null;
    /** When a function claimed this reply for delivery. */
    claimed_at: number | null;
    /** When an agent last pressed Retry. Absent until then. */
    retried_at?: number;
};

const PREVIEW_CHARACTER_COUNT = 160;

type PreviewSource = Pick<
    Message,
    'id' | 'sequence' | 'sender_type' | 'sender_id' | 'kind' | 'body' | 'content' | 'delivery'
> & {attachments: AttachmentMetadata[]};

export function buildMessagePreview(message: PreviewSource): MessagePreview {
    const [attachment] = message.attachments;
    const singleLineBody = message.body.replace(/\s+/g, ' ').trim();
    return {
        message_id: message.id,
        sequence: message.sequence,
        sender_type: message.sender_type,
        sender_id: message.sender_id,
        kind: message.kind,
        text: Array.from(singleLineBody).slice(0, PREVIEW_CHARACTER_COUNT).join(''),
        content_type: message.content?.type ?? attachment?.type ?? null,
        duration_s: attachment?.duration_s ?? null,
        delivery: message.delivery,
    };
}
