import type {Environment} from '../admin_services';
import type {WorkspaceDefinition} from '../definition/definition_schema';
import {getNaturalKey} from '../definition/natural_key';
import type {StoredWorkspace} from './stored_workspace';

export type PlanContext = {
    definition: WorkspaceDefinition;
    environment: Environment;
    stored: StoredWorkspace;
    reactivatedEmails: string[];
};

/** Document ids by the name, title or email that the file gives. */
export type IdsByName = Record<string, string>;

/** Surrounding whitespace, such as the newline of a secret read from a file, is not part of the value. */
export function getSecret({environment}: Pick<PlanContext, 'environment'>, variableName: string): string {
    return environment[variableName]?.trim() ?? '';
}

export function resolveId(ids: IdsByName, naturalKey: string): string {
    const id = Object.entries(ids).find(([name]) => getNaturalKey(name) === naturalKey)?.[1];
    if (id === undefined) {
        throw new Error(`naturalKey (${naturalKey}) passed validation but matches no entry`);
    }
    return id;
}
