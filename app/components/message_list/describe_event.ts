import type {ConversationEvent} from '@domain/message';
import {getFirstName} from '@domain/person_name';
import {formatDateAndTime} from '@i18n/format_time';
import type {Locale} from '@i18n/locale';

import {getAgent, type ThreadDirectory} from './thread_directory';

type AgentEvent = Exclude<ConversationEvent, {type: 'snooze_ended'}>;

const STATUS_KEYS = {
    open: 'thread.statusOpen',
    pending: 'thread.statusPending',
    snoozed: 'thread.statusSnoozed',
    resolved: 'thread.statusResolved',
} as const;

function describeAssignment(
    agentId: string | null,
    actorId: string | null,
    directory: ThreadDirectory,
    locale: Locale,
): string {
    const {translate} = locale;
    const isAutomatic = actorId === null;
    if (agentId === null) {
        return translate(isAutomatic ? 'thread.automaticallyUnassigned' : 'thread.unassigned');
    }
    if (agentId === actorId) {
        return translate('thread.selfAssigned');
    }
    if (agentId === directory.currentAgentId) {
        return translate(isAutomatic ? 'thread.automaticallyAssignedToYou' : 'thread.assignedToYou');
    }
    const {name} = getAgent(agentId, directory, locale);
    return translate(isAutomatic ? 'thread.automaticallyAssigned' : 'thread.assigned', {name});
}

function describeAction(event: AgentEvent, actorId: string | null, directory: ThreadDirectory, locale: Locale): string {
    const {translate} = locale;
    const deletedName = translate('thread.deletedName');
    switch (event.type) {
        case 'status_changed':
            return translate(STATUS_KEYS[event.status], {
                time: event.snoozed_until === null ? '' : formatDateAndTime(event.snoozed_until, locale),
            });
        case 'priority_changed':
            return event.priority === 'none'
                ? translate('thread.priorityCleared')
                : translate('thread.prioritySet', {name: translate(`priority.${event.priority}`)});
        case 'agent_assigned':
            return describeAssignment(event.agent_id, actorId, directory, locale);
        case 'team_assigned':
            return event.team_id === null
                ? translate('thread.teamRemoved')
                : translate('thread.assigned', {name: directory.teamNamesById[event.team_id] ?? deletedName});
        case 'label_added':
        case 'label_removed':
            return translate(event.type === 'label_added' ? 'thread.labelAdded' : 'thread.labelRemoved', {
                name: directory.labelTitlesById[event.label_id] ?? deletedName,
            });
    }
}

/** Words a system line. `actorId` is null when the server acted. */
export function describeEvent(
    event: ConversationEvent,
    actorId: string | null,
    directory: ThreadDirectory,
    locale: Locale,
): string {
    const {translate} = locale;
    if (event.type === 'snooze_ended') {
        return translate('alertKind.snooze_ended');
    }
    const action = describeAction(event, actorId, directory, locale);
    if (actorId === directory.currentAgentId) {
        return translate('thread.byYou', {action});
    }
    if (actorId !== null) {
        const actor = directory.agentsById[actorId];
        const actorName = actor ? getFirstName(actor.name) : translate('thread.formerColleague');
        return translate('thread.byActor', {actor: actorName, action});
    }
    if (event.type === 'status_changed' && event.status === 'open') {
        return translate('thread.automaticallyReopened');
    }
    return event.type === 'agent_assigned'
        ? action
        : translate('thread.byActor', {actor: translate('thread.automation'), action});
}
