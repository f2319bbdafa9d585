import {formatPhoneNumber, normalizePhoneNumber} from './phone_number';

describe('normalizePhoneNumber', () => {
    it.each([
        '+966500000001',
        '+966 50 000 0001',
        '0500000001',
        '500000001',
        '966500000001',
        '00966500000001',
        '00 966 50 000 0001',
        '+00966500000001',
        '٠٥٠٠٠٠٠٠٠١',
        '۰۵۰۰۰۰۰۰۰۱',
        '+٩٦٦ ٥٠ 000 0001',
        '(050) 000-0001',
        '050.000.0001',
        '(+966) 50 000 0001',
        '(00966) 500000001',
        '+966 (0)50 000 0001',
        '+966 0500000001',
        '966500000001+',
        '\u202a+966\u00a050\u2011000\u20110001\u202c',
        '\u200f 050 000 0001\n',
        'tel:+966500000001',
        'https://wa.me/966500000001',
    ])('converts %j to E.164', (input) => {
        expect(normalizePhoneNumber(input, 'SA')).toBe('+966500000001');
    });

    it.each(['+971 50 123 4567', '00971501234567', '971501234567'])('keeps the country of %j', (input) => {
        expect(normalizePhoneNumber(input, 'SA')).toBe('+971501234567');
    });

    it('completes a national number with defaultRegion', () => {
        expect(normalizePhoneNumber('010 0123 4567', 'EG')).toBe('+201001234567');
    });

    it.each([
        '',
        '   ',
        '+',
        '204',
        '05000',
        '050000000123',
        '+999500000001',
        'Noura',
        'call 0500000001',
        '0500000001 / 0500000002',
        '0500000001, 0500000002',
        '9'.repeat(10_000),
    ])('returns null for invalid input %#', (input) => {
        expect(normalizePhoneNumber(input, 'SA')).toBeNull();
    });
});

describe('formatPhoneNumber', () => {
    it('groups the digits of an E.164 number', () => {
        expect(formatPhoneNumber('+966500000001')).toBe('+966 50 000 0001');
    });

    it.each(['204', 'anonymous', ''])('returns %j unchanged', (text) => {
        expect(formatPhoneNumber(text)).toBe(text);
    });
});
