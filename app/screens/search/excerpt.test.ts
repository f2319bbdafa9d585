import {getExcerpt} from './excerpt';

const LONG_OPENING = 'Thank you for the quick delivery of the table and the six chairs last week.';

it.each([
    ['keeps the start when the match is near it', 'Is the lamp in stock?', 'lamp', 'Is the lamp in stock?'],
    ['joins lines', 'Hello,\n\nis the lamp in?', 'lamp', 'Hello, is the lamp in?'],
    [
        'starts at a whole word before a late match',
        `${LONG_OPENING} The lamp broke.`,
        'lamp',
        '…six chairs last week. The lamp broke.',
    ],
    ['starts at the match when no space precedes it', `${'😀'.repeat(40)}lamp`, 'lamp', '…lamp'],
    ['finds an Arabic spelling variant', `${'شكرًا '.repeat(20)}يا أحمد`, 'احمد', `…${'شكرًا '.repeat(4)}يا أحمد`],
    ['keeps the start when nothing matches', LONG_OPENING, 'sofa', LONG_OPENING],
])('%s', (_title, body, query, expectedExcerpt) => {
    expect(getExcerpt(body, query)).toBe(expectedExcerpt);
});

it('bounds the excerpt of a long message', () => {
    expect(getExcerpt(`lamp ${'word '.repeat(2000)}`, 'lamp').length).toBeLessThan(200);
});
