import type {DocumentReference, DocumentSnapshot} from 'firebase-admin/firestore';

import type {Agent} from '@domain/agent';
import {getWorkspacePath} from '@domain/collections';
import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import {canReadConversation} from '@domain/permissions';

import {getCollection, getTypedCollection, type WorkspaceDatabase} from '../collections';
import {createHashId} from '../hash_id';

/** Leads from one of a customer's ids on a channel to the conversation that is stored under another. */
type CustomerAlias = {id: string; conversation_id: string};

export function getCustomerAliasReference(
    {firestore, workspaceId}: WorkspaceDatabase,
    channelId: string,
    externalCustomerId: string,
): DocumentReference<CustomerAlias> {
    const aliases = getTypedCollection<CustomerAlias>(firestore, getWorkspacePath(workspaceId, 'customerAliases'));
    return aliases.doc(createHashId(channelId, externalCustomerId));
}

export function getConversationSnapshot(
    database: WorkspaceDatabase,
    conversationId: string,
): Promise<DocumentSnapshot<Conversation>> {
    return getCollection(database, 'conversations').doc(conversationId).get();
}

export function requireReadableConversation(caller: Agent, snapshot: DocumentSnapshot<Conversation>): Conversation {
    const conversation = snapshot.data();
    if (!conversation || !canReadConversation(caller, conversation)) {
        throw new DomainError(
            'conversation_unavailable',
            `conversation (${snapshot.id}) is deleted or not readable by agent (${caller.id})`,
        );
    }
    return conversation;
}

/**
 * Resolves to the customer's conversation on the channel, or else to the empty snapshot at which to create it. That id
 * is derived from the arguments, so simultaneous first messages conflict instead of creating two conversations.
 */
export async function getCustomerConversationSnapshot(
    database: WorkspaceDatabase,
    channelId: string,
    externalCustomerId: string,
): Promise<DocumentSnapshot<Conversation>> {
    const {docs} = await getCollection(database, 'conversations')
        .where('channel_id', '==', channelId)
        .where('external_customer_id', '==', externalCustomerId)
        .limit(1)
        .get();
    if (docs[0]) {
        return docs[0];
    }
    const alias = (await getCustomerAliasReference(database, channelId, externalCustomerId).get()).data();
    const derivedId = createHashId(channelId, externalCustomerId).slice(0, 32);
    return getConversationSnapshot(database, alias?.conversation_id ?? derivedId);
}
