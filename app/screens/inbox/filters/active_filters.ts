import type {Agent} from '@domain/agent';
import type {Label, Team} from '@domain/workspace';
import type {Locale} from '@i18n/locale';
import {canFilterByColleague, DEFAULT_FILTERS, type InboxFilters, type InboxView} from '@queries/inbox/inbox_view';

/** `removal` is the change to the filters that removes this one. */
export type ActiveFilter = {key: string; name: string; removal: Partial<InboxFilters>};

type Lists = {labels: Label[]; teams: Team[]; agents: Agent[]};

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
    return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

function listStatusFilters({statuses}: InboxFilters, {translate}: Locale): ActiveFilter[] {
    const restoreDefault = {statuses: DEFAULT_FILTERS.statuses};
    if (statuses.length === 0) {
        return [{key: 'any_status', name: translate('inbox.anyStatus'), removal: restoreDefault}];
    }
    if (statuses.join() === DEFAULT_FILTERS.statuses.join()) {
        return [];
    }
    return statuses.map((status) => ({
        key: status,
        name: translate(`status.${status}`),
        removal: statuses.length === 1 ? restoreDefault : {statuses: toggleValue(statuses, status)},
    }));
}

/** Every way in which the filters differ from the default. */
export function listActiveFilters(view: InboxView, {labels, teams, agents}: Lists, locale: Locale): ActiveFilter[] {
    const {translate} = locale;
    const {channels, priorities, labelIds, teamId, colleagueId, isMentioningMe} = view.filters;
    const mentionFilter = {key: 'mentions', name: translate('inbox.mentionsMe'), removal: {isMentioningMe: false}};
    return [
        ...(isMentioningMe ? [mentionFilter] : []),
        ...listStatusFilters(view.filters, locale),
        ...channels.map((channel) => ({
            key: channel,
            name: translate(`channel.${channel}`),
            removal: {channels: toggleValue(channels, channel)},
        })),
        ...priorities.map((priority) => ({
            key: priority,
            name: translate(priority === 'none' ? 'inbox.noPriority' : `priority.${priority}`),
            removal: {priorities: toggleValue(priorities, priority)},
        })),
        ...labels
            .filter(({id}) => labelIds.includes(id))
            .map(({id, title}) => ({key: `label/${id}`, name: title, removal: {labelIds: toggleValue(labelIds, id)}})),
        ...teams.filter(({id}) => id === teamId).map(({name}) => ({key: 'team', name, removal: {teamId: null}})),
        ...agents
            .filter(({id}) => id === colleagueId && canFilterByColleague(view))
            .map(({name}) => ({key: 'colleague', name, removal: {colleagueId: null}})),
    ];
}
