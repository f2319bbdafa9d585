import {limitToLast, orderBy, query, where, type Query, type QueryConstraint} from 'firebase/firestore';

import {getMemberChatId, type MemberMessage} from '@domain/member_chat';
import type {Message} from '@domain/message';
import type {AccountSession} from '@session/account_session';
import {getCollection, getSubcollection} from '@session/references';

import {listenToQuery, type Listen} from '../live/live_source';
import type {LiveSource} from '../live/live_subscription';
import type {CacheKey} from '../live/stored_cache';
import {selectAll} from '../live/use_live_data';
import {THREAD_PAGE_SIZE, type Sequenced} from './thread_pages';

export type ThreadSource<Item> = {key: CacheKey; parentKey?: CacheKey; messages: Query<Item>};

export function getConversationThreadSource(session: AccountSession, conversationId: string): ThreadSource<Message> {
    return {
        key: ['thread', conversationId],
        parentKey: ['conversation', conversationId],
        messages: getSubcollection(session, 'messages', conversationId),
    };
}

export function getMemberThreadSource(session: AccountSession, memberId: string): ThreadSource<MemberMessage> {
    return {
        key: ['member_thread', memberId],
        messages: query(
            getCollection(session, 'memberMessages'),
            where('member_ids', 'array-contains', session.agentId),
            where('chat_id', '==', getMemberChatId(session.agentId, memberId)),
        ),
    };
}

/** Firestore runs a `limitToLast` query on the descending index, and returns it in ascending order. */
function listenToPage<Item extends Sequenced>(messages: Query<Item>, ...filters: QueryConstraint[]): Listen<Item[]> {
    return (observer) =>
        listenToQuery(query(messages, ...filters, orderBy('sequence'), limitToLast(THREAD_PAGE_SIZE)), observer);
}

export function getLatestPageSource<Item extends Sequenced>(source: ThreadSource<Item>): LiveSource<Item[]> {
    const {key, parentKey, messages} = source;
    return {key, parentKey, listen: listenToPage(messages), selectStoredData: selectAll};
}

export function getPageKey<Item>({key}: ThreadSource<Item>, index: number): CacheKey {
    return [...key, index];
}

export function getPageSource<Item extends Sequenced>(source: ThreadSource<Item>, index: number): LiveSource<Item[]> {
    const {parentKey, messages} = source;
    const offset = index * THREAD_PAGE_SIZE;
    return {
        key: getPageKey(source, index),
        parentKey,
        listen: listenToPage(
            messages,
            where('sequence', '>', offset),
            where('sequence', '<=', offset + THREAD_PAGE_SIZE),
        ),
    };
}
