import {randomUUID} from 'node:crypto';

import {getDefaultNotificationPrefs} from '@domain/notification';
import {getCollection} from '@functions/collections';

import {getDocuments} from './workspace';

export async function registerDevice(workspace, agent, overrides = {}) {
    const registration = {id: randomUUID(), agent_id: agent.id, platform: 'ios', token: randomUUID(), ...overrides};
    await getCollection(workspace, 'pushRegistrations').doc(registration.id).set(registration);
    return registration;
}

export async function setNotificationPrefs(workspace, agent, overrides) {
    await getCollection(workspace, 'notificationPrefs')
        .doc(agent.id)
        .set({...getDefaultNotificationPrefs(agent.id), ...overrides});
}

/** Resolves to `[agent_id, kind]` of each stored alert. */
export async function getAlertSummaries(workspace) {
    return (await getDocuments(workspace, 'alerts')).map(({agent_id: agentId, kind}) => [agentId, kind]);
}

/** Returns what the relay of `createServerContext` has been given. */
export function getSentNotifications(context) {
    return context.pushRelay.sendNotifications.mock.calls.flatMap(([notifications]) => notifications);
}
