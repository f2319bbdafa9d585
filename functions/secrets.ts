import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {LineCredentials} from '@domain/call_log';
import type {Channel} from '@domain/channel';
import {getWorkspacePath} from '@domain/collections';

import {getTypedCollection, type WorkspaceDatabase} from './collections';

/** The document id is the channel's id. */
export type ChannelSecret = {
    /** Signs webhooks: the Meta app secret, or the secret shared with a website. */
    signing_secret: string;
    /** Meta channels only. */
    access_token: string | null;
    /** Meta channels only: the token that the webhook verification request carries. */
    verify_token: string | null;
    /** Website chat only: the URL that receives replies. */
    outbound_url: string | null;
};

/** Routes a webhook event to its workspace. The document id is `getChannelRouteId`. */
export type ChannelRoute = {workspace_id: string; channel_id: string};

export function getChannelSecrets({firestore, workspaceId}: WorkspaceDatabase): CollectionReference<ChannelSecret> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, 'channelSecrets'));
}

/** The document id is the agent's id. */
export function getLineSecrets({firestore, workspaceId}: WorkspaceDatabase): CollectionReference<LineCredentials> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, 'lineSecrets'));
}

export function getChannelRoutes(firestore: Firestore): CollectionReference<ChannelRoute> {
    return getTypedCollection(firestore, 'channelRoutes');
}

export function getChannelRouteId(channel: Pick<Channel, 'type' | 'external_id'>): string {
    return `${channel.type}_${encodeURIComponent(channel.external_id)}`;
}
