import {string} from 'yup';

import {PRIORITIES} from '@domain/conversation';
import type {MacroAction} from '@domain/macro';
import {getCollection} from '@functions/collections';

import {MACRO_STATUSES} from '../definition/content_schemas';
import type {WorkspaceDefinition} from '../definition/definition_schema';
import {isSameName, planCollection, type CollectionPlan} from './plan_collection';
import {resolveId, type IdsByName, type PlanContext} from './plan_context';

type ActionEntry = WorkspaceDefinition['macros'][number]['actions'][number];
type MacroReferences = {labelIds: IdsByName; teamIds: IdsByName};

export function planTeams({definition, stored}: PlanContext, activeAgentIds: IdsByName): CollectionPlan {
    return planCollection({
        noun: 'team',
        collection: getCollection(stored, 'teams'),
        storedDocuments: stored.teams,
        entries: definition.teams,
        buildDocument: (entry, id) => ({
            id,
            workspace_id: stored.workspaceId,
            name: entry.name,
            auto_assign: entry.auto_assign,
            member_ids: [...new Set(entry.members)].flatMap((email) => activeAgentIds[email] ?? []),
        }),
        getName: (team) => team.name,
        isSameEntry: (team, entry) => isSameName(team.name, entry.name),
        getPreviousName: (entry) => entry.renamed_from,
        whenUnlisted: 'keep',
    });
}

export function planLabels({definition, stored}: PlanContext): CollectionPlan {
    return planCollection({
        noun: 'label',
        collection: getCollection(stored, 'labels'),
        storedDocuments: stored.labels,
        entries: definition.labels,
        buildDocument: ({title, color}, id) => ({id, workspace_id: stored.workspaceId, title, color}),
        getName: (label) => label.title,
        isSameEntry: (label, entry) => isSameName(label.title, entry.title),
        getPreviousName: (entry) => entry.renamed_from,
        whenUnlisted: 'keep',
    });
}

export function planSavedReplies({definition, stored}: PlanContext): CollectionPlan {
    return planCollection({
        noun: 'saved reply',
        collection: getCollection(stored, 'savedReplies'),
        storedDocuments: stored.savedReplies,
        entries: definition.saved_replies,
        buildDocument: ({shortcode, body}, id) => ({id, workspace_id: stored.workspaceId, shortcode, body}),
        getName: (savedReply) => savedReply.shortcode,
        isSameEntry: (savedReply, entry) => isSameName(savedReply.shortcode, entry.shortcode),
        whenUnlisted: 'delete',
    });
}

function buildMacroAction({type, value}: ActionEntry, {labelIds, teamIds}: MacroReferences): MacroAction {
    switch (type) {
        case 'set_status':
            return {type, value: string().oneOf(MACRO_STATUSES).required().validateSync(value)};
        case 'set_priority':
            return {type, value: string().oneOf(PRIORITIES).required().validateSync(value)};
        case 'add_label':
            return {type, value: resolveId(labelIds, value)};
        case 'assign_team':
            return {type, value: resolveId(teamIds, value)};
        case 'send_reply':
            return {type, value};
    }
}

export function planMacros({definition, stored}: PlanContext, references: MacroReferences): CollectionPlan {
    return planCollection({
        noun: 'macro',
        collection: getCollection(stored, 'macros'),
        storedDocuments: stored.macros,
        entries: definition.macros,
        buildDocument: (entry, id) => ({
            id,
            workspace_id: stored.workspaceId,
            name: entry.name,
            actions: entry.actions.map((action) => buildMacroAction(action, references)),
        }),
        getName: (macro) => macro.name,
        isSameEntry: (macro, entry) => isSameName(macro.name, entry.name),
        whenUnlisted: 'delete',
    });
}

export function planTemplates({definition, stored}: PlanContext, channelIds: IdsByName): CollectionPlan {
    return planCollection({
        noun: 'template',
        collection: getCollection(stored, 'templates'),
        storedDocuments: stored.templates,
        entries: definition.templates.map(({channel, ...fields}) => ({
            ...fields,
            channel_id: resolveId(channelIds, channel),
        })),
        buildDocument: (entry, id) => ({...entry, id, workspace_id: stored.workspaceId}),
        getName: (template) => `${template.name} ${template.language}`,
        isSameEntry: (template, entry) =>
            template.channel_id === entry.channel_id &&
            template.name === entry.name &&
            template.language === entry.language,
        whenUnlisted: 'delete',
    });
}
