import {removeInvisibleMarks} from '@domain/typed_text';
import {LOCALES} from '@i18n/locale';

import {describeEvent} from './describe_event';

const DIRECTORY = {
    currentAgentId: 'layla',
    agentsById: {layla: {name: 'Layla Haddad'}, omar: {name: 'Omar Farouk'}, huda: {name: 'هدى زايد'}},
    teamNamesById: {support: 'Support'},
    labelTitlesById: {vip: 'VIP'},
};
const WAKE_TIME = new Date(2027, 0, 11, 9, 0).getTime();

it.each([
    ['en', 'omar', {type: 'priority_changed', priority: 'urgent'}, 'Omar set priority to Urgent'],
    ['en', 'layla', {type: 'status_changed', status: 'resolved', snoozed_until: null}, 'You resolved the conversation'],
    [
        'en',
        'omar',
        {type: 'status_changed', status: 'snoozed', snoozed_until: WAKE_TIME},
        'Omar snoozed the conversation until 11 Jan 09:00',
    ],
    ['en', null, {type: 'status_changed', status: 'open', snoozed_until: null}, 'Conversation reopened'],
    ['en', 'omar', {type: 'agent_assigned', agent_id: 'omar'}, 'Omar took the conversation'],
    ['en', 'omar', {type: 'agent_assigned', agent_id: 'layla'}, 'Omar assigned the conversation to you'],
    ['en', null, {type: 'agent_assigned', agent_id: 'omar'}, 'Automatically assigned to Omar Farouk'],
    ['en', 'layla', {type: 'team_assigned', team_id: 'support'}, 'You assigned the conversation to Support'],
    ['en', 'unknown', {type: 'label_removed', label_id: 'unknown'}, 'Former colleague removed the label (deleted)'],
    ['ar', 'huda', {type: 'label_added', label_id: 'vip'}, 'إضافة التصنيف «VIP» بواسطة هدى'],
    ['ar', null, {type: 'snooze_ended'}, 'انتهى التأجيل'],
])('words in %s what %s did: %j', (language, actorId, event, expectedText) => {
    expect(removeInvisibleMarks(describeEvent(event, actorId, DIRECTORY, LOCALES[language]))).toBe(expectedText);
});
