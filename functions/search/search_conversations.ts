import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {SearchHit} from '@domain/callables';
import type {Conversation} from '@domain/conversation';
import {SEARCH_PAGE_SIZE} from '@domain/limits';
import {canReadConversation} from '@domain/permissions';
import {matchesSearchQuery} from '@domain/search_text';

import type {Callable, CallerContext} from '../callable';
import {getCollection} from '../collections';
import {getContactIndex, getMessageIndex, getNameAndPhoneText} from './search_index';
import {createSearchSource, getSearchPage, searchRequestSchema, type SearchSource} from './search_page';

function createCustomerSource(context: CallerContext, query: string): SearchSource<SearchHit> {
    return createSearchSource({
        index: getContactIndex(context),
        orderBy: ['sort_name', 'asc'],
        async getItems({contact}) {
            if (!matchesSearchQuery(getNameAndPhoneText(contact), query)) {
                return [];
            }
            const {docs} = await getCollection(context, 'conversations')
                .where('contact_id', '==', contact.id)
                .limit(SEARCH_PAGE_SIZE)
                .get();
            return docs
                .map((snapshot) => snapshot.data())
                .filter((conversation) => canReadConversation(context.caller, conversation))
                .sort((first, second) => second.last_message_at - first.last_message_at)
                .map((conversation) => ({conversation, message: null}));
        },
    });
}

function createMessageSource(context: CallerContext, query: string): SearchSource<SearchHit> {
    const readsByConversationId = new Map<string, Promise<DocumentSnapshot<Conversation>>>();

    async function getConversation(id: string): Promise<Conversation | undefined> {
        const read = readsByConversationId.get(id) ?? getCollection(context, 'conversations').doc(id).get();
        readsByConversationId.set(id, read);
        return (await read).data();
    }

    return createSearchSource({
        index: getMessageIndex(context),
        orderBy: ['created_at', 'desc'],
        async getItems({conversation_id: conversationId, message}) {
            if (!matchesSearchQuery(message.body, query)) {
                return [];
            }
            const conversation = await getConversation(conversationId);
            return conversation && canReadConversation(context.caller, conversation) ? [{conversation, message}] : [];
        },
    });
}

/**
 * Finds the conversations of matching customers, then matching messages, newest first. Besides the index entries, it
 * reads only the conversations of the entries that match.
 */
export const searchConversations: Callable<'searchConversations'> = {
    audience: 'customer_access',
    requestSchema: searchRequestSchema,
    handleRequest(context, request) {
        const sources = [createCustomerSource(context, request.query), createMessageSource(context, request.query)];
        return getSearchPage(sources, request);
    },
};
