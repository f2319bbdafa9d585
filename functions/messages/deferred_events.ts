import type {CollectionReference} from 'firebase-admin/firestore';

import type {Channel} from '@domain/channel';
import {getWorkspacePath} from '@domain/collections';

import type {ChannelEvent} from '../channels/channel_event';
import {getTypedCollection, type WorkspaceDatabase} from '../collections';
import {runOptimisticTransaction, writeIfUnchanged} from '../optimistic_transaction';
import {findNextUnsentReply} from './message_queries';

type DeferredEvent = {id: string; channel: Channel; event: ChannelEvent};

export function getDeferredEvents(
    {firestore, workspaceId}: WorkspaceDatabase,
    conversationId: string,
): CollectionReference<DeferredEvent> {
    return getTypedCollection(
        firestore,
        getWorkspacePath(workspaceId, 'conversations', conversationId, 'deferredEvents'),
    );
}

/**
 * A channel can report on a reply before the call that sent it has returned its `external_id`. While such a call is in
 * progress, this stores `event` for `deliverMessages` to replay afterwards, and resolves to true.
 */
export function deferEventWhileSending(
    database: WorkspaceDatabase,
    conversationId: string,
    channel: Channel,
    event: ChannelEvent,
): Promise<boolean> {
    return runOptimisticTransaction(database.firestore, async (batch) => {
        const snapshot = await findNextUnsentReply(database, conversationId);
        if (!snapshot || snapshot.data().claimed_at === null) {
            return false;
        }
        // The precondition guarantees that the event is stored before the result is, and so before the replay.
        writeIfUnchanged(batch, snapshot, snapshot.data());
        const reference = getDeferredEvents(database, conversationId).doc();
        batch.create(reference, {id: reference.id, channel, event});
        return true;
    });
}
