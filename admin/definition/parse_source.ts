import {LineCounter, parseDocument, visit, type Document} from 'yaml';

import {createFaultError, type DefinitionSource} from './faults';

type SyntaxFault = {offset: number; message: string};

// The parser reports these as unrelated errors, often on another line.
const SYNTAX_ERROR_CAUSES = [
    {pattern: /^ *\t[ \t]*[^\s#]/gm, message: 'indent with spaces, not tabs'},
    {pattern: /^[ -]*(\w+:)?\u00a0/gm, message: 'replace the no-break space (U+00A0) with a space'},
    {pattern: /^[ -]*\w+: +\{\{/gm, message: 'a value that starts with {{ needs quotes'},
];

function findSyntaxErrorCauses(text: string): SyntaxFault[] {
    return SYNTAX_ERROR_CAUSES.flatMap(({pattern, message}) =>
        Array.from(text.matchAll(pattern), ({index}) => ({offset: index, message})),
    );
}

function findSyntaxErrors(document: Document): SyntaxFault[] {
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

export function parseSource(text: string): DefinitionSource {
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
        const causes = findSyntaxErrorCauses(text);
        throw createFaultError(
            (causes.length > 0 ? causes : syntaxErrors).map(({offset, message}) => ({
                line: lineCounter.linePos(offset).line,
                description: `invalid YAML: ${message}`,
            })),
        );
    }
    return {document, lineCounter};
}
