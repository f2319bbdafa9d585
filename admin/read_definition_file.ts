import {isUtf8} from 'node:buffer';
import {readFileSync, statSync} from 'node:fs';

import {BYTES_PER_MEGABYTE} from '@domain/limits';

import {AdminError} from './admin_error';
import {parseWorkspaceDefinition, type ParsedDefinition} from './parse_workspace_definition';

const MAX_FILE_BYTES = BYTES_PER_MEGABYTE;

export function readDefinitionFile(filePath: string): ParsedDefinition {
    const stats = statSync(filePath, {throwIfNoEntry: false});
    if (!stats?.isFile()) {
        throw new AdminError(`no file exists at (${filePath})`);
    }
    if (stats.size > MAX_FILE_BYTES) {
        throw new AdminError(`file (${filePath}) has ${stats.size} bytes; the limit is ${MAX_FILE_BYTES}`);
    }
    const bytes = readFileSync(filePath);
    if (!isUtf8(bytes)) {
        throw new AdminError(`file (${filePath}) is not UTF-8; save it with that encoding`);
    }
    return parseWorkspaceDefinition(new TextDecoder().decode(bytes));
}
