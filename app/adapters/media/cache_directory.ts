import {Directory, Paths} from 'expo-file-system';

/** Holds prepared photos and shared files. It is created on demand, because the system may delete it at any time. */
export function createMediaCacheDirectory(...subdirectoryNames: string[]): Directory {
    const directory = new Directory(Paths.cache, 'media', ...subdirectoryNames);
    directory.create({intermediates: true, idempotent: true});
    return directory;
}
