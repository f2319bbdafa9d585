import {isQueryIndexed} from './index_coverage';

const INBOX_EQUALITY_FIELDS = ['status', 'channel', 'priority', 'assignee_agent_id', 'assignee_team_id', 'contact_id'];

const SERVER_QUERY_SHAPES = [
    {collection: 'workspaces', equalityFields: ['base_url']},
    {collection: 'channelRoutes', equalityFields: ['workspace_id']},
    {collection: 'agents', equalityFields: ['email']},
    {collection: 'teams', arrayField: 'member_ids'},
    {collection: 'attachments', equalityFields: ['storage_key']},
    {collection: 'contacts', equalityFields: ['phone']},
    {collection: 'notificationPrefs', equalityFields: ['unassigned']},
    {collection: 'pushRegistrations', equalityFields: ['agent_id']},
    {collection: 'pushRegistrations', equalityFields: ['token']},
    {collection: 'conversations', equalityFields: ['contact_id']},
    {collection: 'conversations', equalityFields: ['assignee_agent_id', 'status']},
    {collection: 'conversations', equalityFields: ['channel_id', 'contact_id']},
    {collection: 'conversations', equalityFields: ['channel_id', 'external_customer_id']},
    {
        collection: 'conversations',
        isCollectionGroup: true,
        equalityFields: ['status'],
        order: [['snoozed_until', 'asc']],
    },
    {collection: 'messages', equalityFields: ['external_id']},
    {collection: 'messages', order: [['sequence', 'asc']]},
    {collection: 'messages', order: [['sequence', 'desc']]},
    {collection: 'messages', equalityFields: ['delivery'], order: [['sequence', 'asc']]},
    {collection: 'messages', equalityFields: ['sender_type', 'kind', 'delivery'], order: [['sequence', 'desc']]},
    {collection: 'messages', isCollectionGroup: true, equalityFields: ['delivery'], order: [['created_at', 'asc']]},
    {collection: 'messageSearchIndex', arrayField: 'tokens', order: [['created_at', 'desc']]},
    {collection: 'contactSearchIndex', arrayField: 'tokens', order: [['sort_name', 'asc']]},
];

const INBOX_QUERY_SHAPES = [
    ['last_message_at', 'desc'],
    ['waiting_sort_key', 'asc'],
].flatMap((sortField) =>
    [
        ...INBOX_EQUALITY_FIELDS.map((field) => ({equalityFields: [field]})),
        {equalityFields: INBOX_EQUALITY_FIELDS, arrayField: 'label_ids'},
        {equalityFields: INBOX_EQUALITY_FIELDS, arrayField: 'mentioned_agent_ids'},
    ].map((filters) => ({collection: 'conversations', ...filters, order: [sortField]})),
);

const OTHER_APP_QUERY_SHAPES = [
    {collection: 'contacts', order: [['sort_name', 'asc']]},
    {
        collection: 'conversations',
        equalityFields: ['contact_id'],
        arrayField: 'mentioned_agent_ids',
        order: [['last_message_at', 'desc']],
    },
    {collection: 'alerts', equalityFields: ['agent_id'], order: [['created_at', 'desc']]},
    {collection: 'callLogs', equalityFields: ['agent_id'], order: [['started_at', 'desc']]},
    {collection: 'memberChats', arrayField: 'member_ids'},
    {
        collection: 'memberMessages',
        arrayField: 'member_ids',
        equalityFields: ['chat_id'],
        order: [['sequence', 'desc']],
    },
];

it.each([...SERVER_QUERY_SHAPES, ...INBOX_QUERY_SHAPES, ...OTHER_APP_QUERY_SHAPES])('has an index for %j', (shape) => {
    expect(isQueryIndexed(shape)).toBe(true);
});
