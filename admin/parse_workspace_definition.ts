import {isMap, isScalar, isSeq, Scalar} from 'yaml';
import {ValidationError} from 'yup';

import {definitionSchema, type WorkspaceDefinition} from './definition/definition_schema';
import {locateFaults, type DefinitionSource, type Fault} from './definition/faults';
import {parseSource} from './definition/parse_source';

/** `source` gives a line number to the faults that are found later, against the environment and the project. */
export type ParsedDefinition = {definition: WorkspaceDefinition; source: DefinitionSource};

/** Finds `color: #d24b4e` and `body: Order #12`. A comment with a space after its # is taken as intended. */
function findTruncatedValues(text: string, node: unknown, path: string): Fault[] {
    if (isMap(node)) {
        return node.items.flatMap(({key, value}) =>
            findTruncatedValues(text, value, path ? `${path}.${String(key)}` : String(key)),
        );
    }
    if (isSeq(node)) {
        return node.items.flatMap((item, index) => findTruncatedValues(text, item, `${path}[${index}]`));
    }
    if (!isScalar(node) || node.type !== Scalar.PLAIN || !node.range) {
        return [];
    }
    const comment = /^[ \t]*(#[^\s#]+)/.exec(text.slice(node.range[1]))?.[1];
    return comment ? [{path, message: `YAML reads ${comment} as a comment; put quotes around the whole value`}] : [];
}

function convertToFault({path = '', type, message}: ValidationError): Fault {
    // yup's own wording of these checks repeats the path.
    const isDefaultMessage = ['optionality', 'required', 'nullable'].includes(type ?? '') && !message.startsWith('is ');
    return {path, message: isDefaultMessage ? 'is required' : message};
}

/** Throws an `AdminError` that lists every fault of the file. */
export function parseWorkspaceDefinition(fileText: string): ParsedDefinition {
    const text = fileText.replace(/\r\n?/g, '\n');
    const source = parseSource(text);
    const faults = findTruncatedValues(text, source.document.contents, '');
    try {
        const definition = definitionSchema.validateSync(source.document.toJS() ?? {}, {abortEarly: false});
        if (faults.length === 0) {
            return {definition, source};
        }
    } catch (error) {
        if (!(error instanceof ValidationError)) {
            throw error;
        }
        faults.push(...error.inner.map(convertToFault));
    }
    throw locateFaults(source, faults);
}
