import {getSegmentsDirection, splitTextSegments} from './text_segments';

function splitText(text) {
    return splitTextSegments(text, ['Layla Haddad'], 'SA');
}

function listTargets(text) {
    return splitText(text).flatMap((segment) => segment.target ?? []);
}

it.each([
    ['See https://a.example/b?c=1.', 'https://a.example/b?c=1'],
    ['زوروا example.com اليوم', 'https://example.com'],
    ['Write to care@example.com', 'mailto:care@example.com'],
    ['رقمي +966 50 000 0001 للتواصل', '+966500000001'],
    ['رقمي ٠٥٠٠٠٠٠٠٠١', '+966500000001'],
    ['tel:+966500000001', '+966500000001'],
    ['https://wa.me/966500000001', 'https://wa.me/966500000001'],
])('finds one link in %j', (text, expectedTarget) => {
    expect(listTargets(text)).toEqual([expectedTarget]);
});

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'ftp://a.example/b', 'Order 48213', 'On 12/05/2027', '2,450.00'])(
    'finds no link in %j',
    (text) => {
        expect(listTargets(text)).toEqual([]);
    },
);

it('keeps every character of the text', () => {
    const text = '<b>@Layla Haddad</b>\n  call 0500000001, or see example.com 🙂';

    expect(
        splitText(text)
            .map((segment) => segment.text)
            .join(''),
    ).toBe(text);
});

it.each([
    ['@Layla Haddad please look', ['@Layla Haddad']],
    ['Thanks @Layla!', ['@Layla']],
    ['@Laylas and @Omar', []],
])('finds the mentions in %j', (text, expectedMentions) => {
    expect(splitText(text).flatMap((segment) => (segment.type === 'mention' ? segment.text : []))).toEqual(
        expectedMentions,
    );
});

it.each([
    ['أريد iPhone 15 اليوم', 'rtl'],
    ['Thanks!', 'ltr'],
    ['+966 50 000 0001', 'ltr'],
    ['@Layla Haddad نستبدله لها', 'rtl'],
    ['https://a.example هذا هو الرابط', 'rtl'],
])('reads %j as %s', (text, expectedDirection) => {
    expect(getSegmentsDirection(splitText(text))).toBe(expectedDirection);
});
