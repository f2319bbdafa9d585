import {DomainError} from '@domain/errors';

/** For an operation that stays pending while its server cannot be reached. It does not cancel `operation`. */
export function rejectOnTimeout<Value>(operation: Promise<Value>, timeoutMs: number): Promise<Value> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new DomainError('network_unavailable', `no response within timeoutMs (${timeoutMs})`)),
            timeoutMs,
        );
        operation.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
