import {randomUUID} from 'node:crypto';

import {getStorageKey} from '@domain/attachment';
import {getWorkspacePath} from '@domain/collections';
import {DomainError} from '@domain/errors';
import {invokeCallable} from '@functions/callable';
import {cancelMessage} from '@functions/messages/cancel_message';
import {handleMessageCreated} from '@functions/messages/handle_message_created';
import {sendMessage} from '@functions/messages/send_message';
import {createOutbox} from '@outbox/outbox';
import {createDeviceStorage} from '@storage/device_storage';

import {buildAgent, buildAttachment, buildConversation, buildOutgoingContent} from '../../factories/documents';
import {createFakeNetwork} from '../../factories/fake_network';
import {createMemoryKeyValueStore} from '../../factories/memory_key_value_store';
import {createMemoryFirestore} from './memory_firestore';

const CALLABLES = {sendMessage, cancelMessage};
const WORKSPACE_ID = 'workspace';
const UPLOAD_DURATION_MS = 800;

const waitFor = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
const createNetworkError = () => new DomainError('network_unavailable', 'simulated network failure');

function createServer(conversationIds, agent, waitForLatency) {
    const createdMessages = [];
    const deliveries = [];
    const objects = new Map();
    const firestore = createMemoryFirestore({
        waitForLatency,
        onCreate: (path, data) => path.includes('/messages/') && createdMessages.push(data),
    });
    firestore.putDocument(getWorkspacePath(WORKSPACE_ID, 'agents', agent.id), agent);
    firestore.putDocument(getWorkspacePath(WORKSPACE_ID, 'channels', 'whatsapp'), {id: 'whatsapp', type: 'whatsapp'});
    for (const id of conversationIds) {
        const conversation = buildConversation({id, external_customer_id: id, assignee_agent_id: agent.id});
        firestore.putDocument(getWorkspacePath(WORKSPACE_ID, 'conversations', id), conversation);
    }
    const connector = {
        async sendMessage(channel, message) {
            await waitForLatency();
            deliveries.push(message);
            return {outcome: 'sent', external_id: randomUUID()};
        },
    };
    const context = {
        firestore,
        workspaceId: WORKSPACE_ID,
        getCurrentTime: Date.now,
        channelConnectors: {whatsapp: connector},
        objectStore: {getObjectInfo: async (key) => objects.get(key) ?? null, createDownloadUrl: async (key) => key},
    };
    return {context, createdMessages, deliveries, objects};
}

/** The app's outbox and the server's handlers, joined by a network that fails on demand. Needs Jest's fake timers. */
export function createSimulation(conversationIds, latenciesMs) {
    let operationCount = 0;
    const waitForLatency = () => waitFor(latenciesMs[operationCount++ % latenciesMs.length]);
    const agent = buildAgent();
    const server = createServer(conversationIds, agent, waitForLatency);
    const keyValueStore = createMemoryKeyValueStore();
    const network = createFakeNetwork();
    const faults = [];
    const errors = [];
    const triggers = [];

    function launchApp() {
        const app = {isKilled: false};
        // A killed app never sees another result, and can no longer write.
        const guardCall =
            (call) =>
            async (...args) => {
                const result = app.isKilled ? undefined : await Promise.allSettled([call(...args)]);
                if (app.isKilled) {
                    return new Promise(() => undefined);
                }
                return result[0].status === 'fulfilled' ? result[0].value : Promise.reject(result[0].reason);
            };

        async function callFunction(name, request) {
            const fault = faults.shift();
            const invoke = () =>
                invokeCallable(server.context, CALLABLES[name], agent.id, {...request, workspace_id: WORKSPACE_ID});
            if (fault === 'late_request') {
                // The caller has timed out, but the request still reaches the server, after the retry.
                void Promise.allSettled([waitFor(3000).then(invoke)]);
            }
            if (!network.isOnline() || fault === 'lost_request' || fault === 'late_request') {
                throw createNetworkError();
            }
            const response = await invoke();
            if (!network.isOnline() || fault === 'lost_acknowledgement') {
                throw createNetworkError();
            }
            return response;
        }

        async function upload(file) {
            await waitFor(UPLOAD_DURATION_MS);
            if (!network.isOnline()) {
                throw createNetworkError();
            }
            server.objects.set(getStorageKey(WORKSPACE_ID, agent.id, file.id), file);
        }

        const guardedStore = Object.fromEntries(
            ['getItem', 'setItem', 'multiRemove', 'getAllKeys'].map((name) => [name, guardCall(keyValueStore[name])]),
        );
        const outbox = createOutbox({
            accountId: 'account',
            storage: createDeviceStorage(guardedStore, 'account'),
            callFunction: guardCall(callFunction),
            mediaStore: {upload: guardCall(upload)},
            queuedFiles: {getFile: (accountId, attachment) => attachment, deleteFile: async () => undefined},
            network,
            createId: randomUUID,
            onError: (error) => errors.push(error),
        });
        return Object.assign(app, {outbox, stopSending: outbox.startSending()});
    }

    let app = launchApp();
    return {
        ...server,
        errors,
        faults,
        keyValueStore,
        network,
        triggers,
        getOutbox: () => app.outbox,
        sendMessage: (conversationId, body, hasPhoto) =>
            app.outbox.enqueueMessages({type: 'conversation', id: conversationId}, [
                buildOutgoingContent({body, attachment: hasPhoto ? buildAttachment() : null}),
            ]),
        restartApp() {
            app.isKilled = true;
            app.stopSending();
            app = launchApp();
        },
        runTrigger: (message) => triggers.push(handleMessageCreated(server.context, message)),
    };
}
