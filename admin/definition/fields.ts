import {array, boolean, object, string, ValidationError, type ISchema, type ObjectShape, type TestContext} from 'yup';

import {MAX_WORKSPACE_LIST_SIZE} from '@domain/limits';
import {normalizeTypedText} from '@domain/typed_text';

import {getNaturalKey} from './natural_key';

const MAX_NAME_CHARACTERS = 100;

// The failsafe schema reads these as text.
const NULL_PATTERN = /^(|~|null|Null|NULL)$/;
const BOOLEAN_VALUES: Record<string, boolean> = {true: true, yes: true, on: true, false: false, no: false, off: false};

export function isMapping(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function convertNullToUndefined(value: unknown, source: unknown): unknown {
    return source === null || (typeof source === 'string' && NULL_PATTERN.test(source.trim())) ? undefined : value;
}

export function defineText(normalize = (text: string) => text.trim()) {
    return string()
        .typeError('must be text; put quotes around a value that starts with { or [')
        .transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value))
        .transform(convertNullToUndefined);
}

export function defineName() {
    return defineText((text) => text.trim().replace(/\s+/g, ' ')).max(
        MAX_NAME_CHARACTERS,
        'must have at most ${max} characters',
    );
}

export function defineIdentifier(pattern: RegExp, description: string, normalize = normalizeTypedText) {
    return defineText(normalize).matches(pattern, `must be ${description}, not "\${originalValue}"`);
}

export function defineChoice<Choice extends string>(choices: readonly Choice[]) {
    return defineText(getNaturalKey).oneOf(choices, `must be one of ${choices.join(', ')}, not "\${originalValue}"`);
}

export function defineFlag() {
    return boolean()
        .typeError('must be true or false, not "${originalValue}"')
        .transform((value: unknown) =>
            typeof value === 'string' ? (BOOLEAN_VALUES[getNaturalKey(value)] ?? value) : value,
        )
        .transform(convertNullToUndefined)
        .default(false);
}

export function defineUrl(protocol: 'https:' | 'wss:') {
    return defineText(normalizeTypedText).test(
        'url',
        `must be a URL that starts with ${protocol}//`,
        (url) => url === undefined || (URL.canParse(url) && new URL(url).protocol === protocol),
    );
}

/** The message omits the value, which may be a secret pasted by mistake. */
export function defineVariableName() {
    return defineText(normalizeTypedText).matches(
        /^[A-Z_][A-Z\d_]*$/,
        'must be the name of an environment variable (capitals, digits and _), not the secret itself',
    );
}

/** Returns a top-level section as the file has it, so that references are checked even if it has faults of its own. */
export function getSourceSection(context: TestContext, section: string): unknown {
    const root: unknown = context.from?.at(-1)?.value;
    return isMapping(root) ? root[section] : undefined;
}

export function findSourceEntry(context: TestContext, section: string, field: string, key: string) {
    const entries = getSourceSection(context, section);
    return (Array.isArray(entries) ? entries.filter(isMapping) : []).find((entry) => {
        const value = entry[field];
        return typeof value === 'string' && getNaturalKey(value) === key;
    });
}

/** The natural key of an entry of `section`. */
export function defineReference(section: string, field: string) {
    return defineText(getNaturalKey).test(
        'reference',
        `"\${originalValue}" is not the ${field} of any entry in ${section}`,
        (key, context) => key === undefined || findSourceEntry(context, section, field, key) !== undefined,
    );
}

function combineErrors(errors: ValidationError[]): true | ValidationError {
    return errors.length === 0 || new ValidationError(errors);
}

export function defineMapping<Shape extends ObjectShape>(shape: Shape) {
    const knownKeys = Object.keys(shape);
    return object(shape)
        .typeError(`must be a mapping with the fields ${knownKeys.join(', ')}`)
        .transform(convertNullToUndefined)
        .default(undefined)
        .test('known-keys', (mapping: unknown, context) =>
            combineErrors(
                Object.keys(isMapping(mapping) ? mapping : {})
                    .filter((key) => !knownKeys.includes(key))
                    .map((key) =>
                        context.createError({
                            path: context.path ? `${context.path}.${key}` : key,
                            message: `is not a known field; expected one of ${knownKeys.join(', ')}`,
                        }),
                    ),
            ),
        );
}

/** No two entries may have the same value in any of `fields`, unless they differ in a field of `scope`. */
type UniqueConstraint = {fields: string[]; scope?: string[]};

function findDuplicates(entries: unknown[], {fields, scope = []}: UniqueConstraint, context: TestContext) {
    const firstPaths = new Map<string, string>();
    const errors: ValidationError[] = [];
    entries.forEach((entry, index) => {
        for (const field of fields) {
            if (!isMapping(entry) || typeof entry[field] !== 'string') {
                continue;
            }
            const value = entry[field];
            const key = JSON.stringify([getNaturalKey(value), ...scope.map((scopeField) => entry[scopeField])]);
            const firstPath = firstPaths.get(key);
            if (firstPath) {
                const message = () => `"${value}" is already used by ${firstPath}`;
                errors.push(context.createError({path: `${context.path}[${index}].${field}`, message}));
            } else {
                firstPaths.set(key, `entry ${index + 1} of ${context.path}`);
            }
        }
    });
    return errors;
}

export function defineList<Entry>(entrySchema: ISchema<Entry>, ...constraints: UniqueConstraint[]) {
    return array(entrySchema)
        .typeError('must be a list, with "- " before each entry')
        .transform(convertNullToUndefined)
        .default([])
        .max(MAX_WORKSPACE_LIST_SIZE, 'must list at most ${max} entries')
        .test('unique', (entries, context) =>
            combineErrors(constraints.flatMap((constraint) => findDuplicates(entries, constraint, context))),
        );
}
