import {object, string} from 'yup';

import {DomainError} from '@domain/errors';
import {DOWNLOAD_URL_LIFETIME_SECONDS} from '@domain/limits';

import type {Callable} from '../callable';
import {getCollection} from '../collections';
import {getConversationSnapshot, requireReadableConversation} from '../conversations/conversation_lookup';

const MAX_STORAGE_KEY_CHARACTERS = 512;

export const createDownloadUrl: Callable<'createDownloadUrl'> = {
    audience: 'customer_access',
    requestSchema: object({storage_key: string().required().max(MAX_STORAGE_KEY_CHARACTERS)}),
    async handleRequest(context, {storage_key: storageKey}) {
        const {docs} = await getCollection(context, 'attachments')
            .where('storage_key', '==', storageKey)
            .limit(1)
            .get();
        const record = docs[0]?.data();
        if (record?.state !== 'stored') {
            throw new DomainError('attachment_missing', `storage_key (${storageKey}) names no stored attachment`);
        }

        requireReadableConversation(context.caller, await getConversationSnapshot(context, record.conversation_id));
        return {
            url: await context.objectStore.createDownloadUrl(storageKey, DOWNLOAD_URL_LIFETIME_SECONDS),
            expires_at: context.getCurrentTime() + DOWNLOAD_URL_LIFETIME_SECONDS * 1000,
        };
    },
};
