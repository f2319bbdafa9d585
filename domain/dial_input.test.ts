import {appendDialKey, extractDialInput, formatDialInput, normalizeDialInput} from './dial_input';

describe('appendDialKey', () => {
    it.each([
        ['', '+', '+'],
        ['05', '+', '05'],
        ['05', '#', '05#'],
        ['1'.repeat(32), '2', '1'.repeat(32)],
    ])('turns %j and the key %j into %j', (input, key, expected) => {
        expect(appendDialKey(input, key)).toBe(expected);
    });
});

describe('extractDialInput', () => {
    it.each([
        ['٠٥٠٠٠٠٠٠٠١', '0500000001'],
        ['\u202a+966\u00a050\u2011000 0001\u202c', '+966500000001'],
        ['tel:+966-50-000-0001', '+966500000001'],
        ['(+966) 50 000 0001', '+966500000001'],
        ['+966 (0)50 000 0001', '+966500000001'],
        ['Villa 12, call 050 000 0001 after 5', '0500000001'],
        ['0500000001\n0500000002', '0500000001'],
        ['*97#', '*97#'],
    ])('finds the number in %j', (text, expected) => {
        expect(extractDialInput(text)).toBe(expected);
    });

    it.each(['', 'Thanks (again) **', '1'.repeat(33)])('finds no number in %j', (text) => {
        expect(extractDialInput(text)).toBeNull();
    });
});

describe('formatDialInput', () => {
    it.each([
        ['0500000001', '050 000 0001'],
        ['+96650', '+966 50'],
        ['2041', '2041'],
        ['*970500000001#', '*970500000001#'],
    ])('formats %s as %s', (input, expected) => {
        expect(formatDialInput(input, 'SA')).toBe(expected);
    });
});

describe('normalizeDialInput', () => {
    it.each(['0500000001', '00966500000001', '966500000001', '+966500000001'])('converts %s to E.164', (input) => {
        expect(normalizeDialInput(input, 'SA')).toBe('+966500000001');
    });

    it.each(['204', '911', '*97#', '0500000', ''])('leaves %j unchanged', (input) => {
        expect(normalizeDialInput(input, 'SA')).toBe(input);
    });
});
