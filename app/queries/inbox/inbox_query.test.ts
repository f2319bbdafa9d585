import {randomUUID} from 'node:crypto';

import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getDocsFromServer, getFirestore} from 'firebase/firestore';

import {LOOPBACK_HOST, PORTS, PROJECT_ID} from '@dev/addresses';
import {getCollection} from '@session/references';
import {buildInboxView, listCombinations} from '@test/factories/inbox_views';
import {createConversations, createWorkspace} from '@test/factories/workspace';

import {buildInboxPlan, selectMatchingConversations} from './inbox_plan';
import {buildInboxQuery} from './inbox_query';

const FILTER_COMBINATIONS = listCombinations({
    statuses: [['open'], ['open', 'pending', 'snoozed']],
    channels: [[], ['whatsapp', 'messenger', 'instagram']],
    priorities: [[], ['urgent', 'high', 'medium', 'low']],
    labelIds: [[], ['returns', 'vip']],
    teamId: [null, 'support'],
});

/** Each differs from a conversation that passes every filter in at most one field. */
const FIELD_VARIANTS = [
    {},
    {status: 'pending'},
    {status: 'resolved'},
    {channel: 'webchat'},
    {priority: 'none'},
    {label_ids: ['billing']},
    {assignee_team_id: null},
    {mentioned_agent_ids: []},
];

let workspace;
let conversations;

beforeAll(async () => {
    workspace = await createWorkspace();
    const {agent, supervisor, colleague} = workspace;
    const combinations = listCombinations({
        agentId: [agent.id, supervisor.id, colleague.id, null],
        variant: FIELD_VARIANTS,
    });
    conversations = await createConversations(
        workspace,
        combinations.map(({agentId, variant}, index) => ({
            assignee_agent_id: agentId,
            assignee_team_id: 'support',
            priority: 'high',
            label_ids: ['billing', 'vip'],
            mentioned_agent_ids: [agent.id, supervisor.id],
            last_message_at: 1_000_000 - index,
            ...variant,
        })),
    );
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

function getCollectionAs(agentId) {
    const firestore = getFirestore(initializeApp({projectId: PROJECT_ID}, randomUUID()));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, {mockUserToken: {sub: agentId}});
    return getCollection({firestore, workspaceId: workspace.workspaceId}, 'conversations');
}

function matchesFilters(conversation, {statuses, channels, priorities, labelIds, teamId}) {
    return (
        statuses.includes(conversation.status) &&
        (channels.length === 0 || channels.includes(conversation.channel)) &&
        (priorities.length === 0 || priorities.includes(conversation.priority)) &&
        (labelIds.length === 0 || labelIds.some((id) => conversation.label_ids.includes(id))) &&
        (teamId === null || conversation.assignee_team_id === teamId)
    );
}

const SCOPES = {
    Mine: (id) => [{segment: 'mine'}, (row) => row.assignee_agent_id === id],
    Unassigned: () => [{segment: 'unassigned'}, (row) => row.assignee_agent_id === null],
    'Mentions me': (id) => [{isMentioningMe: true}, (row) => row.mentioned_agent_ids.includes(id)],
    All: () => [{segment: 'all'}, () => true],
    'a colleague': () => [
        {segment: 'all', colleagueId: workspace.colleague.id},
        (row) => row.assignee_agent_id === workspace.colleague.id,
    ],
};

it.each([
    ['agent', 'Mine'],
    ['agent', 'Unassigned'],
    ['agent', 'Mentions me'],
    ...Object.keys(SCOPES).map((scope) => ['supervisor', scope]),
])('gives the %s every matching row of %s, in order, under each combination of filters', async (role, scope) => {
    const agentId = workspace[role].id;
    const collection = getCollectionAs(agentId);
    const [scopeFields, isInScope] = SCOPES[scope](agentId);

    const results = await Promise.all(
        FILTER_COMBINATIONS.map(async (filters) => {
            const plan = buildInboxPlan(buildInboxView({...filters, ...scopeFields}), agentId);
            const {docs} = await getDocsFromServer(buildInboxQuery(collection, plan, conversations.length));
            const rows = docs.map((snapshot) => snapshot.data());
            return selectMatchingConversations(rows, plan).map(({id}) => id);
        }),
    );

    expect(results).toEqual(
        FILTER_COMBINATIONS.map((filters) =>
            conversations.filter((row) => isInScope(row) && matchesFilters(row, filters)).map(({id}) => id),
        ),
    );
});
