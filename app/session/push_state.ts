import {array, boolean, object, string, type InferType} from 'yup';

import {workspaceConfigSchema} from '@domain/workspace_config';
import type {StorageFormat} from '@storage/device_storage';

const pushStateSchema = object({
    device_id: string().required(),
    /** The token that the server holds for each sign-in; null when the server may have deleted it. */
    registrations: array(object({app_name: string().required(), token: string().nullable().defined()})).required(),
    /** The server still holds the current token for an account whose session has ended. */
    is_token_obsolete: boolean().required(),
    /** The workspaces that hold such a registration, until each has confirmed its deletion. */
    pending_deletions: array(object({app_name: string().required(), config: workspaceConfigSchema})).required(),
    has_requested_permission: boolean().required(),
});

export type PushState = InferType<typeof pushStateSchema>;

export type PendingDeletion = PushState['pending_deletions'][number];

export const PUSH_STATE_FORMAT: StorageFormat<PushState> = {
    version: 2,
    parse(data, storedVersion) {
        const currentData = storedVersion === 1 ? Object.assign({pending_deletions: []}, data) : data;
        return pushStateSchema.validateSync(currentData, {strict: true});
    },
};
