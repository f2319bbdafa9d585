import {parseArgs, types} from 'node:util';

import type {Environment} from './admin_services';
import type {AgentSelector} from './lookups';

export const USAGE = `Usage: npm run admin -- <command> [--project <id>]

Commands:
  apply-workspace <file> [--dry-run] [--reactivate <email>]...
      Create or update the workspace that the YAML file describes.
  deactivate-agent <email> --workspace <address>
      End access and pushes at once, and unassign the agent's conversations.
  create-password-link <email> --workspace <address>
      Print a new link for setting a password.

--project names the Firebase project. Without it, GCLOUD_PROJECT must be set.
Exit codes: 0 done, 1 refused or failed, 2 wrong usage. See docs/provisioning.md.`;

const OPTIONS = {
    project: {type: 'string'},
    workspace: {type: 'string'},
    'dry-run': {type: 'boolean'},
    reactivate: {type: 'string', multiple: true},
    help: {type: 'boolean', short: 'h'},
} as const;

export type ProjectCommand = {projectId: string} & (
    | {name: 'apply-workspace'; filePath: string; isDryRun: boolean; reactivatedEmails: string[]}
    | {name: 'deactivate-agent' | 'create-password-link'; selector: AgentSelector}
);

export class UsageError extends Error {}

function parseOptions(args: string[]) {
    try {
        return parseArgs({args, options: OPTIONS, allowPositionals: true});
    } catch (error) {
        throw types.isNativeError(error) ? new UsageError(error.message) : error;
    }
}

/** An ignored option is unsafe: `deactivate-agent --dry-run` would deactivate. */
function assertOptionsApply(commandName: string, values: object, optionNames: string[]): void {
    const extraName = Object.keys(values).find((name) => name !== 'project' && !optionNames.includes(name));
    if (extraName) {
        throw new UsageError(`${commandName} has no option --${extraName}`);
    }
}

function getProjectId(option: string | undefined, environment: Environment): string {
    const projectId = (option ?? environment.GCLOUD_PROJECT)?.trim();
    if (!projectId) {
        throw new UsageError('no Firebase project is named: pass --project or set GCLOUD_PROJECT');
    }
    if (Boolean(environment.FIRESTORE_EMULATOR_HOST) !== Boolean(environment.FIREBASE_AUTH_EMULATOR_HOST)) {
        throw new UsageError('set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither');
    }
    return projectId;
}

function getOperand(commandName: string, operands: string[], description: string): string {
    const [operand] = operands;
    if (!operand || operands.length > 1) {
        throw new UsageError(`${commandName} takes one ${description}, not ${operands.length}`);
    }
    return operand;
}

export function parseCommandLine(args: string[], environment: Environment): ProjectCommand | {name: 'help'} {
    const {values, positionals} = parseOptions(args);
    const [name, ...operands] = positionals;
    if (values.help) {
        return {name: 'help'};
    }
    switch (name) {
        case 'apply-workspace':
            assertOptionsApply(name, values, ['dry-run', 'reactivate']);
            return {
                name,
                filePath: getOperand(name, operands, 'file'),
                isDryRun: values['dry-run'] ?? false,
                reactivatedEmails: values.reactivate ?? [],
                projectId: getProjectId(values.project, environment),
            };
        case 'deactivate-agent':
        case 'create-password-link':
            assertOptionsApply(name, values, ['workspace']);
            if (!values.workspace) {
                throw new UsageError(`${name} requires --workspace <address>`);
            }
            return {
                name,
                selector: {address: values.workspace, email: getOperand(name, operands, 'email')},
                projectId: getProjectId(values.project, environment),
            };
        default:
            throw new UsageError(name ? `unknown command (${name})` : 'no command is given');
    }
}
