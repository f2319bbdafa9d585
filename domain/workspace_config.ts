import {object, string, type InferType} from 'yup';

export const WORKSPACE_CONFIG_PATH = '/.well-known/jawab.json';

/** The public document that a workspace address serves at `WORKSPACE_CONFIG_PATH`. */
export const workspaceConfigSchema = object({
    workspace_id: string().required(),
    name: string().required(),
    functions_region: string().required(),
    firebase: object({
        apiKey: string().required(),
        projectId: string().required(),
    }).required(),
});

export type WorkspaceConfig = InferType<typeof workspaceConfigSchema>;
