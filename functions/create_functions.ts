import {HttpsError, onCall, type FunctionsErrorCode} from 'firebase-functions/https';

import type {CallableName} from '@domain/callables';
import {DomainError, type ErrorCode} from '@domain/errors';

import {invokeCallable, type Callable} from './callable';
import type {ServerServices} from './services';

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
    session_expired: 'unauthenticated',
    account_disabled: 'permission-denied',
    permission_denied: 'permission-denied',
    invalid_request: 'invalid-argument',
    not_found: 'not-found',
    server_busy: 'aborted',
};

function convertToHttpsError({code, message, params}: DomainError): HttpsError {
    return new HttpsError(HTTPS_ERROR_CODES[code] ?? 'failed-precondition', message, {code, params});
}

/** `getServices` is first called by a request, because settings cannot be read while functions are being deployed. */
export function createFunctions(getServices: () => ServerServices) {
    function exposeCallable<Name extends CallableName>(callable: Callable<Name>) {
        return onCall<unknown>(async ({auth, data}) => {
            try {
                return await invokeCallable(getServices(), callable, auth?.uid, data);
            } catch (error) {
                throw error instanceof DomainError ? convertToHttpsError(error) : error;
            }
        });
    }

    return {
        // Callables
        // Triggers and schedules
    };
}
