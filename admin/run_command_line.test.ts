import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {stringify} from 'yaml';

import {PROJECT_ID_WITHOUT_TRIGGERS} from '@test/factories/admin_app';
import {buildWorkspaceFile, provisionWorkspace, SECRETS} from '@test/factories/provisioning';
import {getDocument} from '@test/factories/workspace';

import {parseCommandLine} from './parse_command_line';
import {runCommandLine} from './run_command_line';

const inputDirectory = mkdtempSync(join(tmpdir(), 'jawab-admin-'));
const environment = {...SECRETS, GCLOUD_PROJECT: PROJECT_ID_WITHOUT_TRIGGERS, INIT_CWD: inputDirectory};

afterAll(() => rmSync(inputDirectory, {recursive: true}));

function applyContent(content, ...options) {
    writeFileSync(join(inputDirectory, 'workspace.yaml'), content);
    return runCommandLine(['apply-workspace', 'workspace.yaml', ...options], environment);
}

it('prints a password link for new staff', async () => {
    const file = buildWorkspaceFile();

    expect(await applyContent(stringify(file))).toEqual({
        exitCode: 0,
        output: expect.stringContaining(`${file.staff[0].email} http`),
    });
});

it('says that a dry run wrote nothing', async () => {
    const {output} = await applyContent(stringify(buildWorkspaceFile()), '--dry-run');

    expect(output).toMatch(/^Planned changes:.*Dry run: nothing was written\.$/s);
});

it.each([
    ['has a fault', 'workspace: {}', 'line 1: workspace, name: is required'],
    ['is UTF-16', Buffer.from('\ufeffworkspace: {}', 'utf16le'), 'is not UTF-8'],
    ['is over the size limit', '#'.repeat(1024 * 1024 + 1), 'the limit is 1048576'],
])('exits with 1 when the file %s', async (_, content, expectedOutput) => {
    expect(await applyContent(content)).toEqual({exitCode: 1, output: expect.stringContaining(expectedOutput)});
});

it('deactivates an agent whose email and address are typed loosely', async () => {
    const workspace = await provisionWorkspace();
    const {id, email, address} = workspace.agent;

    await runCommandLine(['deactivate-agent', email.toUpperCase(), '--workspace', `https://${address}/`], environment);

    expect(await getDocument(workspace, 'agents', id)).toMatchObject({is_active: false});
});

it('prints a new password link on request', async () => {
    const {agent} = await provisionWorkspace();

    const {output} = await runCommandLine(
        ['create-password-link', agent.email, '--workspace', agent.address],
        environment,
    );

    expect(output).toContain('mode=resetPassword');
});

it.each([
    ['apply-workspace absent.yaml', 1, 'no file exists at'],
    ['deactivate-agent a@b.example --workspace absent.example', 1, 'no workspace has the address (absent.example)'],
    ['delete-workspace', 2, 'unknown command (delete-workspace)'],
    ['apply-workspace', 2, 'apply-workspace takes one file'],
    ['apply-workspace a.yaml --dryrun', 2, "Unknown option '--dryrun'"],
    ['deactivate-agent a@b.example', 2, 'requires --workspace'],
    ['deactivate-agent a@b.example --workspace b.example --dry-run', 2, 'has no option --dry-run'],
    ['--help', 0, 'Usage:'],
])('answers "%s" with exit code %i', async (commandLine, exitCode, expectedOutput) => {
    expect(await runCommandLine(commandLine.split(' '), environment)).toEqual({
        exitCode,
        output: expect.stringContaining(expectedOutput),
    });
});

it.each([
    [{}, 'no Firebase project is named'],
    [{GCLOUD_PROJECT: 'demo-jawab', FIRESTORE_EMULATOR_HOST: '127.0.0.1:8180'}, 'set both'],
])('refuses the environment %j while parsing the arguments', (variables, expectedMessage) => {
    expect(() => parseCommandLine(['apply-workspace', 'workspace.yaml'], variables)).toThrow(expectedMessage);
});
