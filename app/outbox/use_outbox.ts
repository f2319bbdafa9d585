import {randomUUID} from 'expo-crypto';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {createSessionScopedHook} from '@session/session_context';

import {createOutbox} from './outbox';
import {isUnsent, type OutboxMessage, type ThreadReference} from './outbox_message';

export const useOutbox = createSessionScopedHook((session) =>
    createOutbox({
        ...session,
        network: session.services.network,
        queuedFiles: session.services.media.queuedFiles,
        createId: randomUUID,
        onError: session.reportError,
    }),
);

/** The thread's outgoing messages in queue order, without those that the user has deleted. */
export function useOutboxMessages({type, id}: ThreadReference): OutboxMessage[] {
    const isShownInThread = ({thread, state}: OutboxMessage) =>
        thread.type === type && thread.id === id && state !== 'cancelling';
    return useStore(
        useOutbox().store,
        useShallow(({messages}) => messages.filter(isShownInThread)),
    );
}

/** Undefined unless the message is being sent, so a failed or waiting one shows no progress. */
export function useUploadProgress(clientId: string): number | undefined {
    return useStore(useOutbox().store, ({messages, uploadProgress}) =>
        messages.some((message) => message.client_id === clientId && message.state === 'sending')
            ? (uploadProgress[clientId] ?? 0)
            : undefined,
    );
}

export function useUnsentMessageCount(): number {
    return useStore(useOutbox().store, ({messages}) => messages.filter(isUnsent).length);
}
