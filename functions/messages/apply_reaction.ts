import {Timestamp, type DocumentReference} from 'firebase-admin/firestore';

import {getWorkspacePath} from '@domain/collections';

import type {InboundReaction} from '../channels/channel_event';
import {getMessagesCollection, getTypedCollection, type WorkspaceDatabase} from '../collections';
import {createHashId} from '../hash_id';
import {runOptimisticTransaction} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {findMessageByExternalId} from './message_queries';

/** Meta repeats a failed webhook for up to 7 days. */
const PENDING_REACTION_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** A TTL policy on `delete_at` removes the reaction to a message that never arrives. */
type PendingReaction = {id: string; emoji: string | null; delete_at: Timestamp};

function getPendingReactionReference(
    {firestore, workspaceId}: WorkspaceDatabase,
    conversationId: string,
    externalId: string,
): DocumentReference<PendingReaction> {
    const path = getWorkspacePath(workspaceId, 'conversations', conversationId, 'pendingReactions');
    return getTypedCollection<PendingReaction>(firestore, path).doc(createHashId(externalId));
}

/** Moves the pending reaction for `externalId` to its message, if both are stored. Call it after storing either. */
export async function applyPendingReaction(
    database: WorkspaceDatabase,
    conversationId: string,
    externalId: string,
): Promise<void> {
    await runOptimisticTransaction(database.firestore, async (batch) => {
        const snapshot = await getPendingReactionReference(database, conversationId, externalId).get();
        const reaction = snapshot.data();
        const message = reaction && (await findMessageByExternalId(database, conversationId, externalId));
        if (message) {
            batch.update(getMessagesCollection(database, conversationId).doc(message.id), {reaction: reaction.emoji});
            batch.delete(snapshot.ref, {lastUpdateTime: snapshot.updateTime});
        }
    });
}

/** A reaction can arrive before its message, so it is stored as pending first. */
export async function applyReaction(
    context: WorkspaceContext,
    conversationId: string,
    {external_id: externalId, emoji}: InboundReaction,
): Promise<void> {
    const reference = getPendingReactionReference(context, conversationId, externalId);
    const deleteAt = Timestamp.fromMillis(context.getCurrentTime() + PENDING_REACTION_RETENTION_MS);
    await reference.set({id: reference.id, emoji, delete_at: deleteAt});
    await applyPendingReaction(context, conversationId, externalId);
}
