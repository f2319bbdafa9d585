import {and, collection, getCount, getDocs, limit, or, orderBy, query, where} from 'firebase/firestore/lite';

import {createRulesWorkspace, CUSTOMER_STAFF, getAllowedCallers, STAFF} from './rules_fixture';

const isAssignedTo = (agentId) => where('assignee_agent_id', '==', agentId);
const isMentioning = (agentId) => where('mentioned_agent_ids', 'array-contains', agentId);
const isResolved = where('status', '==', 'resolved');

const INBOX_FILTERS = [
    where('status', 'in', ['open', 'pending']),
    where('channel', '==', 'whatsapp'),
    where('priority', 'in', ['urgent', 'high']),
    where('assignee_team_id', '==', 'support'),
];

const CONVERSATION_QUERIES = [
    ['Mine', CUSTOMER_STAFF, (id) => [isAssignedTo(id)]],
    [
        'Mine with every filter',
        CUSTOMER_STAFF,
        (id) => [isAssignedTo(id), ...INBOX_FILTERS, where('label_ids', 'array-contains-any', ['returns', 'vip'])],
    ],
    ['Unassigned', CUSTOMER_STAFF, () => [isAssignedTo(null)]],
    ['Unassigned with filters', CUSTOMER_STAFF, () => [isAssignedTo(null), ...INBOX_FILTERS]],
    ['Mentions me', CUSTOMER_STAFF, (id) => [isMentioning(id)]],
    ['Mentions me with filters', CUSTOMER_STAFF, (id) => [isMentioning(id), ...INBOX_FILTERS]],
    [
        "a contact's readable history",
        CUSTOMER_STAFF,
        (id) => [
            and(
                where('contact_id', '==', 'noura'),
                or(isAssignedTo(id), isAssignedTo(null), isResolved, isMentioning(id)),
            ),
        ],
    ],
    ["a contact's whole history", ['supervisor'], () => [where('contact_id', '==', 'noura')]],
    ['All with filters', ['supervisor'], () => INBOX_FILTERS],
    ["a colleague's conversations", ['supervisor'], () => [isAssignedTo('colleague')]],
    ["a colleague's mentions", ['supervisor'], () => [isMentioning('colleague')]],
];

let workspace;

beforeAll(async () => {
    workspace = await createRulesWorkspace();
});

function buildQuery(client, collectionName, ...constraints) {
    return query(collection(client, workspace.getPath(collectionName)), ...constraints);
}

describe.each(CONVERSATION_QUERIES)('%s, for %j', (description, expectedCallers, buildFilters) => {
    it('can be listed', async () => {
        const allowedCallers = await getAllowedCallers(workspace, ({id, client}) =>
            getDocs(
                buildQuery(client, 'conversations', ...buildFilters(id), orderBy('last_message_at', 'desc'), limit(30)),
            ),
        );

        expect(allowedCallers).toEqual(expectedCallers);
    });

    it('can be counted', async () => {
        const allowedCallers = await getAllowedCallers(workspace, ({id, client}) =>
            getCount(buildQuery(client, 'conversations', ...buildFilters(id))),
        );

        expect(allowedCallers).toEqual(expectedCallers);
    });
});

it.each([
    ['with', STAFF, (id) => [where('member_ids', 'array-contains', id)]],
    ['without', [], () => []],
])('allows a member chat query %s the member filter to %j', async (description, expectedCallers, buildFilters) => {
    const constraints = [where('chat_id', '==', 'first_second'), orderBy('sequence', 'desc')];

    const allowedCallers = await getAllowedCallers(workspace, ({id, client}) =>
        getDocs(buildQuery(client, 'memberMessages', ...buildFilters(id), ...constraints)),
    );

    expect(allowedCallers).toEqual(expectedCallers);
});
