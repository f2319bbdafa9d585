import {string, type Schema} from 'yup';

import {PRIORITIES, STATUSES} from '@domain/conversation';
import {MAX_MACRO_ACTIONS} from '@domain/limits';
import type {MacroAction} from '@domain/macro';
import {measureText} from '@domain/message_limits';
import {SAVED_REPLY_VARIABLES} from '@domain/saved_reply_variables';
import {countTemplateVariables} from '@domain/template_variables';
import {normalizeTypedText} from '@domain/typed_text';

import {
    defineChoice,
    defineIdentifier,
    defineList,
    defineMapping,
    defineName,
    defineReference,
    defineText,
    findSourceEntry,
} from './fields';
import {getNaturalKey} from './natural_key';

export const MACRO_STATUSES = STATUSES.filter((status) => status !== 'snoozed');

const MACRO_ACTION_TYPES = ['set_status', 'set_priority', 'add_label', 'assign_team', 'send_reply'] as const;

// Wider than the patterns that fill variables, so that a mistyped one is refused instead of sent to a customer.
const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;

function findPlaceholders(body = ''): string[] {
    return Array.from(body.matchAll(PLACEHOLDER_PATTERN), ([, content = '']) => content);
}

function defineBody(destination: 'internal' | 'whatsapp') {
    return defineText()
        .required()
        .test('length', (body: string | undefined, context) => {
            const {length, limit} = measureText(body ?? '', destination);
            return length <= limit || context.createError({message: `has ${length} characters; the limit is ${limit}`});
        });
}

const replyBodySchema = defineBody('internal').test('variables', (body, context) => {
    const unknownName = findPlaceholders(body).find((name) => !SAVED_REPLY_VARIABLES.includes(name.trim()));
    const message = () => `{{${unknownName}}} is not a variable; expected one of ${SAVED_REPLY_VARIABLES.join(', ')}`;
    return unknownName === undefined || context.createError({message});
});

function normalizeColor(text: string): string {
    return getNaturalKey(text)
        .replace(/^#?/, '#')
        .replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3');
}

export const labelSchema = defineMapping({
    title: defineName().required(),
    renamed_from: defineName(),
    color: defineIdentifier(/^#[\da-f]{6}$/, "a colour such as '#d24b4e'", normalizeColor).required(),
}).required();

export const savedReplySchema = defineMapping({
    shortcode: defineIdentifier(
        /^[\p{L}\p{M}\d_-]{1,40}$/u,
        'one word of at most 40 letters, digits, - and _',
        (text) => getNaturalKey(text).replace(/^\//, ''),
    ).required(),
    body: replyBodySchema,
}).required();

const ACTION_VALUE_SCHEMAS: Record<MacroAction['type'], Schema> = {
    set_status: defineChoice(MACRO_STATUSES).required(),
    set_priority: defineChoice(PRIORITIES).required(),
    add_label: defineReference('labels', 'title').required(),
    assign_team: defineReference('teams', 'name').required(),
    send_reply: replyBodySchema,
};

const actionSchema = defineMapping({
    type: defineChoice(MACRO_ACTION_TYPES).required(),
    value: string()
        .required()
        .when('type', ([type]: unknown[], schema) => {
            const knownType = MACRO_ACTION_TYPES.find((candidate) => candidate === type);
            return knownType ? ACTION_VALUE_SCHEMAS[knownType] : schema;
        }),
}).required();

export const macroSchema = defineMapping({
    name: defineName().required(),
    actions: defineList(actionSchema)
        .min(1, 'must list at least one action')
        .max(MAX_MACRO_ACTIONS, 'must list at most ${max} actions'),
}).required();

function normalizeTemplateLanguage(text: string): string {
    return getNaturalKey(text).replace(/[-_](\w+)$/, (_, region: string) => `_${region.toUpperCase()}`);
}

function normalizeTemplateBody(text: string): string {
    return text.trim().replace(PLACEHOLDER_PATTERN, (_, content: string) => `{{${normalizeTypedText(content)}}}`);
}

function hasSequentialVariables(body = ''): boolean {
    const positions = new Set(findPlaceholders(body));
    return (
        [...positions].every((position) => /^[1-9]\d*$/.test(position)) &&
        positions.size === countTemplateVariables(body)
    );
}

export const templateSchema = defineMapping({
    name: defineIdentifier(/^[a-z\d_]{1,512}$/, 'the approved name (letters, digits and _)', getNaturalKey).required(),
    channel: defineReference('channels', 'name')
        .required()
        .test('whatsapp', 'must name a channel of type whatsapp', (key, context) => {
            const type = findSourceEntry(context, 'channels', 'name', key)?.type;
            return typeof type !== 'string' || getNaturalKey(type) === 'whatsapp';
        }),
    language: defineIdentifier(
        /^[a-z]{2,3}(_[A-Z]{2,3})?$/,
        'a language code such as ar or en_US',
        normalizeTemplateLanguage,
    ).required(),
    body: defineBody('whatsapp')
        .transform((body: unknown) => (typeof body === 'string' ? normalizeTemplateBody(body) : body))
        .test('variables', 'must number its variables {{1}}, {{2}}, … with no gap', hasSequentialVariables),
}).required();
