import {randomUUID} from 'node:crypto';

import {getDefaultNotificationPrefs} from '@domain/notification';

/** Builds a valid instance of each document that a client may write. `path` is relative to the workspace. */
export const CLIENT_DOCUMENT_BUILDERS = {
    callLogs: (ownerId) => {
        const id = randomUUID();
        const call = {direction: 'out', number: '+966500000001', started_at: Date.now(), duration_s: 42};
        return {path: `callLogs/${id}`, data: {id, agent_id: ownerId, ...call, outcome: 'answered'}};
    },
    notificationPrefs: (ownerId) => ({
        path: `notificationPrefs/${ownerId}`,
        data: getDefaultNotificationPrefs(ownerId),
    }),
    pushRegistrations: (ownerId) => {
        const id = randomUUID();
        return {path: `pushRegistrations/${id}`, data: {id, agent_id: ownerId, platform: 'ios', token: 'token'}};
    },
    readMarkers: (ownerId) => {
        const id = randomUUID();
        return {path: `agents/${ownerId}/readMarkers/${id}`, data: {id, read_count: 3}};
    },
    viewers: (ownerId, conversationId) => ({
        path: `conversations/${conversationId}/viewers/${ownerId}`,
        data: {id: ownerId, is_typing: false, expires_at: Date.now() + 30_000},
    }),
};
