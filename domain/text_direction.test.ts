import {getTextDirection} from './text_direction';

describe('getTextDirection', () => {
    it.each([
        'أريد iPhone 15 اليوم',
        '15 قطعة',
        '👍 تمام',
        'ℹ️ معلومة',
        '«مرحبا»',
        '\u200e مرحبا',
        'ﻻ',
        'سلام، خوبی؟',
        'שלום',
    ])('returns rtl for %j', (text) => {
        expect(getTextDirection(text)).toBe('rtl');
    });

    it.each(['Thanks!', 'OK شكراً', '٣ items', '؟ why', '\u200fThanks', 'Élodie', '谢谢'])(
        'returns ltr for %j',
        (text) => {
            expect(getTextDirection(text)).toBe('ltr');
        },
    );

    it.each(['', ' \n', '+966 50 000 0001', '١٢٣', '؟!', '👍🏽'])('returns null for %j', (text) => {
        expect(getTextDirection(text)).toBeNull();
    });
});
