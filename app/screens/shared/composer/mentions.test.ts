import {buildAgent} from '@test/factories/documents';

import {findMentionedAgentIds, getMentionableAgents} from './mentions';

const AGENTS = [
    buildAgent({id: 'omar', name: 'Omar Farouk'}),
    buildAgent({id: 'omar_ali', name: 'Omar Farouk Ali'}),
    buildAgent({id: 'huda', name: 'هدى زايد'}),
];

describe('findMentionedAgentIds', () => {
    it.each([
        ['@Omar Farouk, please check', ['omar']],
        ['@Omar Farouk Ali please check', ['omar_ali']],
        ['(@Omar Farouk) و@هدى زايد', ['omar', 'huda']],
        ['@Omar Farouk and @Omar Farouk', ['omar']],
        ['@Omar Faro', []],
        ['@Omar Farouki', []],
        ['sales@Omar Farouk', []],
        ['Omar Farouk', []],
    ])('finds in %j the agents %j', (text, expectedIds) => {
        expect(findMentionedAgentIds(text, AGENTS)).toEqual(expectedIds);
    });
});

describe('getMentionableAgents', () => {
    it.each([{role: 'restricted'}, {is_active: false}, {id: 'author'}])('omits an agent with %j', (overrides) => {
        const colleague = buildAgent();

        expect(getMentionableAgents([buildAgent(overrides), colleague], 'author')).toEqual([colleague]);
    });
});
