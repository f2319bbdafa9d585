import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {context, type BuildResult} from 'esbuild';

import {dependencies} from '@functions/package.json';

import {FUNCTIONS_BUNDLE_DIRECTORY, ROOT_DIRECTORY} from './paths';

/** Every write makes the Functions emulator restart its workers. */
function writeFileIfChanged(filePath: string, contents: Uint8Array): void {
    if (!existsSync(filePath) || !readFileSync(filePath).equals(contents)) {
        writeFileSync(filePath, contents);
    }
}

/** A failed build has no output files, so the previous bundle stays in use. */
function writeOutputFiles({outputFiles = []}: BuildResult): void {
    for (const file of outputFiles) {
        writeFileIfChanged(file.path, file.contents);
    }
}

/** Bundles the functions' dev entry, and again on every change. Resolves to the function that stops watching. */
export async function watchFunctionsBundle(): Promise<() => Promise<void>> {
    mkdirSync(FUNCTIONS_BUNDLE_DIRECTORY, {recursive: true});
    const manifest = JSON.stringify({main: 'index.js', dependencies});
    writeFileIfChanged(path.join(FUNCTIONS_BUNDLE_DIRECTORY, 'package.json'), Buffer.from(manifest));

    const bundler = await context({
        absWorkingDir: ROOT_DIRECTORY,
        entryPoints: ['dev/functions/index.ts'],
        outdir: FUNCTIONS_BUNDLE_DIRECTORY,
        bundle: true,
        platform: 'node',
        target: 'node20',
        external: Object.keys(dependencies),
        write: false,
        plugins: [{name: 'write-output-files', setup: (build) => build.onEnd(writeOutputFiles)}],
    });
    try {
        await bundler.rebuild();
        await bundler.watch();
    } catch (error) {
        await bundler.dispose();
        throw error;
    }
    return () => bundler.dispose();
}
