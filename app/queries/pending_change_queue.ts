import {createStore} from 'zustand/vanilla';

import type {Conversation} from '@domain/conversation';
import {applyConversationChanges, type ChangeContext, type ConversationChange} from '@domain/conversation_changes';
import {DomainError} from '@domain/errors';

type ChangeRequest = {
    conversationId: string;
    changes: readonly ConversationChange[];
    context: ChangeContext;
    sendToServer: () => Promise<{revision: number}>;
};

/** `revision` is null until the server has accepted the request. */
type PendingChange = {request: ChangeRequest; revision: number | null};

export const MAX_PENDING_CHANGES = 100;

/** An accepted change still applies to a snapshot that predates it, and never to a later one. */
function isPendingFor(conversation: Conversation, {request, revision}: PendingChange): boolean {
    return request.conversationId === conversation.id && (revision === null || conversation.revision < revision);
}

/** Returns those of `allChanges` that still apply to one of `conversations`. */
export function selectPendingChanges(allChanges: PendingChange[], conversations: Conversation[]): PendingChange[] {
    // Runs for every snapshot of the Inbox, so only the few changed conversations are indexed.
    const changedIds = new Set(allChanges.map(({request}) => request.conversationId));
    const changedConversations = changedIds.size === 0 ? [] : conversations.filter(({id}) => changedIds.has(id));
    return allChanges.filter((change) =>
        changedConversations.some((conversation) => isPendingFor(conversation, change)),
    );
}

function applyRequest(conversation: Conversation, {changes, context}: ChangeRequest): Conversation {
    try {
        return applyConversationChanges(conversation, changes, context).conversation;
    } catch (error) {
        // A newer snapshot forbids the change. The server refuses it too, and that refusal is the one reported.
        if (error instanceof DomainError) {
            return conversation;
        }
        throw error;
    }
}

/** Returns `conversation` itself when none of `pendingChanges` applies to it. */
export function applyPendingChanges(conversation: Conversation, pendingChanges: PendingChange[]): Conversation {
    return pendingChanges
        .filter((pendingChange) => isPendingFor(conversation, pendingChange))
        .reduce((current, {request}) => applyRequest(current, request), conversation);
}

/** Sends the requests of each conversation in order, and holds them as overlays for the snapshots that lack them. */
export function createPendingChangeQueue() {
    const store = createStore<PendingChange[]>(() => []);
    const lastResponsesByConversationId = new Map<string, Promise<unknown>>();

    function addRequest(request: ChangeRequest): void {
        const pendingChanges = store.getState();
        const isFull = pendingChanges.length >= MAX_PENDING_CHANGES;
        const evictedChange = isFull ? pendingChanges.find(({revision}) => revision !== null) : undefined;
        if (isFull && !evictedChange) {
            throw new DomainError('server_busy', `unanswered requests are at the maximum (${MAX_PENDING_CHANGES})`);
        }
        store.setState([...pendingChanges.filter((item) => item !== evictedChange), {request, revision: null}], true);
    }

    /** Rejects with the server's refusal, after removing the overlay. */
    async function submitRequest(request: ChangeRequest): Promise<void> {
        const {conversationId, sendToServer} = request;
        addRequest(request);
        const previousResponse = lastResponsesByConversationId.get(conversationId);
        const response = Promise.allSettled([previousResponse]).then(sendToServer);
        lastResponsesByConversationId.set(conversationId, response);
        try {
            const {revision} = await response;
            store.setState(
                (items) => items.map((item) => (item.request === request ? {request, revision} : item)),
                true,
            );
        } catch (error) {
            store.setState((items) => items.filter((item) => item.request !== request), true);
            throw error;
        } finally {
            if (lastResponsesByConversationId.get(conversationId) === response) {
                lastResponsesByConversationId.delete(conversationId);
            }
        }
    }

    return {store, submitRequest};
}
