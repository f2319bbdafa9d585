import {DomainError} from '@domain/errors';

/**
 * For an operation that stays pending while its server cannot be reached. Aborting `signal` rejects at once.
 * Neither that nor the timeout cancels `operation`.
 */
export function rejectOnTimeout<Value>(operation: Promise<Value>, timeoutMs: number, signal?: AbortSignal) {
    return new Promise<Value>((resolve, reject) => {
        function rejectAndStop(): void {
            stopWaiting();
            reject(new DomainError('network_unavailable', `no response before timeoutMs (${timeoutMs}) or an abort`));
        }
        function stopWaiting(): void {
            clearTimeout(timer);
            signal?.removeEventListener('abort', rejectAndStop);
        }
        const timer = setTimeout(rejectAndStop, timeoutMs);
        signal?.addEventListener('abort', rejectAndStop);
        operation.then(resolve, reject).finally(stopWaiting);
        if (signal?.aborted) {
            rejectAndStop();
        }
    });
}
