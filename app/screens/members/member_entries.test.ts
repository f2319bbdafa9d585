import {getMemberChatId} from '@domain/member_chat';
import {buildAgent} from '@test/factories/documents';

import {buildMemberEntries, filterMemberEntries} from './member_entries';

const AGENT_ID = 'layla';

function buildEntries(agents, {teams = [], chats = []} = {}) {
    return buildMemberEntries({agentId: AGENT_ID, agents: agents.map(buildAgent), teams, chats});
}

function buildChat(memberId, createdAt) {
    return {id: getMemberChatId(AGENT_ID, memberId), last_message: {created_at: createdAt}};
}

function getNames(entries) {
    return entries.map(({member}) => member.name);
}

describe('buildMemberEntries', () => {
    it.each([
        ['the signed-in agent', {id: AGENT_ID}],
        ['a deactivated member', {is_active: false}],
    ])('leaves out %s', (_title, overrides) => {
        expect(buildEntries([overrides])).toEqual([]);
    });

    it('lists the latest chat first', () => {
        const agents = ['Huda', 'Omar', 'Reem'].map((name) => ({id: name, name}));

        const entries = buildEntries(agents, {chats: [buildChat('Omar', 1), buildChat('Reem', 2)]});

        expect(getNames(entries)).toEqual(['Reem', 'Omar', 'Huda']);
    });

    it('lists members without a chat by name, offline ones last', () => {
        const agents = [
            {name: 'Fatima', availability: 'offline'},
            {name: 'Reem'},
            {name: 'Karim', availability: 'busy'},
        ];

        expect(getNames(buildEntries(agents))).toEqual(['Karim', 'Reem', 'Fatima']);
    });
});

describe('filterMemberEntries', () => {
    it.each([
        ['mans', 'Karim Mansour'],
        ['SALES', 'Karim Mansour'],
        ['٢٠٤', 'Karim Mansour'],
        ['احمد', 'أحمد علي'],
    ])('finds by %s', (query, expectedName) => {
        const agents = [{id: 'karim', name: 'Karim Mansour', extension: '204'}, {name: 'أحمد علي'}];
        const entries = buildEntries(agents, {teams: [{name: 'Sales', member_ids: ['karim']}]});

        expect(getNames(filterMemberEntries(entries, query))).toEqual([expectedName]);
    });
});
