import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {dependencies, main} from '@functions/package.json';

const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '../../functions');
const PACKAGES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

let deploymentDirectory;

beforeAll(() => {
    execFileSync('npm', ['run', 'build'], {cwd: FUNCTIONS_DIRECTORY, stdio: 'pipe'});
    deploymentDirectory = mkdtempSync(path.join(tmpdir(), 'jawab-functions-'));
    for (const file of ['package.json', main]) {
        cpSync(path.join(FUNCTIONS_DIRECTORY, file), path.join(deploymentDirectory, file));
    }
    mkdirSync(path.join(deploymentDirectory, 'node_modules'));
    for (const name of Object.keys(dependencies)) {
        symlinkSync(path.join(PACKAGES_DIRECTORY, name), path.join(deploymentDirectory, 'node_modules', name));
    }
});

afterAll(() => rmSync(deploymentDirectory, {recursive: true}));

/** Loads the bundle with no settings, as the Firebase CLI does when it deploys. */
function loadEndpoints() {
    const script =
        'JSON.stringify(Object.entries(require("./")).map(([name, {__endpoint}]) => ({name, ...__endpoint})))';
    const env = {GCLOUD_PROJECT: 'demo-bundle', METADATA_SERVER_DETECTION: 'none'};
    return JSON.parse(execFileSync(process.execPath, ['--print', script], {cwd: deploymentDirectory, env}).toString());
}

it('loads from a clean directory with only its declared dependencies', () => {
    const names = loadEndpoints().map(({name}) => name);

    expect(names).toEqual(
        expect.arrayContaining([
            'sendMessage',
            'onMessageCreated',
            'metaWebhook',
            'webchatWebhook',
            'getWorkspaceConfig',
        ]),
    );
});

it('gives every function the configured region and the secrets', () => {
    for (const endpoint of loadEndpoints()) {
        expect(endpoint).toMatchObject({
            region: 'params.FUNCTIONS_REGION',
            secretEnvironmentVariables: [{key: 'MEDIA_STORE_SECRET_ACCESS_KEY'}, {key: 'PUSH_RELAY_TOKEN'}],
        });
    }
});

it('holds no code from dev/ or test/', () => {
    // esbuild starts each module with a comment that gives its path.
    const modulePaths = readFileSync(path.join(deploymentDirectory, main), 'utf8').match(/^\/\/ \.\.\/[a-z_]+\//gm);

    expect(new Set(modulePaths)).toEqual(new Set(['// ../domain/', '// ../node_modules/']));
});
