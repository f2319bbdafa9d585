import {Directory, File, Paths} from 'expo-file-system';

/** Holds what sign-out must delete. It is created on demand, because the system may delete it at any time. */
export function createMediaCacheDirectory(...subdirectoryNames: string[]): Directory {
    const directory = new Directory(Paths.cache, 'media', ...subdirectoryNames);
    directory.create({intermediates: true, idempotent: true});
    return directory;
}

/** For a temporary file that a library has written elsewhere, where it would outlast a sign-out. */
export async function moveToMediaCache(uri: string): Promise<File> {
    const file = new File(uri);
    await file.move(createMediaCacheDirectory(), {overwrite: true});
    return file;
}
