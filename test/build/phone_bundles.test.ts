import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {ROOT_DIRECTORY} from '@dev/backend/paths';

import {runExpo} from './expo_command';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let outputDirectory;

async function readBundle(platform) {
    const {fileMetadata} = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    return {bytecode: await readFile(bundlePath), sources};
}

beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'jawab-export-'));
    await runExpo(['export', '--source-maps', '--output-dir', outputDirectory], ROOT_DIRECTORY);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, {recursive: true}));

describe.each(['ios', 'android'])('the %s export', (platform) => {
    it('is Hermes bytecode', async () => {
        const {bytecode} = await readBundle(platform);

        expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
    });

    it("takes the project's code from app/ and domain/ only", async () => {
        const {sources} = await readBundle(platform);

        const projectSources = sources.filter((source) => /\.tsx?$/.test(source) && !source.includes('node_modules'));
        const topLevelNames = new Set(projectSources.map((source) => source.replace(/^\//, '').split('/')[0]));
        expect([...topLevelNames].sort()).toEqual(['app', 'domain', 'index.ts']);
    });

    it('holds no Firebase product but Authentication, Firestore and Functions', async () => {
        const {sources} = await readBundle(platform);

        const productNames = new Set(
            sources.flatMap((source) => /node_modules\/firebase\/([\w-]+)/.exec(source)?.[1] ?? []),
        );
        expect([...productNames].sort()).toEqual(['app', 'auth', 'firestore', 'functions']);
    });

    // With both its CommonJS and its ES module build, Authentication registers with a copy that the app does not use.
    it('holds one copy of @firebase/app', async () => {
        const {sources} = await readBundle(platform);

        expect(sources.filter((source) => source.includes('/@firebase/app/'))).toHaveLength(1);
    });

    it.each(['demo-jawab', 'jawab-dev', 'darhome'])('does not contain the development value %s', async (text) => {
        const {bytecode} = await readBundle(platform);

        expect(bytecode.includes(text)).toBe(false);
    });
});
