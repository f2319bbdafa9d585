import {MAX_MESSAGE_CHARACTERS, MAX_SEARCH_CANDIDATES, MAX_SEARCH_CHARACTERS, SEARCH_PAGE_SIZE} from '@domain/limits';
import {buildConversation} from '@test/factories/documents';
import {countDocumentReads, indexContacts, indexMessageBodies} from '@test/factories/search_entries';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, updateDocument} from '@test/factories/workspace';

import {searchConversations} from './search_conversations';

const CALLER_READ_COUNT = 1;

let context;
let conversation;

beforeEach(async () => {
    context = await createServerContext();
    conversation = await createConversation(context);
});

function requestSearch(query, {cursor = null, caller = context.agent} = {}) {
    return invokeAs(context, caller, searchConversations, {query, cursor});
}

async function searchBodies(query, options) {
    return (await requestSearch(query, options)).items.map(({message}) => message.body);
}

function assignToColleague() {
    return updateDocument(context, 'conversations', conversation.id, {assignee_agent_id: context.colleague.id});
}

describe('matching', () => {
    it('returns the messages that hold every word, newest first', async () => {
        await indexMessageBodies(context, conversation, ['الكنبة الرمادية', 'الكنبة الزرقاء', 'رمادية؟ أي كنبة؟']);

        expect(await searchBodies('كنبه رمادي')).toEqual(['رمادية؟ أي كنبة؟', 'الكنبة الرمادية']);
    });

    it("returns a matching customer's conversation before the messages", async () => {
        await indexContacts(context, [{id: conversation.contact_id, name: 'Noura Al-Salem'}]);
        await indexMessageBodies(context, conversation, ['Hello Noura'], {id: 'greeting'});

        expect(await requestSearch('noura')).toEqual({
            items: [
                {conversation, message: null},
                {
                    conversation,
                    message: {id: 'greeting', sequence: 1, body: 'Hello Noura', kind: 'reply', created_at: 1000},
                },
            ],
            cursor: null,
        });
    });

    it('finds a customer by phone number', async () => {
        await indexContacts(context, [{id: conversation.contact_id, phone: '+966500000001'}]);

        expect((await requestSearch('٠٥٠٠٠٠٠٠٠١')).items).toEqual([{conversation, message: null}]);
    });

    it('does not find a customer by company, which a result row does not show', async () => {
        await indexContacts(context, [{id: conversation.contact_id, company: 'Najd Interiors'}]);

        expect((await requestSearch('najd')).items).toEqual([]);
    });

    it('finds the last word of a message of the maximum length', async () => {
        const body = `${'lorem ipsum '.repeat(1000).slice(0, MAX_MESSAGE_CHARACTERS - 9)} warranty`;
        await indexMessageBodies(context, conversation, [body]);

        expect(await searchBodies('warranty')).toEqual([body]);
    });

    it('omits system lines', async () => {
        await indexMessageBodies(context, conversation, ['resolved'], {sender_type: 'system'});

        expect(await searchBodies('resolved')).toEqual([]);
    });

    it('omits the messages of a deleted conversation', async () => {
        await indexMessageBodies(context, buildConversation(), ['refund']);

        expect(await searchBodies('refund')).toEqual([]);
    });

    it('returns an empty page for a query with no letter or digit', async () => {
        expect(await requestSearch('?!')).toEqual({items: [], cursor: null});
    });
});

describe('access', () => {
    it.each([
        ['agent', 0],
        ['colleague', 2],
        ['supervisor', 2],
    ])('follows a reassignment to the colleague: the %s gets %i results', async (role, expectedCount) => {
        await indexContacts(context, [{id: conversation.contact_id}]);
        await indexMessageBodies(context, conversation, ['Hello Noura']);
        await assignToColleague();

        expect((await requestSearch('noura', {caller: context[role]})).items).toHaveLength(expectedCount);
    });

    it('refuses restricted staff', async () => {
        await expect(requestSearch('noura', {caller: context.restricted})).rejects.toMatchObject({
            code: 'permission_denied',
        });
    });

    it('returns nothing from another workspace', async () => {
        const otherContext = await createServerContext();
        await indexMessageBodies(otherContext, await createConversation(otherContext, {id: conversation.id}), [
            'refund',
        ]);

        expect(await searchBodies('refund')).toEqual([]);
    });

    it('puts only a hash in the cursor after unreadable messages', async () => {
        await indexMessageBodies(context, conversation, Array(MAX_SEARCH_CANDIDATES).fill('refund'));
        await assignToColleague();

        expect(await requestSearch('refund')).toEqual({items: [], cursor: expect.stringMatching(/^1:[\da-f]{64}$/)});
    });
});

describe('paging', () => {
    it('returns every result once, also when the messages share a time', async () => {
        await indexContacts(context, [{id: conversation.contact_id}]);
        await indexMessageBodies(context, conversation, Array(SEARCH_PAGE_SIZE + 10).fill('Noura'), {created_at: 1000});

        const firstPage = await requestSearch('noura');
        const lastPage = await requestSearch('noura', {cursor: firstPage.cursor});

        expect([firstPage.items.length, lastPage.items.length, lastPage.cursor]).toEqual([SEARCH_PAGE_SIZE, 11, null]);
        expect(new Set([...firstPage.items, ...lastPage.items].map(({message}) => message?.id)).size).toBe(61);
    });

    it('reaches a match behind the candidate limit through the cursor', async () => {
        await indexMessageBodies(context, conversation, [
            'refund sofa',
            ...Array(MAX_SEARCH_CANDIDATES).fill('refund'),
        ]);

        const {cursor} = await requestSearch('refund sofa');

        expect(await searchBodies('refund sofa', {cursor})).toEqual(['refund sofa']);
    });

    it.each(['', 'page-2', '7:', '1:unknown', '1:a/b'])('refuses the cursor %j', async (cursor) => {
        await expect(requestSearch('refund', {cursor})).rejects.toMatchObject({code: 'invalid_request'});
    });

    it.each([
        ['search_query_too_short', ' a\u200f '],
        ['search_query_too_long', 'a'.repeat(MAX_SEARCH_CHARACTERS + 1)],
    ])('refuses a query with %s', async (code, query) => {
        await expect(requestSearch(query)).rejects.toMatchObject({code});
    });
});

describe('documents read', () => {
    it.each([10, 100])('are the matches and their conversation, among %i other messages', async (otherCount) => {
        await indexMessageBodies(context, conversation, ['refund', 'refund', ...Array(otherCount).fill('sofa')]);

        expect(await countDocumentReads(() => requestSearch('refund'))).toBe(CALLER_READ_COUNT + 2 + 1);
    });

    it('stop at the candidate limit, across customers and messages', async () => {
        await indexContacts(context, Array(20).fill({name: 'Noura'}));
        await indexMessageBodies(context, conversation, Array(MAX_SEARCH_CANDIDATES).fill('Noura'));

        expect(await countDocumentReads(() => requestSearch('noura sofa'))).toBe(
            CALLER_READ_COUNT + MAX_SEARCH_CANDIDATES,
        );
    });
});
