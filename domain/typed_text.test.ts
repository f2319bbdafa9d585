import {convertToLatinDigits, normalizeTypedText} from './typed_text';

describe('convertToLatinDigits', () => {
    it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('converts %s', (digits) => {
        expect(convertToLatinDigits(`طلب ${digits}`)).toBe('طلب 0123456789');
    });
});

describe('normalizeTypedText', () => {
    it.each([
        ' omar1@darhome.example\r\n',
        '\u00a0omar١@darhome.example',
        '\u200f omar1@darhome.example \u200e',
        '\u2066omar1@darhome.example\u2069',
        '\ufeffomar1@\u200bdar\u00adhome\u2060.example',
    ])('normalizes %j', (text) => {
        expect(normalizeTypedText(text)).toBe('omar1@darhome.example');
    });
});
