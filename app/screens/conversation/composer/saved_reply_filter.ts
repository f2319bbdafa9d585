import Fuse from 'fuse.js';

import {normalizeSearchText} from '@domain/search_terms';
import type {SavedReply} from '@domain/workspace';
import {sortByName} from '@utils/sort_by_name';

/** Fuse would read other characters as operators. No shortcode has any. */
const SHORTCODE_PATTERN = /^[\p{L}\p{N}_-]+$/u;

/** Returns a function that lists, in shortcode order, the saved replies whose shortcode begins with a query. */
export function createSavedReplyFilter(savedReplies: SavedReply[]): (query: string) => SavedReply[] {
    const sortedReplies = sortByName(savedReplies, ({shortcode}) => shortcode);
    const fuse = new Fuse(sortedReplies, {
        keys: [{name: 'shortcode', getFn: ({shortcode}) => normalizeSearchText(shortcode)}],
        shouldSort: false,
        useExtendedSearch: true,
    });
    return (query) => {
        const prefix = normalizeSearchText(query);
        if (prefix === '') {
            return sortedReplies;
        }
        return SHORTCODE_PATTERN.test(prefix) ? fuse.search(`^${prefix}`).map(({item}) => item) : [];
    };
}
