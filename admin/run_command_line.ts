import {randomUUID} from 'node:crypto';
import {resolve} from 'node:path';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {AdminError} from './admin_error';
import type {AdminServices, Environment} from './admin_services';
import {applyWorkspace, type AppliedWorkspace} from './apply_workspace';
import {createPasswordLink} from './create_password_link';
import {deactivateAgent} from './deactivate_agent';
import {parseCommandLine, USAGE, UsageError, type ProjectCommand} from './parse_command_line';
import {readDefinitionFile} from './read_definition_file';

type CommandResult = {exitCode: 0 | 1 | 2; output: string};

function formatSection(heading: string, lines: string[]): string[] {
    return lines.length > 0 ? [heading, ...lines.map((line) => `  ${line}`)] : [];
}

function formatReport({workspaceId, changes, warnings, passwordLinks}: AppliedWorkspace, isDryRun: boolean): string {
    const linkLines = Object.entries(passwordLinks).map(([email, link]) => `${email} ${link}`);
    return [
        ...(changes.length > 0 ? formatSection(isDryRun ? 'Planned changes:' : 'Changes:', changes) : ['No changes.']),
        ...formatSection('Warnings:', warnings),
        ...formatSection('Password links (send each to its owner):', linkLines),
        isDryRun ? 'Dry run: nothing was written.' : `Workspace id: ${workspaceId}`,
    ].join('\n');
}

async function runCommand(services: AdminServices, command: ProjectCommand, environment: Environment): Promise<string> {
    switch (command.name) {
        case 'apply-workspace': {
            // npm runs scripts in the repository root; INIT_CWD is the directory where the admin typed the path.
            const parsedDefinition = readDefinitionFile(resolve(environment.INIT_CWD ?? '', command.filePath));
            const result = await applyWorkspace(services, parsedDefinition, environment, command);
            return formatReport(result, command.isDryRun);
        }
        case 'deactivate-agent': {
            const {agent, isActiveElsewhere} = await deactivateAgent(services, command.selector);
            const signInState = isActiveElsewhere ? 'stays enabled for another workspace' : 'is disabled';
            return `Deactivated ${agent.email} and unassigned their conversations. Their sign-in ${signInState}.`;
        }
        case 'create-password-link':
            return createPasswordLink(services, command.selector);
    }
}

async function runInProject(command: ProjectCommand, environment: Environment): Promise<string> {
    const app = initializeApp({projectId: command.projectId}, randomUUID());
    const services = {firestore: getFirestore(app), auth: getAuth(app)};
    try {
        return await runCommand(services, command, environment);
    } finally {
        await services.firestore.terminate();
        await deleteApp(app);
    }
}

export async function runCommandLine(args: string[], environment: Environment): Promise<CommandResult> {
    try {
        const command = parseCommandLine(args, environment);
        return {exitCode: 0, output: command.name === 'help' ? USAGE : await runInProject(command, environment)};
    } catch (error) {
        if (error instanceof UsageError) {
            return {exitCode: 2, output: `${error.message}\n\n${USAGE}`};
        }
        if (error instanceof AdminError) {
            return {exitCode: 1, output: error.message};
        }
        throw error;
    }
}
