import {cp, mkdtemp, readFile, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {ROOT_DIRECTORY} from '@dev/backend/paths';

import {runExpo} from './expo_command';

const PREBUILD_TIMEOUT_MS = 5 * 60_000;

let projectDirectory;

const readProjectFile = (relativePath) => readFile(path.join(projectDirectory, relativePath), 'utf8');
const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

beforeAll(async () => {
    projectDirectory = await mkdtemp(path.join(tmpdir(), 'jawab-prebuild-'));
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
        await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {recursive: true});
    }
    await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, {recursive: true}));

it('asks Android for exactly the permissions in use', async () => {
    const permissions = findCaptures(await readManifest(), /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);

    expect(permissions).toEqual([
        'ACCESS_NETWORK_STATE',
        'BLUETOOTH',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MICROPHONE',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'RECORD_AUDIO',
        'VIBRATE',
        'WAKE_LOCK',
    ]);
});

it.each([
    'android:allowBackup="false"',
    'tools:replace="android:allowBackup"',
    'android:supportsRtl="true"',
    '"firebase_messaging_auto_init_enabled" android:value="false"',
    '"firebase_analytics_collection_enabled" android:value="false"',
])('declares %s in the Android manifest', async (declaration) => {
    expect(await readManifest()).toContain(declaration);
});

it('asks iOS for exactly the permissions in use', async () => {
    const keys = findCaptures(await readProjectFile('ios/Jawab/Info.plist'), /<key>NS(\w+)UsageDescription/g);

    // The development client adds LocalNetwork, and removes it again in a release build.
    expect(keys).toEqual(['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary']);
});

it.each(['en', 'ar'])('explains each iOS permission in %s', async (language) => {
    const strings = await readProjectFile(`ios/Jawab/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(findCaptures(strings, /NS(\w+)UsageDescription/g)).toEqual(['Camera', 'Microphone', 'PhotoLibrary']);
});

it('bundles the ringback tone for Android', async () => {
    expect(await readProjectFile('android/app/src/main/res/raw/incallmanager_ringback.mp3')).not.toBe('');
});

it('bundles the ringback tone for iOS', async () => {
    expect(await readProjectFile('ios/Jawab.xcodeproj/project.pbxproj')).toContain(
        'incallmanager_ringback.mp3 in Resources',
    );
});

it('refuses unencrypted connections on iOS', async () => {
    expect(await readProjectFile('ios/Jawab/Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});
