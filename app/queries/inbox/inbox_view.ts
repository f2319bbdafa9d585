import {array, boolean, object, string} from 'yup';

import type {Agent} from '@domain/agent';
import {CHANNEL_TYPES, type ChannelType} from '@domain/channel';
import {PRIORITIES, STATUSES, type Priority, type Status} from '@domain/conversation';
import {isSupervisor} from '@domain/permissions';
import {defineFormat} from '@storage/device_storage';

const SEGMENTS = ['mine', 'unassigned', 'all'] as const;
export type InboxSegment = (typeof SEGMENTS)[number];

export const INBOX_SORTS = ['latest', 'waiting'] as const;
export type InboxSort = (typeof INBOX_SORTS)[number];

/** A conversation must match every filter, and any one value of a list. An empty list matches everything. */
export type InboxFilters = {
    statuses: Status[];
    channels: ChannelType[];
    priorities: Priority[];
    labelIds: string[];
    teamId: string | null;
    /** Applies only in the segment `all`. */
    colleagueId: string | null;
    /** Replaces the segments, since a mention is found whoever holds the conversation. */
    isMentioningMe: boolean;
};

export type InboxView = {segment: InboxSegment; sort: InboxSort; filters: InboxFilters};

export const DEFAULT_FILTERS: InboxFilters = {
    statuses: ['open'],
    channels: [],
    priorities: [],
    labelIds: [],
    teamId: null,
    colleagueId: null,
    isMentioningMe: false,
};

export const DEFAULT_VIEW: InboxView = {segment: 'mine', sort: 'latest', filters: DEFAULT_FILTERS};

export const INBOX_VIEW_FORMAT = defineFormat<InboxView>(
    object({
        segment: string().oneOf(SEGMENTS).required(),
        sort: string().oneOf(INBOX_SORTS).required(),
        filters: object({
            statuses: array(string().oneOf(STATUSES).required()).required(),
            channels: array(string().oneOf(CHANNEL_TYPES).required()).required(),
            priorities: array(string().oneOf(PRIORITIES).required()).required(),
            labelIds: array(string().required()).required(),
            teamId: string().nullable().defined(),
            colleagueId: string().nullable().defined(),
            isMentioningMe: boolean().required(),
        }).required(),
    }),
);

export function getSegments(agent: Agent): InboxSegment[] {
    return SEGMENTS.filter((segment) => segment !== 'all' || isSupervisor(agent));
}

export function canFilterByColleague({segment, filters}: InboxView): boolean {
    return segment === 'all' && !filters.isMentioningMe;
}

/** Undefined while the list is loading. */
type Documents = readonly {id: string}[] | undefined;

function keepExistingId(id: string | null, documents: Documents): string | null {
    return documents === undefined || documents.some((document) => document.id === id) ? id : null;
}

/** Drops what a stored view can no longer use: a segment of an earlier role, a deleted label, team or colleague. */
export function sanitizeView(
    {segment, sort, filters}: InboxView,
    agent: Agent,
    lists: Record<'labels' | 'teams' | 'agents', Documents>,
): InboxView {
    return {
        segment: getSegments(agent).includes(segment) ? segment : DEFAULT_VIEW.segment,
        sort,
        filters: {
            ...filters,
            labelIds: filters.labelIds.filter((id) => keepExistingId(id, lists.labels) !== null),
            teamId: keepExistingId(filters.teamId, lists.teams),
            colleagueId: keepExistingId(filters.colleagueId, lists.agents),
        },
    };
}
