import {LOCALES} from '@i18n/locale';
import {buildInboxView} from '@test/factories/inbox_views';

import {listActiveFilters} from './active_filters';

const LISTS = {
    labels: [{id: 'vip', title: 'VIP'}],
    teams: [{id: 'sales', name: 'Sales'}],
    agents: [{id: 'omar', name: 'Omar Farouk'}],
};

it.each([
    [{}, []],
    [{statuses: []}, [{name: 'Any status', removal: {statuses: ['open']}}]],
    [{statuses: ['snoozed']}, [{name: 'Snoozed', removal: {statuses: ['open']}}]],
    [
        {statuses: ['open', 'pending']},
        [
            {name: 'Open', removal: {statuses: ['pending']}},
            {name: 'Pending', removal: {statuses: ['open']}},
        ],
    ],
    [{priorities: ['none']}, [{name: 'No priority', removal: {priorities: []}}]],
    [{labelIds: ['vip']}, [{name: 'VIP', removal: {labelIds: []}}]],
    [{teamId: 'sales'}, [{name: 'Sales', removal: {teamId: null}}]],
    [{segment: 'all', colleagueId: 'omar'}, [{name: 'Omar Farouk', removal: {colleagueId: null}}]],
    [{segment: 'mine', colleagueId: 'omar'}, []],
])('lists the active filters of %j', (fields, expected) => {
    expect(listActiveFilters(buildInboxView(fields), LISTS, LOCALES.en)).toMatchObject(expected);
});
