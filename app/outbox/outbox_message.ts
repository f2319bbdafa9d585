import {array, mixed, number, object, string} from 'yup';

import type {AttachmentMetadata} from '@domain/attachment';
import type {TemplateSelection} from '@domain/callables';
import {ERROR_CODES, type ErrorCode, type ErrorParams} from '@domain/errors';
import {MESSAGE_KINDS, type MessageKind, type MessagePreview} from '@domain/message';
import {defineFormat} from '@storage/device_storage';
import {createServerDataSchema} from '@storage/server_data_schema';

/** A customer conversation, or a chat with the member whose agent id is `id`. */
export type ThreadReference = {type: 'conversation' | 'member'; id: string};

export type OutgoingContent = {
    kind: MessageKind;
    body: string;
    /** Its file has already been saved in `queuedFiles`. */
    attachment: AttachmentMetadata | null;
    quote: MessagePreview | null;
    mentioned_agent_ids: string[];
    template: TemplateSelection | null;
};

/** `cancelling`: deleted by the user after the server may have received it, so the server must be asked. */
const STORED_STATES = ['queued', 'failed', 'cancelling'] as const;

export type OutboxMessage = OutgoingContent & {
    client_id: string;
    thread: ThreadReference;
    /** Orders the queue. The clock could not, since it can be set back. */
    queue_index: number;
    created_at: number;
    /** `sending` and `sent` exist only in memory. A `sent` message stays until the thread's listener has shown it. */
    state: (typeof STORED_STATES)[number] | 'sending' | 'sent';
    failure: {code: ErrorCode; params: ErrorParams} | null;
    /** The server's sequence, once `sent`. */
    sequence: number | null;
};

export function getThreadKey({type, id}: ThreadReference): string {
    return `${type}/${id}`;
}

export function isUnsent({state}: OutboxMessage): boolean {
    return state !== 'sent' && state !== 'cancelling';
}

export const threadReferenceSchema = object({
    type: string<ThreadReference['type']>().oneOf(['conversation', 'member']).required(),
    id: string().required(),
}).required();

export const OUTBOX_MESSAGE_FORMAT = defineFormat<OutboxMessage>(
    object({
        client_id: string().required(),
        thread: threadReferenceSchema,
        queue_index: number().required(),
        created_at: number().required(),
        state: string().oneOf(STORED_STATES).required(),
        failure: object({code: string().oneOf(ERROR_CODES).required(), params: mixed<ErrorParams>().required()})
            .nullable()
            .defined(),
        sequence: number().nullable().defined(),
        kind: string().oneOf(MESSAGE_KINDS).required(),
        body: string().defined(),
        attachment: createServerDataSchema<AttachmentMetadata>().nullable().defined(),
        quote: createServerDataSchema<MessagePreview>().nullable().defined(),
        mentioned_agent_ids: array(string().required()).required(),
        template: createServerDataSchema<TemplateSelection>().nullable().defined(),
    }),
);
