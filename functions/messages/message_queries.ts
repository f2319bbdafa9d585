import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Delivery, Message} from '@domain/message';

import {getMessagesCollection, type WorkspaceDatabase} from '../collections';

const MAX_RECENT_REPLY_COUNT = 100;

/** Only a reply is ever `sending`: notes and system lines are stored as `sent`. */
export async function findNextUnsentReply(
    database: WorkspaceDatabase,
    conversationId: string,
): Promise<QueryDocumentSnapshot<Message> | undefined> {
    const {docs} = await getMessagesCollection(database, conversationId)
        .where('delivery', '==', 'sending')
        .orderBy('sequence')
        .limit(1)
        .get();
    return docs[0];
}

export async function findMessageByExternalId(
    database: WorkspaceDatabase,
    conversationId: string,
    externalId: string | null,
): Promise<Message | undefined> {
    if (externalId === null) {
        return undefined;
    }
    const {docs} = await getMessagesCollection(database, conversationId)
        .where('external_id', '==', externalId)
        .limit(1)
        .get();
    return docs[0]?.data();
}

/** Latest first. */
export async function getRecentReplies(
    database: WorkspaceDatabase,
    conversationId: string,
    deliveries: Delivery[],
): Promise<Message[]> {
    const {docs} = await getMessagesCollection(database, conversationId)
        .where('sender_type', '==', 'agent')
        .where('kind', '==', 'reply')
        .where('delivery', 'in', deliveries)
        .orderBy('sequence', 'desc')
        .limit(MAX_RECENT_REPLY_COUNT)
        .get();
    return docs.map((snapshot) => snapshot.data());
}

export function isAgentReply(message: Message): boolean {
    return message.sender_type === 'agent' && message.kind === 'reply';
}
