import {createStore} from 'zustand/vanilla';

import type {QueuedFileStore} from '@services/media';
import type {DeviceStorage} from '@storage/device_storage';

import {OUTBOX_MESSAGE_FORMAT, type OutboxMessage} from './outbox_message';

type OutboxState = {
    /** In queue order. */
    messages: OutboxMessage[];
    /** From 0 to 1, by `client_id`. Kept apart, so that progress re-renders one bubble and not the thread. */
    uploadProgress: Record<string, number>;
};

const STORAGE_PREFIX = 'outbox/';
const MAX_SENT_MESSAGE_COUNT = 50;

export type OutboxQueue = ReturnType<typeof createOutboxQueue>;

/** The queue in memory and its copy on the device, one stored value for each message. */
export function createOutboxQueue(storage: DeviceStorage, queuedFiles: QueuedFileStore, accountId: string) {
    const store = createStore<OutboxState>(() => ({messages: [], uploadProgress: {}}));
    const getMessages = () => store.getState().messages;

    function writeMessage(message: OutboxMessage): Promise<void> {
        return storage.writeValue(STORAGE_PREFIX + message.client_id, OUTBOX_MESSAGE_FORMAT, message);
    }

    function updateMessage(clientId: string, changes: Partial<OutboxMessage>): void {
        const applyChanges = (message: OutboxMessage) =>
            message.client_id === clientId ? {...message, ...changes} : message;
        store.setState({messages: getMessages().map(applyChanges)});
    }

    async function deleteFromDevice({client_id: clientId, attachment}: OutboxMessage): Promise<void> {
        const {[clientId]: finishedProgress, ...uploadProgress} = store.getState().uploadProgress;
        store.setState({uploadProgress});
        await storage.removeValues([STORAGE_PREFIX + clientId]);
        if (attachment) {
            await queuedFiles.deleteFile(accountId, attachment.id);
        }
    }

    return {
        store,
        getMessages,
        updateMessage,
        findMessage: (clientId: string) => getMessages().find((message) => message.client_id === clientId),

        async restoreMessages(onError: (error: unknown) => void): Promise<void> {
            const messages = await storage.readValues(STORAGE_PREFIX, OUTBOX_MESSAGE_FORMAT, onError);
            store.setState({messages: messages.sort((first, second) => first.queue_index - second.queue_index)});
        },

        /** Stores all of `messages`, or rejects and keeps none. */
        async addMessages(messages: OutboxMessage[]): Promise<void> {
            try {
                for (const message of messages) {
                    await writeMessage(message);
                }
            } catch (error) {
                await storage.removeValues(messages.map((message) => STORAGE_PREFIX + message.client_id));
                throw error;
            }
            store.setState({messages: [...getMessages(), ...messages]});
        },

        /** Changes the state in memory at once, and then on the device. */
        saveState(message: OutboxMessage, changes: Pick<OutboxMessage, 'state' | 'failure'>): Promise<void> {
            updateMessage(message.client_id, changes);
            return writeMessage({...message, ...changes});
        },

        markSent(message: OutboxMessage, sequence: number): Promise<void> {
            updateMessage(message.client_id, {state: 'sent', sequence});
            const sentMessages = getMessages().filter(({state}) => state === 'sent');
            const expiredMessages = sentMessages.slice(0, -MAX_SENT_MESSAGE_COUNT);
            store.setState({messages: getMessages().filter((candidate) => !expiredMessages.includes(candidate))});
            return deleteFromDevice(message);
        },

        removeMessage(message: OutboxMessage): Promise<void> {
            store.setState({messages: getMessages().filter(({client_id: clientId}) => clientId !== message.client_id)});
            return deleteFromDevice(message);
        },

        setUploadProgress(clientId: string, fraction: number): void {
            store.setState(({uploadProgress}) => ({uploadProgress: {...uploadProgress, [clientId]: fraction}}));
        },
    };
}
