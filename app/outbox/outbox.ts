import type {DeviceStorage} from '@storage/device_storage';

import {isUnsent, type OutboxMessage, type OutgoingContent, type ThreadReference} from './outbox_message';
import {createOutboxQueue} from './outbox_queue';
import {createOutboxSender, type SenderDependencies} from './outbox_sender';

type OutboxDependencies = SenderDependencies & {
    storage: DeviceStorage;
    createId: () => string;
    onError: (error: unknown) => void;
};

/** One account's send queue. A message is on the device before it is sent, and until the server has accepted it. */
export function createOutbox(dependencies: OutboxDependencies) {
    const {storage, queuedFiles, accountId, network, createId, onError} = dependencies;
    const queue = createOutboxQueue(storage, queuedFiles, accountId);
    const sender = createOutboxSender(dependencies, queue, onError);

    // Each enqueue waits for the restore and for the enqueue before it, so that queue_index follows the calls.
    let lastOperation: Promise<unknown> = queue.restoreMessages(onError).then(sender.processQueue, onError);

    async function addMessages(thread: ThreadReference, contents: OutgoingContent[]): Promise<void> {
        const firstIndex = (queue.getMessages().at(-1)?.queue_index ?? 0) + 1;
        const messages = contents.map((content, offset): OutboxMessage => ({
            ...content,
            client_id: createId(),
            thread,
            queue_index: firstIndex + offset,
            created_at: Date.now(),
            state: 'queued',
            failure: null,
            sequence: null,
        }));
        await queue.addMessages(messages);
        messages.forEach((message) => sender.unattemptedClientIds.add(message.client_id));
        sender.processQueue();
    }

    return {
        store: queue.store,

        /** Sends until the returned function is called. */
        startSending(): () => void {
            sender.setRunning(true);
            const unsubscribe = network.subscribe(() => sender.setRunning(true));
            return () => {
                unsubscribe();
                sender.setRunning(false);
            };
        },

        /** Resolves once all of `contents` are stored. If it rejects, none is queued and the composer must keep them. */
        enqueueMessages(thread: ThreadReference, contents: OutgoingContent[]): Promise<void> {
            const operation = lastOperation.then(() => addMessages(thread, contents));
            lastOperation = Promise.allSettled([operation]);
            return operation;
        },

        async retryMessage(clientId: string): Promise<void> {
            const message = queue.findMessage(clientId);
            if (message?.state === 'failed') {
                await queue.saveState(message, {state: 'queued', failure: null}).catch(onError);
                sender.processQueue();
            }
        },

        /** If the server turns out to have accepted the message, `onError` gets `message_already_sent`. */
        async deleteMessage(clientId: string): Promise<void> {
            const message = queue.findMessage(clientId);
            if (!message || !isUnsent(message)) {
                return;
            }
            if (sender.unattemptedClientIds.delete(clientId)) {
                await queue.removeMessage(message).catch(onError);
            } else {
                await queue.saveState(message, {state: 'cancelling', failure: null}).catch(onError);
                sender.processQueue();
            }
        },
    };
}
