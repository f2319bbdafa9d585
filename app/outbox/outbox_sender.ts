import type {AttachmentMetadata} from '@domain/attachment';
import type {CallFunction} from '@domain/callables';
import {DomainError, getErrorCode, type ErrorCode} from '@domain/errors';
import type {NetworkMonitor} from '@services/app_services';
import type {MediaStore, QueuedFileStore} from '@services/media';
import {getRetryDelayMs} from '@utils/retry_delay';

import {getThreadKey, type OutboxMessage} from './outbox_message';
import type {OutboxQueue} from './outbox_queue';
import {requestCancellation, requestSend} from './outbox_requests';

export type SenderDependencies = {
    accountId: string;
    callFunction: CallFunction;
    mediaStore: MediaStore;
    queuedFiles: QueuedFileStore;
    network: NetworkMonitor;
};

/** Failures that say nothing about the message itself, so it stays queued. */
const TRANSIENT_CODES: ErrorCode[] = ['network_unavailable', 'server_busy', 'session_expired', 'account_disabled'];

/** After this many attempts that end in a server crash, the message fails, so that it stops blocking later ones. */
const MAX_UNKNOWN_FAILURE_COUNT = 5;

/** Sends the queue: one message at a time within a thread, and each thread independently of the others. */
export function createOutboxSender(
    {accountId, callFunction, mediaStore, queuedFiles, network}: SenderDependencies,
    queue: OutboxQueue,
    onError: (error: unknown) => void,
) {
    const busyThreadKeys = new Set<string>();
    const retryTimersByThreadKey = new Map<string, ReturnType<typeof setTimeout>>();
    const failureCountsByClientId = new Map<string, number>();
    /** Messages that the server has certainly not seen. A message restored from the device is never among them. */
    const unattemptedClientIds = new Set<string>();
    let isRunning = false;

    const isSending = (clientId: string) => queue.findMessage(clientId)?.state === 'sending';

    /** An upload cannot be aborted, so this resolves early when its message is deleted, to unblock the thread. */
    function uploadAttachment(clientId: string, attachment: AttachmentMetadata): Promise<unknown> {
        const file = queuedFiles.getFile(accountId, attachment);
        const reportProgress = (fraction: number) => isSending(clientId) && queue.setUploadProgress(clientId, fraction);
        return new Promise((resolve, reject) => {
            const unsubscribe = queue.store.subscribe(() => !isSending(clientId) && resolve(undefined));
            void mediaStore.upload(file, reportProgress).then(resolve, reject).finally(unsubscribe);
        });
    }

    async function sendMessage(message: OutboxMessage): Promise<void> {
        const clientId = message.client_id;
        queue.updateMessage(clientId, {state: 'sending'});
        if (message.attachment) {
            await uploadAttachment(clientId, message.attachment);
        }
        if (!isRunning) {
            throw new DomainError('session_expired', `outbox stopped during the upload of message (${clientId})`);
        }
        if (isSending(clientId)) {
            unattemptedClientIds.delete(clientId);
            const sequence = await requestSend(callFunction, message);
            // A message that was deleted meanwhile stays `cancelling`, and the cancellation reports the outcome.
            if (isSending(clientId)) {
                await queue.markSent(message, sequence).catch(onError);
            }
        }
    }

    async function cancelMessage(message: OutboxMessage): Promise<void> {
        const outcome = await requestCancellation(callFunction, message);
        await queue.removeMessage(message).catch(onError);
        if (outcome === 'already_sent') {
            onError(new DomainError('message_already_sent', `message (${message.client_id}) was already accepted`));
        }
    }

    /** Resolves to the delay before the thread's next attempt. */
    async function handleFailure(message: OutboxMessage, error: unknown): Promise<number> {
        const clientId = message.client_id;
        const code = getErrorCode(error);
        const failureCount = (failureCountsByClientId.get(clientId) ?? 0) + 1;
        if (TRANSIENT_CODES.includes(code) || (code === 'unknown' && failureCount < MAX_UNKNOWN_FAILURE_COUNT)) {
            failureCountsByClientId.set(clientId, failureCount);
            if (isSending(clientId)) {
                queue.updateMessage(clientId, {state: 'queued'});
            }
            return getRetryDelayMs(failureCount);
        }
        failureCountsByClientId.delete(clientId);
        if (message.state === 'cancelling') {
            await queue.removeMessage(message).catch(onError);
        } else if (isSending(clientId)) {
            const params = error instanceof DomainError ? error.params : {};
            await queue.saveState(message, {state: 'failed', failure: {code, params}}).catch(onError);
        }
        return 0;
    }

    async function processMessage(message: OutboxMessage, threadKey: string): Promise<void> {
        busyThreadKeys.add(threadKey);
        let delayMs = 0;
        try {
            await (message.state === 'cancelling' ? cancelMessage(message) : sendMessage(message));
            failureCountsByClientId.delete(message.client_id);
        } catch (error) {
            delayMs = await handleFailure(message, error);
        }
        busyThreadKeys.delete(threadKey);
        if (delayMs > 0 && isRunning) {
            const resumeThread = () => {
                retryTimersByThreadKey.delete(threadKey);
                processQueue();
            };
            retryTimersByThreadKey.set(threadKey, setTimeout(resumeThread, delayMs));
        }
        processQueue();
    }

    function processQueue(): void {
        if (!isRunning || !network.isOnline()) {
            return;
        }
        for (const message of queue.getMessages()) {
            const threadKey = getThreadKey(message.thread);
            const isPending = message.state === 'queued' || message.state === 'cancelling';
            if (isPending && !busyThreadKeys.has(threadKey) && !retryTimersByThreadKey.has(threadKey)) {
                void processMessage(message, threadKey);
            }
        }
    }

    /** Also ends every back-off. */
    function setRunning(shouldRun: boolean): void {
        isRunning = shouldRun;
        retryTimersByThreadKey.forEach((timer) => clearTimeout(timer));
        retryTimersByThreadKey.clear();
        processQueue();
    }

    return {unattemptedClientIds, processQueue, setRunning};
}
