import type {AttachmentMetadata} from '@domain/attachment';

const EXTENSION_PATTERN = /\.[a-z\d]{1,8}$/i;
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|#%]/gu;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_CHARACTERS = 60;

/** Lists the types whose subtype is not their extension. */
const EXTENSIONS_BY_MIME: Record<string, string> = {
    'audio/mp4': 'm4a',
    'audio/mpeg': 'mp3',
    'image/jpeg': 'jpg',
    'text/plain': 'txt',
    'video/3gpp': '3gp',
    'video/quicktime': 'mov',
};

export function replaceExtension(fileName: string, mime: string): string {
    const extension = EXTENSIONS_BY_MIME[mime] ?? /^\w+\/(\w{1,4})$/.exec(mime)?.[1] ?? 'bin';
    return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}

/** Returns a single path segment with an extension, from which players and other apps infer the format. */
export function getSafeFileName({file_name: fileName, type, mime}: AttachmentMetadata): string {
    const name = fileName?.replace(RESERVED_CHARACTERS, '_').replace(/^\.+/, '') || type;
    const baseName = Array.from(name.replace(EXTENSION_PATTERN, '')).slice(0, MAX_BASE_NAME_CHARACTERS).join('');
    return `${baseName}${EXTENSION_PATTERN.exec(name)?.[0] ?? replaceExtension('', mime)}`;
}
