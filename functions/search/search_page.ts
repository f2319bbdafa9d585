import type {CollectionReference, DocumentData, DocumentSnapshot} from 'firebase-admin/firestore';
import {object, string} from 'yup';

import type {SearchPage} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {MAX_SEARCH_CANDIDATES, MAX_SEARCH_CHARACTERS, MIN_SEARCH_CHARACTERS, SEARCH_PAGE_SIZE} from '@domain/limits';
import {getQueryTokens} from '@domain/search_text';
import {normalizeTypedText} from '@domain/typed_text';

/** An index entry that has the queried token, and the results it yields: none unless it matches and is readable. */
type Candidate<Item> = {snapshot: DocumentSnapshot; items: Item[]};

export type SearchSource<Item> = {
    getEntrySnapshot: (entryId: string) => Promise<DocumentSnapshot>;
    getCandidates: (tokens: string[], after: DocumentSnapshot | null, limit: number) => Promise<Candidate<Item>[]>;
};

type SourceOptions<Entry, Item> = {
    index: CollectionReference<Entry>;
    orderBy: [field: keyof Entry & string, direction: 'asc' | 'desc'];
    /** Returns at most `SEARCH_PAGE_SIZE` items. */
    getItems: (entry: Entry) => Item[] | Promise<Item[]>;
};

/** `after` is the last entry examined in the source at `sourceIndex`. */
type Position = {sourceIndex: number; after: DocumentSnapshot | null};

const CURSOR_PATTERN = /^\d:([A-Za-z\d][\w-]{0,127})?$/;

export const searchRequestSchema = object({
    query: string().defined(),
    cursor: string().matches(CURSOR_PATTERN).nullable().defined(),
});

export function createSearchSource<Entry extends DocumentData, Item>(
    options: SourceOptions<Entry, Item>,
): SearchSource<Item> {
    const {index, orderBy, getItems} = options;
    return {
        getEntrySnapshot: (entryId) => index.doc(entryId).get(),
        async getCandidates(tokens, after, limit) {
            const query = index.where('tokens', 'array-contains-any', tokens).orderBy(...orderBy);
            const {docs} = await (after ? query.startAfter(after) : query).limit(limit).get();
            return Promise.all(docs.map(async (snapshot) => ({snapshot, items: await getItems(snapshot.data())})));
        },
    };
}

function assertQueryLength(query: string): void {
    const characterCount = Array.from(normalizeTypedText(query)).length;
    if (characterCount < MIN_SEARCH_CHARACTERS) {
        const limit = MIN_SEARCH_CHARACTERS;
        throw new DomainError('search_query_too_short', `query length (${characterCount}) is below ${limit}`, {limit});
    }
    if (characterCount > MAX_SEARCH_CHARACTERS) {
        const limit = MAX_SEARCH_CHARACTERS;
        throw new DomainError('search_query_too_long', `query length (${characterCount}) exceeds ${limit}`, {limit});
    }
}

// A cursor names an entry instead of holding its sort values, which could describe a message that the caller may not read.
function formatCursor({sourceIndex, after}: Position): string {
    return `${sourceIndex}:${after?.id ?? ''}`;
}

async function resolveCursor<Item>(sources: SearchSource<Item>[], cursor: string | null): Promise<Position> {
    if (cursor === null) {
        return {sourceIndex: 0, after: null};
    }
    const [sourceDigit, entryId] = cursor.split(':');
    const sourceIndex = Number(sourceDigit);
    const source = sources[sourceIndex];
    const after = source && entryId ? await source.getEntrySnapshot(entryId) : null;
    if (!source || after?.exists === false) {
        throw new DomainError('invalid_request', `cursor (${cursor}) names no index entry`);
    }
    return {sourceIndex, after};
}

/** Reads `sources` in order, until the page is full or `MAX_SEARCH_CANDIDATES` index entries have been read. */
export async function getSearchPage<Item>(
    sources: SearchSource<Item>[],
    {query, cursor}: {query: string; cursor: string | null},
): Promise<SearchPage<Item>> {
    assertQueryLength(query);
    const tokens = getQueryTokens(query);
    if (tokens.length === 0) {
        return {items: [], cursor: null};
    }

    const items: Item[] = [];
    let candidateCount = 0;
    let position = await resolveCursor(sources, cursor);
    while (items.length < SEARCH_PAGE_SIZE && candidateCount < MAX_SEARCH_CANDIDATES) {
        const source = sources[position.sourceIndex];
        if (!source) {
            break;
        }
        const limit = Math.min(SEARCH_PAGE_SIZE, MAX_SEARCH_CANDIDATES - candidateCount);
        const candidates = await source.getCandidates(tokens, position.after, limit);
        candidateCount += candidates.length;
        for (const candidate of candidates) {
            if (items.length + candidate.items.length > SEARCH_PAGE_SIZE) {
                return {items, cursor: formatCursor(position)};
            }
            items.push(...candidate.items);
            position = {...position, after: candidate.snapshot};
        }
        if (candidates.length < limit) {
            position = {sourceIndex: position.sourceIndex + 1, after: null};
        }
    }
    return {items, cursor: position.sourceIndex < sources.length ? formatCursor(position) : null};
}
