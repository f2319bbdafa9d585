import {DocumentReference, Query} from 'firebase-admin/firestore';

import {indexContact, indexMessage} from '@functions/search/search_index';

import {buildContact, buildMessage} from './documents';

/** Indexes one message per body, oldest first. */
export async function indexMessageBodies(context, conversation, bodies, overrides = {}) {
    const batch = context.firestore.batch();
    bodies.forEach((body, index) => {
        const fields = {conversation_id: conversation.id, body, sequence: index + 1, created_at: 1000 + index};
        indexMessage(batch, context, buildMessage({...fields, ...overrides}));
    });
    await batch.commit();
}

export async function indexContacts(context, overridesList) {
    const batch = context.firestore.batch();
    const contacts = overridesList.map(buildContact);
    contacts.forEach((contact) => indexContact(batch, context, contact));
    await batch.commit();
    return contacts;
}

/** Returns the number of documents that the Admin SDK reads while `operation` runs. */
export async function countDocumentReads(operation) {
    const documentReads = jest.spyOn(DocumentReference.prototype, 'get');
    const queryReads = jest.spyOn(Query.prototype, 'get');
    try {
        await operation();
        const snapshots = await Promise.all(queryReads.mock.results.map(({value}) => value));
        return snapshots.reduce((readCount, {size}) => readCount + size, documentReads.mock.calls.length);
    } finally {
        documentReads.mockRestore();
        queryReads.mockRestore();
    }
}
