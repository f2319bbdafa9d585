import {getCollection} from '@functions/collections';
import {getChannelRouteId, getChannelRoutes, getChannelSecrets} from '@functions/secrets';

import type {WorkspaceDefinition} from '../definition/definition_schema';
import {getNaturalKey} from '../definition/natural_key';
import {planCollection, type CollectionPlan} from './plan_collection';
import {getSecret, resolveId, type IdsByName, type PlanContext} from './plan_context';
import {planDeletion, planUpsert, type Write} from './writes';

type ChannelEntry = WorkspaceDefinition['channels'][number];

function planConnection(context: PlanContext, entry: ChannelEntry, channelId: string): Write[] {
    const {stored} = context;
    const routeId = getChannelRouteId(entry);
    const secret = {
        signing_secret: getSecret(context, entry.signing_secret_env),
        access_token: entry.access_token_env ? getSecret(context, entry.access_token_env) : null,
        verify_token: entry.verify_token_env ? getSecret(context, entry.verify_token_env) : null,
        outbound_url: entry.outbound_url ?? null,
    };
    return [
        ...planUpsert(
            `secrets of channel "${entry.name}"`,
            getChannelSecrets(stored).doc(channelId),
            stored.channelSecrets.find(({id}) => id === channelId)?.data(),
            secret,
        ),
        ...planUpsert(
            `route of channel "${entry.name}"`,
            getChannelRoutes(stored.firestore).doc(routeId),
            stored.ownRoutes.find(({id}) => id === routeId)?.data(),
            {workspace_id: stored.workspaceId, channel_id: channelId},
        ),
    ];
}

function planDisconnections({stored}: PlanContext, listedChannelIds: string[]): Write[] {
    return stored.channels
        .filter(({id}) => !listedChannelIds.includes(id))
        .flatMap((channel) => [
            ...stored.channelSecrets
                .filter(({id}) => id === channel.id)
                .map(({ref}) => planDeletion(`secrets of channel "${channel.name}"`, ref)),
            ...stored.ownRoutes
                .filter(({id}) => id === getChannelRouteId(channel))
                .map(({ref}) => planDeletion(`route of channel "${channel.name}"`, ref)),
        ]);
}

export function planChannels(context: PlanContext, teamIds: IdsByName): CollectionPlan {
    const {definition, stored} = context;
    const plan = planCollection({
        noun: 'channel',
        collection: getCollection(stored, 'channels'),
        storedDocuments: stored.channels,
        entries: definition.channels,
        buildDocument: (entry, id) => ({
            id,
            workspace_id: stored.workspaceId,
            type: entry.type,
            name: entry.name,
            external_id: entry.external_id,
            default_team_id: entry.default_team ? resolveId(teamIds, entry.default_team) : null,
        }),
        getName: (channel) => channel.name,
        isSameEntry: (channel, entry) => getChannelRouteId(channel) === getChannelRouteId(entry),
        whenUnlisted: 'keep',
    });
    const connections = definition.channels.flatMap((entry) =>
        planConnection(context, entry, resolveId(plan.ids, getNaturalKey(entry.name))),
    );
    return {...plan, writes: [...plan.writes, ...connections, ...planDisconnections(context, Object.values(plan.ids))]};
}
