import {MAX_MESSAGE_CHARACTERS} from './limits';
import {
    findMatchRanges,
    getIndexTokens,
    getQueryTokens,
    getSortName,
    matchesSearchQuery,
    MAX_TOKENS_PER_TEXT,
} from './search_text';

const PHONE_FORMS = [
    '٠٥٠٠٠٠٠٠٠١',
    '0500000001',
    '050-000-0001',
    '00966500000001',
    '966500000001',
    '+966 50 000 0001',
    '(+966) 50 000 0001',
    '+966 (0)50 000 0001',
    '\u202a+966\u00a050\u00a0000\u00a00001\u202c',
];

const MATCHES = [
    ['احمد', 'أحمد'],
    ['إيمان', 'ايمان'],
    ['فاطمه', 'فاطمة'],
    ['مصطفي', 'مصطفى'],
    ['محمد', 'مُحَمَّد'],
    ['مُحَمَّد', 'محمد'],
    ['مرحبا', 'مرحـــباً'],
    ['علي', 'علی'],
    ['سلام', 'ﺳﻼﻡ'],
    ['كنبة', 'أين الكنبة؟'],
    ['الكنبة', 'أريد كنبة'],
    ['الك', 'الكنبة'],
    ['كنبة', 'والكنبة'],
    ['الكنبة', 'غطاء للكنبة'],
    ['ألعاب', 'الألعاب'],
    ['والد', 'والدتي'],
    ['REFUND', 'A refund, please'],
    ['ref', 'refund'],
    ['jose', 'José'],
    ['José', 'Jose\u0301'],
    ['istanbul', 'İSTANBUL'],
    ['strasse', 'Straße'],
    ['salem noura', 'Noura Al-Salem'],
    ['iphone 15', 'iPhone15'],
    ['٤٨٢١', 'order #4821'],
    ['4821', 'طلب٤٨٢١'],
    ['1500 4821', 'order 4821 costs 1500'],
    ['noura@example.com', 'Write to noura@example.com.'],
    ['internationalization', 'internationalizations'],
    ['05000', '+966 50 000 0001'],
    ['+966 50', '+966500000001'],
    ['00966', '+966500000001'],
    ['50 000 0001', '0500000001'],
    ['noura 0500000001', 'Noura +966 50 000 0001'],
    ['0500000001', 'order 4821 050 000 0001 2 items'],
    ['0500000001', '+966500000001 0551234567'],
    ['(646) 555-2671', '+1 646 555 2671'],
    ...PHONE_FORMS.flatMap((query) => PHONE_FORMS.map((phone) => [query, `رقمي ${phone}، شكراً`])),
];

describe('matchesSearchQuery', () => {
    it.each(MATCHES)('matches %j in %j', (query, text) => {
        expect(matchesSearchQuery(text, query)).toBe(true);
    });

    it.each([
        ['fund', 'refund'],
        ['حمد', 'محمد'],
        ['refund sofa', 'refund the lamp'],
        ['internationalization', 'internationalisation'],
        ['0500000002', '+966 50 000 0001'],
        ['+966 50 000 0001', '+966 50 111 0001'],
        ['+966 50 000 0001', '+971 50 000 0001'],
        ['007', '7 days'],
        ['.*', 'anything'],
        ['ـــ', 'مرحـــبا'],
        ['', 'anything'],
    ])('does not match %j in %j', (query, text) => {
        expect(matchesSearchQuery(text, query)).toBe(false);
    });
});

describe('findMatchRanges', () => {
    it.each([
        ['ref', 'Refund? A refund!', ['Refund', 'refund']],
        ['محمد', '👋🏽 يا مُحَمَّد، أهلاً', ['مُحَمَّد']],
        ['كنبه', 'ﷺ أين الكنبة؟', ['الكنبة']],
        ['sofa grey gr', 'grey and sofa', ['grey', 'sofa']],
        ['0500000001', 'call +966 50 000 0001 today', ['+966 50 000 0001']],
        ['+966500000001', 'رقمي ٠٥٠ ٠٠٠ ٠٠٠١.', ['٠٥٠ ٠٠٠ ٠٠٠١']],
        ['12', '12 500 riyals', ['12']],
        ['lamp', 'sofa', []],
    ])('locates %j in the original text %j', (query, text, expected) => {
        expect(findMatchRanges(text, query).map(({start, end}) => text.slice(start, end))).toEqual(expected);
    });
});

describe('index tokens', () => {
    it('index every text under a token of each query that matches it', () => {
        const unindexed = MATCHES.filter(
            ([query, text]) => !getQueryTokens(query).some((token) => getIndexTokens(text).includes(token)),
        );

        expect(unindexed).toEqual([]);
    });

    it('query only the longest word', () => {
        expect(getQueryTokens('a grey Cushion')).toEqual(['cushion']);
    });

    it('stay within the limit for a message of digit groups', () => {
        const digits = Array.from({length: 2000}, (_, index) => (index * 7919) % 100_003).join('');
        const text = digits.split('').join(' ').slice(0, MAX_MESSAGE_CHARACTERS);

        expect(getIndexTokens(text)).toHaveLength(MAX_TOKENS_PER_TEXT);
    });

    it('cover the last word of a message of the maximum length', () => {
        const words = Array.from({length: 2000}, (_, index) => (index * 104_729 + 1e9).toString(36));
        const text = `${words.join(' ').slice(0, MAX_MESSAGE_CHARACTERS - 9)} warranty`;

        expect(getIndexTokens(text)).toContain('warranty');
    });
});

describe('getSortName', () => {
    it('orders names by their base letters, and names with no letter last', () => {
        const expected = ['adam', '🌸 Dana', 'Élodie', 'Zaid', 'ابتسام', 'أحمد', 'بدر', '+966 50 000 0001'];

        const sorted = [...expected]
            .reverse()
            .sort((first, second) => (getSortName(first) < getSortName(second) ? -1 : 1));

        expect(sorted).toEqual(expected);
    });
});
