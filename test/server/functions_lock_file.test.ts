import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {ROOT_DIRECTORY} from '@dev/backend/paths';

const copyDirectory = mkdtempSync(path.join(tmpdir(), 'jawab-lock-'));

afterAll(() => rmSync(copyDirectory, {recursive: true}));

function readLockedVersions(directory) {
    const {packages} = JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
    return Object.entries(packages).flatMap(([location, {version}]) => (location ? `${location}@${version}` : []));
}

it("locks the deployed dependencies, and no others, to the repository's versions", () => {
    for (const file of ['package.json', 'package-lock.json', 'functions/package.json']) {
        cpSync(path.join(ROOT_DIRECTORY, file), path.join(copyDirectory, file));
    }
    const functionsDirectory = path.join(copyDirectory, 'functions');

    execFileSync('npm', ['--prefix', functionsDirectory, 'run', 'lock'], {cwd: copyDirectory, stdio: 'pipe'});

    const lockedVersions = readLockedVersions(functionsDirectory);
    expect(lockedVersions).toContainEqual(expect.stringContaining('/firebase-admin@'));
    expect(lockedVersions).not.toContainEqual(expect.stringContaining('/expo@'));
    expect(readLockedVersions(ROOT_DIRECTORY)).toEqual(expect.arrayContaining(lockedVersions));
});
