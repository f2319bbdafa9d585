import type {Firestore} from 'firebase-admin/firestore';
import {object, string, ValidationError} from 'yup';

import {ATTACHMENT_TYPES} from '@domain/attachment';
import {CHANNEL_TYPES, type Channel} from '@domain/channel';
import {normalizePhoneNumber} from '@domain/phone_number';
import type {InboundMessage} from '@functions/channels/channel_event';
import {getCollection} from '@functions/collections';
import {findWorkspace} from '@functions/workspaces/workspace_lookup';

import {buildCustomerMessage, getCustomerIdentity, uploadCustomerFile, type CustomerIdentity} from './customer_message';
import type {CustomerInput} from './protocol';
import {readSample, SAMPLE_NAMES, UNMEASURED_FILE, type FileContents} from './samples';

export type Customer = {channel: Channel; identity: CustomerIdentity};

const customerSchema = object({
    channel: string().trim().lowercase().required().oneOf(CHANNEL_TYPES),
    name: string().trim().default(''),
    phone: string().default(''),
});

const contentSchema = object({
    text: string().trim().default(''),
    sample: string().oneOf(SAMPLE_NAMES),
    file: object({file_name: string().required(), mime: string().required(), base64: string().required()})
        .optional()
        .default(undefined),
});

/** Throws a `ValidationError` that names the field at fault. */
export async function resolveCustomer(firestore: Firestore, address: string, input: unknown): Promise<Customer> {
    const {channel: type, name, phone} = customerSchema.validateSync(input);
    const workspace = await findWorkspace(firestore, address);
    if (!workspace) {
        throw new ValidationError(`no workspace has the address (${address})`);
    }
    const channels = getCollection({firestore, workspaceId: workspace.id}, 'channels');
    const channel = (await channels.where('type', '==', type).limit(1).get()).docs[0]?.data();
    if (!channel) {
        throw new ValidationError(`workspace (${address}) has no channel of type (${type})`);
    }
    const normalizedPhone = normalizePhoneNumber(phone, workspace.default_region);
    if (type === 'whatsapp' && normalizedPhone === null) {
        throw new ValidationError(`phone (${phone}) must be a phone number on channel (whatsapp)`);
    }
    if (type !== 'whatsapp' && name === '') {
        throw new ValidationError(`name is required on channel (${type})`);
    }
    return {channel, identity: getCustomerIdentity(type, name, normalizedPhone)};
}

function decodeFile({file_name, mime, base64}: NonNullable<CustomerInput['file']>): FileContents {
    const type = ATTACHMENT_TYPES.find((candidate) => mime.startsWith(`${candidate}/`)) ?? 'file';
    return {bytes: Buffer.from(base64, 'base64'), metadata: {...UNMEASURED_FILE, type, mime, file_name}};
}

export async function composeCustomerMessage({identity}: Customer, input: unknown): Promise<InboundMessage> {
    const {text, sample, file} = contentSchema.validateSync(input);
    const files = [...(sample ? [await readSample(sample)] : []), ...(file ? [decodeFile(file)] : [])];
    if (text === '' && files.length === 0) {
        throw new ValidationError('a message needs text, a sample or a file');
    }
    const attachments = await Promise.all(files.map(uploadCustomerFile));
    return buildCustomerMessage(identity, {body: text, attachments, sent_at: Date.now()});
}
