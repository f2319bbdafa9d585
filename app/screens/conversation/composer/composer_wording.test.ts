import {LOCALES} from '@i18n/locale';

import {getModeHint} from './composer_wording';

const MINUTE_MS = 60_000;

describe('getModeHint', () => {
    it.each([
        [23.9 * 60, {text: '23h left to reply', color: 'secondaryText'}],
        [60, {text: '1h left to reply', color: 'secondaryText'}],
        [59.9, {text: '59 min left to reply', color: 'error'}],
        [0.2, {text: '1 min left to reply', color: 'error'}],
        [0, {text: 'Reply window closed', color: 'error'}],
        [Infinity, null],
    ])('describes a reply window with %d minutes left', (remainingMinutes, expectedHint) => {
        expect(getModeHint('reply', remainingMinutes * MINUTE_MS, LOCALES.en)).toEqual(expectedHint);
    });

    it('ignores the reply window for a note', () => {
        expect(getModeHint('note', 0, LOCALES.en).text).toBe('Only your team sees this');
    });
});
