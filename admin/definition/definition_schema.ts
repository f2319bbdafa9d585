import {getCountries} from 'libphonenumber-js/min';
import {mixed, type InferType, type StringSchema} from 'yup';

import {AVAILABILITIES, LANGUAGES, ROLES} from '@domain/agent';
import {CHANNEL_TYPES, type ChannelType} from '@domain/channel';
import {normalizeTypedText} from '@domain/typed_text';
import type {Workspace} from '@domain/workspace';
import {normalizeWorkspaceAddress} from '@domain/workspace_address';

import {labelSchema, macroSchema, savedReplySchema, templateSchema} from './content_schemas';
import {
    defineChoice,
    defineFlag,
    defineIdentifier,
    defineList,
    defineMapping,
    defineName,
    defineReference,
    defineText,
    defineUrl,
    defineVariableName,
    getSourceSection,
    isMapping,
} from './fields';
import {getNaturalKey} from './natural_key';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const META_CHANNEL_TYPES: ChannelType[] = ['whatsapp', 'messenger', 'instagram'];

function parseWeekday(value: unknown): unknown {
    const key = typeof value === 'string' ? getNaturalKey(value) : '';
    const dayIndex = WEEKDAYS.findIndex((weekday, index) => key === weekday || key === String(index));
    return dayIndex === -1 ? value : dayIndex;
}

const workspaceSchema = defineMapping({
    id: defineIdentifier(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'a UUID', getNaturalKey),
    name: defineName().required(),
    address: defineText((text) => normalizeWorkspaceAddress(text) ?? text)
        .required()
        .test(
            'host',
            'must be a host name such as inbox.example.com, not "${originalValue}"',
            (address: string | undefined) => !address || normalizeWorkspaceAddress(address) !== null,
        ),
    plan: defineName().required(),
    default_region: defineText((text) => normalizeTypedText(text).toUpperCase())
        .oneOf(getCountries(), 'must be a two-letter country code such as SA, not "${originalValue}"')
        .required(),
    week_start_day: mixed<Workspace['week_start_day']>()
        .transform(parseWeekday)
        .oneOf([0, 1, 2, 3, 4, 5, 6], 'must be a weekday such as sunday, or 0 (Sunday) to 6, not "${originalValue}"')
        .required(),
}).required();

const pbxSchema = defineMapping({
    websocket_url: defineUrl('wss:').required(),
    sip_domain: defineIdentifier(/^[a-z\d.-]+(:\d+)?$/, 'a host name', getNaturalKey).required(),
    realm: defineText().required(),
}).optional();

const staffSchema = defineMapping({
    name: defineName().required(),
    email: defineIdentifier(/^[^\s@,;<>]+@[^\s@,;<>]+\.[a-z\d-]{2,}$/, 'an email address', getNaturalKey).required(),
    role: defineChoice(ROLES).required(),
    extension: defineIdentifier(/^\+?\d{1,15}$/, 'digits with an optional leading +', (text) =>
        normalizeTypedText(text).replace(/[\s()-]/g, ''),
    ),
    sip_password_env: defineVariableName().test('line', (variableName, context) => {
        const member: unknown = context.parent;
        const hasLine = isMapping(getSourceSection(context, 'pbx')) && isMapping(member) && Boolean(member.extension);
        const message = hasLine ? 'is required for an extension on the pbx' : 'needs an extension and a pbx section';
        return hasLine === (variableName !== undefined) || context.createError({message});
    }),
    language: defineChoice(LANGUAGES).default('en'),
    availability: defineChoice(AVAILABILITIES).default('offline'),
}).required();

const teamSchema = defineMapping({
    name: defineName().required(),
    renamed_from: defineName(),
    auto_assign: defineFlag(),
    members: defineList(defineReference('staff', 'email').required()),
}).required();

function requireOnlyFor(types: ChannelType[], fieldSchema: StringSchema) {
    return fieldSchema.when('type', ([type]: unknown[], schema) => {
        const knownType = CHANNEL_TYPES.find((candidate) => candidate === type);
        if (!knownType) {
            return schema;
        }
        return types.includes(knownType)
            ? schema.required(`is required for a ${knownType} channel`)
            : schema.test('absent', `does not apply to a ${knownType} channel`, (value) => value === undefined);
    });
}

const channelSchema = defineMapping({
    name: defineName().required(),
    type: defineChoice(CHANNEL_TYPES).required(),
    external_id: defineText(normalizeTypedText)
        .required()
        .when('type', ([type], schema) =>
            type === 'webchat'
                ? schema.matches(/^[\w.-]{1,100}$/, 'must be at most 100 Latin letters, digits, ".", "-" and "_"')
                : schema.matches(/^\d{1,30}$/, 'must be the numeric id that Meta shows, not "${originalValue}"'),
        ),
    default_team: defineReference('teams', 'name'),
    signing_secret_env: defineVariableName().required(),
    access_token_env: requireOnlyFor(META_CHANNEL_TYPES, defineVariableName()),
    verify_token_env: requireOnlyFor(META_CHANNEL_TYPES, defineVariableName()),
    outbound_url: requireOnlyFor(['webchat'], defineUrl('https:')),
}).required();

export const definitionSchema = defineMapping({
    workspace: workspaceSchema,
    pbx: pbxSchema,
    staff: defineList(staffSchema, {fields: ['email']}, {fields: ['extension']}),
    teams: defineList(teamSchema, {fields: ['name', 'renamed_from']}),
    labels: defineList(labelSchema, {fields: ['title', 'renamed_from']}),
    saved_replies: defineList(savedReplySchema, {fields: ['shortcode']}),
    macros: defineList(macroSchema, {fields: ['name']}),
    channels: defineList(channelSchema, {fields: ['name']}, {fields: ['external_id'], scope: ['type']}),
    templates: defineList(templateSchema, {fields: ['name'], scope: ['channel', 'language']}),
}).required();

export type WorkspaceDefinition = InferType<typeof definitionSchema>;
