import {createSavedReplyFilter} from './saved_reply_filter';

const SHORTCODES = ['replace', 'store', 'refund', 'faq-2', 'أهلا'];

describe('createSavedReplyFilter', () => {
    it.each([
        ['', ['faq-2', 'refund', 'replace', 'store', 'أهلا']],
        ['re', ['refund', 'replace']],
        ['REP', ['replace']],
        ['اه', ['أهلا']],
        ['faq-٢', ['faq-2']],
        ['fund', []],
        ['refnd', []],
        ['x|re', []],
        ['!', []],
    ])('lists for %j the shortcodes %j', (query, expectedShortcodes) => {
        const filterSavedReplies = createSavedReplyFilter(SHORTCODES.map((shortcode) => ({shortcode})));

        expect(filterSavedReplies(query).map(({shortcode}) => shortcode)).toEqual(expectedShortcodes);
    });
});
