import {randomUUID} from 'node:crypto';

import type {ChannelType} from '@domain/channel';
import type {InboundAttachment, InboundMessage} from '@functions/channels/channel_event';

import {putMedia} from './client';
import type {FileContents} from './samples';

export type CustomerIdentity = Pick<InboundMessage, 'external_customer_id' | 'customer_name' | 'customer_phone'>;

/** The seed uses it too, so playing a seeded customer continues that customer's conversation. */
export function getCustomerIdentity(channel: ChannelType, name: string, phone: string | null): CustomerIdentity {
    const whatsAppPhone = channel === 'whatsapp' ? phone : null;
    return {
        external_customer_id: whatsAppPhone?.replace('+', '') ?? name.toLowerCase().replace(/\s+/g, '.'),
        customer_name: name || null,
        customer_phone: whatsAppPhone,
    };
}

/** Stores the file where the stand-in connector's `downloadMedia` finds it. */
export async function uploadCustomerFile({bytes, metadata}: FileContents): Promise<InboundAttachment> {
    const source = `customer-files/${randomUUID()}`;
    await putMedia(source, bytes, metadata.mime);
    return {...metadata, size_bytes: 0, source};
}

export function buildCustomerMessage(
    identity: CustomerIdentity,
    fields: Pick<InboundMessage, 'body' | 'sent_at'> & Partial<InboundMessage>,
): InboundMessage {
    return {
        ...identity,
        external_id: randomUUID(),
        is_echo: false,
        client_id: null,
        attachments: [],
        content: null,
        quoted_external_id: null,
        ...fields,
    };
}
