import {isMap, isScalar, isSeq, LineCounter, parseDocument, Scalar, visit, type Document} from 'yaml';
import {ValidationError} from 'yup';

import {definitionSchema, type WorkspaceDefinition} from './definition/definition_schema';
import {createFaultError, locateFaults, type DefinitionSource, type Fault} from './definition/faults';

/** `source` gives a line number to the faults that are found later, against the environment and the project. */
export type ParsedDefinition = {definition: WorkspaceDefinition; source: DefinitionSource};

function findSyntaxErrors(document: Document): {offset: number; message: string}[] {
    const errors = document.errors.map(({pos, code, message}) => ({
        offset: pos[0],
        message: code === 'MULTIPLE_DOCS' ? 'a file holds one workspace; remove the second document' : message,
    }));
    visit(document, {
        Alias(_, alias) {
            if (!alias.resolve(document)) {
                errors.push({offset: alias.range?.[0] ?? 0, message: 'a value that starts with * needs quotes'});
            }
        },
    });
    return errors;
}

function parseSource(text: string): DefinitionSource {
    const lineCounter = new LineCounter();
    // The failsafe schema reads every scalar as text, so +9665…, 0201 and 18-digit ids are not turned into numbers.
    const document = parseDocument(text, {
        schema: 'failsafe',
        merge: true,
        lineCounter,
        prettyErrors: false,
        logLevel: 'error',
    });
    const syntaxErrors = findSyntaxErrors(document);
    if (syntaxErrors.length > 0) {
        throw createFaultError(
            syntaxErrors.map(({offset, message}) => ({
                line: lineCounter.linePos(offset).line,
                description: `invalid YAML: ${message}`,
            })),
        );
    }
    return {document, lineCounter};
}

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
export function parseWorkspaceDefinition(text: string): ParsedDefinition {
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
