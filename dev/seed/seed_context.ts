import {randomUUID} from 'node:crypto';

import type {Firestore} from 'firebase-admin/firestore';

import type {AppliedWorkspace} from '@admin/apply_workspace';
import type {Agent} from '@domain/agent';
import type {Channel} from '@domain/channel';
import type {CallerContext} from '@functions/callable';
import type {ChannelConnector} from '@functions/channels/channel_connector';
import {getCollection} from '@functions/collections';
import type {WorkspaceContext} from '@functions/services';

import {createStandInServices} from '../functions/stand_in_services';
import type {StaffName} from './logins';
import {MINUTE_MS} from './script';

/** A provisioned workspace. `getCurrentTime` returns the time when seeding began. */
export type SeedContext = WorkspaceContext &
    Pick<AppliedWorkspace, 'labelIds' | 'teamIds'> & {
        staffByName: Record<string, Agent>;
        channelsByType: Record<string, Channel>;
    };

/** The channel stand-in shows only what is sent after seeding. */
const acceptWithoutSending: ChannelConnector['sendMessage'] = () =>
    Promise.resolve({
        outcome: 'sent',
        external_id: randomUUID(),
    });

export async function createSeedContext(firestore: Firestore, workspace: AppliedWorkspace): Promise<SeedContext> {
    const {workspaceId, labelIds, teamIds} = workspace;
    const agents = await getCollection({firestore, workspaceId}, 'agents').get();
    const channels = await getCollection({firestore, workspaceId}, 'channels').get();
    const startTime = Date.now();
    return {
        ...createStandInServices(firestore, acceptWithoutSending),
        getCurrentTime: () => startTime,
        workspaceId,
        labelIds,
        teamIds,
        staffByName: Object.fromEntries(
            agents.docs.map((agent) => [agent.data().email.replace(/@.*/, ''), agent.data()]),
        ),
        channelsByType: Object.fromEntries(channels.docs.map((channel) => [channel.data().type, channel.data()])),
    };
}

export function getRequiredValue<Value>(values: Readonly<Record<string, Value>>, key: string): Value {
    const value = values[key];
    if (value === undefined) {
        throw new Error(`key (${key}) is not one of: ${Object.keys(values).join(', ')}`);
    }
    return value;
}

export function getAgentId(context: SeedContext, name: string): string {
    return getRequiredValue(context.staffByName, name).id;
}

export function getPastTime(context: SeedContext, minutesAgo: number): number {
    return context.getCurrentTime() - minutesAgo * MINUTE_MS;
}

export function getCallerContext(context: SeedContext, actor: StaffName, minutesAgo: number): CallerContext {
    return {
        ...context,
        caller: getRequiredValue(context.staffByName, actor),
        getCurrentTime: () => getPastTime(context, minutesAgo),
    };
}
