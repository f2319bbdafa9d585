import {object, string, ValidationError, type Schema} from 'yup';

import type {Agent} from '@domain/agent';
import type {CallableName, CallableRequest, CallableResponse} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {hasCustomerAccess} from '@domain/permissions';

import {getCollection} from './collections';
import type {ServerServices, WorkspaceContext} from './services';
import {parseWellFormedJson} from './well_formed_json';

export type CallerContext = WorkspaceContext & {caller: Agent};

export type Callable<Name extends CallableName> = {
    /** `staff` is any active agent; `customer_access` excludes restricted staff. */
    audience: 'staff' | 'customer_access';
    requestSchema: Schema<CallableRequest<Name>>;
    handleRequest: (context: CallerContext, request: CallableRequest<Name>) => Promise<CallableResponse<Name>>;
};

/** Excludes slashes and Firestore's reserved ids, so that an id cannot address another document. */
export const documentIdSchema = string()
    .required()
    .matches(/^[A-Za-z\d][\w-]{0,127}$/);

const envelopeSchema = object({workspace_id: documentIdSchema}).required();

export function validateRequest<Request>(schema: Schema<Request>, data: unknown): Request {
    try {
        return schema.validateSync(data, {strict: true});
    } catch (error) {
        if (error instanceof ValidationError) {
            // error.message can quote the value, which may be message text.
            throw new DomainError('invalid_request', `request field (${error.path}) fails the ${error.type} check`);
        }
        throw error;
    }
}

export function assertCustomerAccess(caller: Agent): void {
    if (!hasCustomerAccess(caller)) {
        throw new DomainError('permission_denied', `role (${caller.role}) has no customer access`);
    }
}

/** Validates the request, authorizes the caller against their agent document, and runs the handler. */
export async function invokeCallable<Name extends CallableName>(
    services: ServerServices,
    callable: Callable<Name>,
    callerId: string | undefined,
    data: unknown,
): Promise<CallableResponse<Name>> {
    if (callerId === undefined) {
        throw new DomainError('session_expired', 'request has no valid ID token');
    }
    const {workspace_id: workspaceId, ...requestFields} = validateRequest(envelopeSchema, data);
    const request = validateRequest(callable.requestSchema, parseWellFormedJson(JSON.stringify(requestFields)));
    const context = {...services, workspaceId};

    const caller = (await getCollection(context, 'agents').doc(callerId).get()).data();
    if (!caller?.is_active) {
        throw new DomainError('account_disabled', `uid (${callerId}) is not active in workspace (${workspaceId})`);
    }
    if (callable.audience === 'customer_access') {
        assertCustomerAccess(caller);
    }
    return callable.handleRequest({...context, caller}, request);
}
