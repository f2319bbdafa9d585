import {getMemberChatId} from '@domain/member_chat';
import {buildAgent} from '@test/factories/documents';

import {buildMemberEntries, filterMemberEntries, selectTeamName} from './member_entries';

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
        ['warehouse', 'Karim Mansour'],
        ['٢٠٤', 'Karim Mansour'],
        ['احمد', 'أحمد علي'],
    ])('finds by %s', (query, expectedName) => {
        const agents = [{id: 'karim', name: 'Karim Mansour', extension: '204'}, {name: 'أحمد علي'}];
        const teams = ['Sales', 'Warehouse'].map((name) => ({name, member_ids: ['karim']}));
        const entries = buildEntries(agents, {teams});

        expect(getNames(filterMemberEntries(entries, query))).toEqual([expectedName]);
    });
});

describe('selectTeamName', () => {
    it.each([
        ['', 'Sales'],
        ['karim', 'Sales'],
        ['ware', 'Warehouse'],
    ])('selects for the query %j the team %s', (query, expectedName) => {
        expect(selectTeamName(['Sales', 'Warehouse'], query)).toBe(expectedName);
    });
});
