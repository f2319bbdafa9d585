import {FirebaseError} from 'firebase/app';
import {FunctionsError} from 'firebase/functions';
import {mixed, object, string} from 'yup';

import {DomainError, ERROR_CODES, type ErrorCode, type ErrorParams} from '@domain/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
    'auth/invalid-credential': 'wrong_credentials',
    'auth/invalid-email': 'wrong_credentials',
    'auth/user-not-found': 'wrong_credentials',
    'auth/wrong-password': 'wrong_credentials',
    'auth/user-disabled': 'account_disabled',
    'auth/too-many-requests': 'too_many_attempts',
    'auth/invalid-user-token': 'session_expired',
    'auth/user-token-expired': 'session_expired',
    'auth/network-request-failed': 'network_unavailable',
    'functions/deadline-exceeded': 'network_unavailable',
    'functions/unavailable': 'network_unavailable',
    'functions/resource-exhausted': 'server_busy',
    'functions/unauthenticated': 'session_expired',
    'permission-denied': 'permission_denied',
    unavailable: 'network_unavailable',
};

const callableDetailsSchema = object({
    code: string().oneOf(ERROR_CODES).required(),
    params: mixed<ErrorParams>(),
}).required();

/** Restores the server's `DomainError` from a callable's error, and gives a code to any other Firebase error. */
export function convertToDomainError(error: unknown): DomainError {
    if (error instanceof DomainError) {
        return error;
    }
    if (error instanceof FunctionsError && callableDetailsSchema.isValidSync(error.details, {strict: true})) {
        return new DomainError(error.details.code, error.message, error.details.params);
    }
    if (!(error instanceof FirebaseError)) {
        return new DomainError('unknown', String(error));
    }
    // The SDK reports a request that got no response like a server crash, but with HTTP status 0 in the message.
    if (error.code === 'functions/internal' && error.message.endsWith('[0]')) {
        return new DomainError('network_unavailable', 'callable request got no response');
    }
    return new DomainError(ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown', error.message);
}

export function throwDomainError(error: unknown): never {
    throw convertToDomainError(error);
}
