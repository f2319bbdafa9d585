import type {CollectionReference, WriteBatch} from 'firebase-admin/firestore';

import type {SearchHit} from '@domain/callables';
import {getWorkspacePath} from '@domain/collections';
import type {Contact} from '@domain/contact';
import type {Message} from '@domain/message';
import {formatPhoneNumber} from '@domain/phone_number';
import {getIndexTokens} from '@domain/search_text';

import {getTypedCollection, type WorkspaceDatabase} from '../collections';
import {createHashId} from '../hash_id';

/** Holds no access data, so a reassignment rewrites no entry. */
export type MessageIndexEntry = {
    id: string;
    tokens: string[];
    created_at: number;
    conversation_id: string;
    message: NonNullable<SearchHit['message']>;
};

/** `id` is the contact's id. */
export type ContactIndexEntry = {id: string; tokens: string[]; sort_name: string; contact: Contact};

export function getMessageIndex({firestore, workspaceId}: WorkspaceDatabase): CollectionReference<MessageIndexEntry> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, 'messageSearchIndex'));
}

export function getContactIndex({firestore, workspaceId}: WorkspaceDatabase): CollectionReference<ContactIndexEntry> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, 'contactSearchIndex'));
}

export function getNameAndPhoneText({name, phone}: Contact): string {
    // The formatted number makes each digit group a word, so the last group alone finds the contact.
    return `${name}\n${formatPhoneNumber(phone ?? '')}`;
}

export function getContactSearchText(contact: Contact): string {
    return [getNameAndPhoneText(contact), contact.email, contact.company].join('\n');
}

export function indexMessage(batch: WriteBatch, database: WorkspaceDatabase, message: Message): void {
    const tokens = getIndexTokens(message.body);
    if (message.sender_type === 'system' || tokens.length === 0) {
        return;
    }
    const {id, conversation_id, sequence, body, kind, created_at} = message;
    // A search cursor holds this id, so it must reveal nothing about a message that the caller may not read.
    const entryId = createHashId(conversation_id, id);
    batch.set(getMessageIndex(database).doc(entryId), {
        id: entryId,
        tokens,
        created_at,
        conversation_id,
        message: {id, sequence, body, kind, created_at},
    });
}

export function indexContact(batch: WriteBatch, database: WorkspaceDatabase, contact: Contact): void {
    const tokens = getIndexTokens(getContactSearchText(contact));
    batch.set(getContactIndex(database).doc(contact.id), {
        id: contact.id,
        tokens,
        sort_name: contact.sort_name,
        contact,
    });
}
