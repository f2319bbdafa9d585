import {CHANNEL_TYPES} from '@domain/channel';
import {invokeCallable} from '@functions/callable';

import {getAdminFirestore, PROJECT_ID_WITHOUT_TRIGGERS} from './admin_app';
import {createConversation, createWorkspace} from './workspace';

function createMemoryObjectStore() {
    const objects = new Map();
    return {
        objects,
        createUploadUrl: async (key) => ({url: `https://media.example/${key}`, headers: {}}),
        createDownloadUrl: async (key) => `https://media.example/${key}`,
        getObjectInfo: async (key) =>
            objects.has(key) ? {size_bytes: objects.get(key).bytes.length, mime: objects.get(key).mime} : null,
        putObject: async (key, bytes, mime) => {
            objects.set(key, {bytes, mime});
        },
    };
}

/** A workspace plus in-memory services, for calling handlers directly. No trigger runs. */
export async function createServerContext(serviceOverrides = {}) {
    const connector = {
        sendMessage: jest.fn(async (channel, message) => ({outcome: 'sent', external_id: `out-${message.client_id}`})),
        downloadMedia: jest.fn(async () => ({bytes: new Uint8Array([1, 2, 3]), mime: 'image/jpeg'})),
    };
    return {
        ...(await createWorkspace(getAdminFirestore(PROJECT_ID_WITHOUT_TRIGGERS))),
        getCurrentTime: () => Date.now(),
        connector,
        channelConnectors: Object.fromEntries(CHANNEL_TYPES.map((type) => [type, connector])),
        objectStore: createMemoryObjectStore(),
        pushRelay: {sendNotifications: jest.fn(async () => ({deadRegistrations: []}))},
        ...serviceOverrides,
    };
}

/** A server context, and a conversation with no messages that is assigned to `context.agent`. */
export async function createConversationFixture(serviceOverrides = {}) {
    const context = await createServerContext(serviceOverrides);
    return {context, conversation: await createConversation(context, {assignee_agent_id: context.agent.id})};
}

export function invokeAs(context, caller, callable, request) {
    return invokeCallable(context, callable, caller.id, {workspace_id: context.workspaceId, ...request});
}
