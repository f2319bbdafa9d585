import {buildMessagePreview} from '@domain/message';
import {LOCALES} from '@i18n/locale';
import {EMPTY_CONTENT, EMPTY_DRAFT} from '@outbox/drafts';
import {buildAttachment, buildConversation, buildMessage} from '@test/factories/documents';

import {buildRowContent, formatRowLabel, indexUnsentMessages} from './row_content';

const NOW = new Date(2027, 0, 10, 9, 50).getTime();
const TEAM = {id: 'support', name: 'Support'};
const LABEL = {id: 'returns', title: 'Returns'};

function buildContent(conversationFields = {}, sources = {}) {
    const conversation = buildConversation({last_message_at: NOW, ...conversationFields});
    const labelsById = new Map([[LABEL.id, LABEL]]);
    return buildRowContent({conversation, labelsById, isStatusShown: false, now: NOW, ...sources}, LOCALES.en);
}

function buildPreview(overrides) {
    return buildMessagePreview(buildMessage({body: 'Hello', sender_type: 'contact', kind: 'reply', ...overrides}));
}

function buildOutboxMessage(state, body = state) {
    return {thread: {type: 'conversation', id: 'noura'}, state, body, attachment: null};
}

describe('the snippet', () => {
    it.each([
        [{}, {marker: null, text: 'Hello'}],
        [{sender_type: 'agent', delivery: 'read'}, {marker: 'read'}],
        [{sender_type: 'agent', kind: 'note'}, {marker: 'privateNote'}],
        [
            {body: '', attachments: [buildAttachment({type: 'audio', duration_s: 24})]},
            {contentType: 'audio', text: expect.stringMatching(/^Voice note · .?0:24/)},
        ],
        [{body: '', content: {type: 'location'}}, {text: 'Location'}],
        [{body: '', content: {type: 'contact_card'}}, {text: 'Contact card'}],
        [{body: '', content: {type: 'unsupported'}}, {text: 'Unsupported message'}],
    ])('describes the last message %#', (overrides, expected) => {
        expect(buildContent({last_message: buildPreview(overrides)}).snippet).toMatchObject(expected);
    });

    it.each([
        [{reply: {...EMPTY_CONTENT, text: ' Back\non  Tuesday'}}, {marker: 'draft', text: 'Back on Tuesday'}],
        [{note: {...EMPTY_CONTENT, text: 'Ask Omar'}}, {marker: 'noteDraft', text: 'Ask Omar'}],
        [{reply: {...EMPTY_CONTENT, attachments: [{type: 'image'}]}}, {marker: 'draft', text: 'Photo'}],
        [{reply: {...EMPTY_CONTENT, text: ' \n'}}, {marker: null, text: 'Hello'}],
    ])('for the draft %j is %j', (draftFields, expected) => {
        const {snippet} = buildContent({last_message: buildPreview()}, {draft: {...EMPTY_DRAFT, ...draftFields}});

        expect(snippet).toMatchObject(expected);
    });

    it.each([
        ['queued', 'queued'],
        ['failed', 'failed'],
    ])('marks a %s outbox message as %s', (state, marker) => {
        const {snippet} = buildContent({}, {unsentMessage: buildOutboxMessage(state, 'On its way')});

        expect(snippet).toMatchObject({marker, text: 'On its way'});
    });
});

describe('buildRowContent', () => {
    it.each([
        [{has_failed_reply: true}, undefined, true],
        [{}, buildOutboxMessage('failed'), true],
        [{}, buildOutboxMessage('queued'), false],
    ])('for %j and the outbox message %j, marks a failure: %s', (fields, unsentMessage, expected) => {
        expect(buildContent(fields, {unsentMessage}).hasFailure).toBe(expected);
    });

    it('gives the wake time of a snoozed conversation', () => {
        const {statusText} = buildContent({status: 'snoozed', snoozed_until: new Date(2027, 0, 11, 9).getTime()});

        expect(statusText).toBe('Until tomorrow 09:00');
    });

    it.each([
        [null, TEAM],
        ['omar', undefined],
    ])('with the assigned agent %s, shows the team %j', (agentId, expected) => {
        expect(buildContent({assignee_agent_id: agentId}, {team: TEAM}).team).toBe(expected);
    });

    it('skips a deleted label', () => {
        expect(buildContent({label_ids: ['deleted', LABEL.id]}).labels).toEqual([LABEL]);
    });

    it('shows the clock time of a message that arrives just after midnight', () => {
        const midnight = new Date(2027, 0, 11).getTime();

        expect(buildContent({last_message_at: midnight}, {now: midnight - 30_000}).time).toBe('00:00');
    });
});

it('tells a screen reader everything that the row shows, the name first', () => {
    const fields = {
        last_message: buildPreview(),
        unread_count: 3,
        priority: 'urgent',
        waiting_since: new Date(2027, 0, 10, 9, 0).getTime(),
        label_ids: [LABEL.id],
    };

    const label = formatRowLabel(buildConversation(fields), buildContent(fields, {team: TEAM}), LOCALES.en);

    expect(label).toBe(
        'Noura Al-Salem, 3 unread, Hello, 09:50, WhatsApp, Waiting since 09:00, Priority: Urgent, Assigned to Support, Returns',
    );
});

it.each([
    [['failed', 'queued'], 'failed'],
    [['sending', 'queued'], 'queued'],
    [['sent', 'cancelling'], undefined],
])('of outbox messages in the states %j, selects %s', (states, expected) => {
    const messagesByThreadKey = indexUnsentMessages(states.map((state) => buildOutboxMessage(state)));

    expect(messagesByThreadKey.get('conversation/noura')?.state).toBe(expected);
});
