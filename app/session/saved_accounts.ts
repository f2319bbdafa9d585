import {array, boolean, object, string} from 'yup';

import type {Agent} from '@domain/agent';
import type {Workspace} from '@domain/workspace';
import {workspaceConfigSchema, type WorkspaceConfig} from '@domain/workspace_config';
import {defineFormat} from '@storage/device_storage';
import {createServerDataSchema} from '@storage/server_data_schema';

/** The refresh token is not here: Firebase keeps it in secure storage under `app_name`. */
export type SavedAccount = {
    /** Stays the same across sign-ins, so drafts and queued messages outlive an expired session. */
    id: string;
    /** Name of the Firebase app. Each sign-in gets a new one, since it is needed before the uid is known. */
    app_name: string;
    address: string;
    config: WorkspaceConfig;
    /** The latest copies of these documents, so that the app starts without the network. */
    agent: Agent;
    workspace: Workspace;
    is_expired: boolean;
};

export type SavedAccounts = {accounts: SavedAccount[]; active_account_id: string | null};

export const SAVED_ACCOUNTS_FORMAT = defineFormat<SavedAccounts>(
    object({
        accounts: array(
            object({
                id: string().required(),
                app_name: string().required(),
                address: string().required(),
                config: workspaceConfigSchema,
                agent: createServerDataSchema<Agent>().required(),
                workspace: createServerDataSchema<Workspace>().required(),
                is_expired: boolean().required(),
            }),
        ).required(),
        active_account_id: string().nullable().defined(),
    }),
);

export function getAccountId(workspaceId: string, agentId: string): string {
    return `${workspaceId}_${agentId}`;
}
