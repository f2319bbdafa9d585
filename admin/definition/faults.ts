import {isMap, isNode, isScalar, isSeq, type Document, type LineCounter} from 'yaml';

import {AdminError} from '../admin_error';

/** `path` addresses a value of the file, as in `staff[2].email`. */
export type Fault = {path: string; message: string};

export type DefinitionSource = {document: Document; lineCounter: LineCounter};

const ENTRY_NAME_FIELDS = ['email', 'shortcode', 'title', 'name'];

function splitPath(path: string): string[] {
    return path.split(/[.[\]]+/).filter(Boolean);
}

/** Returns the offset of the deepest part of the path that exists, which for a missing field is its entry. */
function findOffset(node: unknown, [segment, ...remainingSegments]: string[]): number | undefined {
    if (segment === undefined) {
        return undefined;
    }
    if (isSeq(node)) {
        const item = node.items[Number(segment)];
        return findOffset(item, remainingSegments) ?? (isNode(item) ? item.range?.[0] : undefined);
    }
    const pair = isMap(node) ? node.items.find(({key}) => isScalar(key) && key.value === segment) : undefined;
    return findOffset(pair?.value, remainingSegments) ?? (isNode(pair?.key) ? pair.key.range?.[0] : undefined);
}

function describePath(document: Document, segments: string[]): string {
    const parts = segments.map((segment, index) => {
        if (!isSeq(document.getIn(segments.slice(0, index)))) {
            return index === 0 ? segment : `, ${segment}`;
        }
        const entry = document.getIn(segments.slice(0, index + 1));
        const name = ENTRY_NAME_FIELDS.map((field) => isMap(entry) && entry.get(field)).find(
            (value) => typeof value === 'string' && value !== '',
        );
        return ` entry ${Number(segment) + 1}${typeof name === 'string' ? ` (${name})` : ''}`;
    });
    return parts.join('') || 'the file';
}

export function createFaultError(faults: {line: number; description: string}[]): AdminError {
    const lines = faults
        .toSorted((first, second) => first.line - second.line)
        .map(({line, description}) => `  line ${line}: ${description}`);
    const summary = `${faults.length} ${faults.length === 1 ? 'fault' : 'faults'} found; nothing was written:`;
    return new AdminError([summary, ...lines].join('\n'));
}

/** Lists the first fault of each path, since a later one only follows from it. */
export function locateFaults({document, lineCounter}: DefinitionSource, faults: Fault[]): AdminError {
    const firstFaults = faults.filter((fault) => faults.find(({path}) => path === fault.path) === fault);
    return createFaultError(
        firstFaults.map(({path, message}) => {
            const segments = splitPath(path);
            return {
                line: lineCounter.linePos(findOffset(document.contents, segments) ?? 0).line,
                description: `${describePath(document, segments)}: ${message}`,
            };
        }),
    );
}
