import type {DocumentReference, WriteBatch} from 'firebase-admin/firestore';

import {getWorkspacePath} from '@domain/collections';
import {DomainError} from '@domain/errors';

import type {CallerContext} from '../callable';
import {getTypedCollection} from '../collections';

/** A send and a cancellation both create this document, so exactly one of them takes effect. */
type ClientIdClaim = {
    /** The `client_id`. */
    id: string;
    agent_id: string;
    /** The accepted message's sequence; null when the id was cancelled. */
    sequence: number | null;
};

function getClaimReference(context: CallerContext, clientId: string): DocumentReference<ClientIdClaim> {
    const path = getWorkspacePath(context.workspaceId, 'clientIdClaims');
    return getTypedCollection<ClientIdClaim>(context.firestore, path).doc(clientId);
}

export async function getClientIdClaim(context: CallerContext, clientId: string): Promise<ClientIdClaim | undefined> {
    const claim = (await getClaimReference(context, clientId).get()).data();
    if (claim && claim.agent_id !== context.caller.id) {
        throw new DomainError('invalid_request', `client_id (${clientId}) belongs to another agent`);
    }
    return claim;
}

/** Resolves to the sequence under which `clientId` was accepted, or null if it is unused. Rejects if it was cancelled. */
export async function getAcceptedSequence(context: CallerContext, clientId: string): Promise<number | null> {
    const claim = await getClientIdClaim(context, clientId);
    if (claim?.sequence === null) {
        throw new DomainError('message_cancelled', `client_id (${clientId}) was cancelled`);
    }
    return claim?.sequence ?? null;
}

/** Makes `batch` conflict if `clientId` has been claimed since it was read. A null `sequence` cancels the id. */
export function claimClientId(
    batch: WriteBatch,
    context: CallerContext,
    clientId: string,
    sequence: number | null,
): void {
    batch.create(getClaimReference(context, clientId), {id: clientId, agent_id: context.caller.id, sequence});
}
