import type {Firestore} from 'firebase-admin/firestore';

import type {Channel} from '@domain/channel';

import {getCollection} from '../collections';
import {getChannelRoutes, getChannelSecrets, type ChannelSecret} from '../secrets';

export type RoutedChannel = {channel: Channel; secret: ChannelSecret};

export async function getChannelSecret(firestore: Firestore, channel: Channel): Promise<ChannelSecret | undefined> {
    return (await getChannelSecrets({firestore, workspaceId: channel.workspace_id}).doc(channel.id).get()).data();
}

/** Resolves to null when no workspace has connected this channel. */
export async function findRoutedChannel(firestore: Firestore, routeId: string): Promise<RoutedChannel | null> {
    const route = (await getChannelRoutes(firestore).doc(routeId).get()).data();
    if (!route) {
        return null;
    }
    const database = {firestore, workspaceId: route.workspace_id};
    const [channelSnapshot, secretSnapshot] = await Promise.all([
        getCollection(database, 'channels').doc(route.channel_id).get(),
        getChannelSecrets(database).doc(route.channel_id).get(),
    ]);
    const channel = channelSnapshot.data();
    const secret = secretSnapshot.data();
    return channel && secret ? {channel, secret} : null;
}
