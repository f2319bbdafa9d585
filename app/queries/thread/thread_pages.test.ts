import {isAdjoining, joinPages, listPageIndexes} from './thread_pages';

function buildPage(first, last) {
    return Array.from({length: last - first + 1}, (_, index) => ({id: `m${first + index}`, sequence: first + index}));
}

it.each([
    ['no page besides the latest at opening', null, []],
    ['two pages for an old message', {first: 35, last: 75}, [0, 1]],
    ['no page before the first', {first: -15, last: 25}, [0]],
    ['every page up to the latest when paging back', {first: 4890, last: null}, [97, 98, 99]],
])('reads %s in a thread of 5,000', (_title, range, expectedIndexes) => {
    expect(listPageIndexes(range, buildPage(4951, 5000))).toEqual(expectedIndexes);
});

it.each([
    ['follows directly', [51, 100], true],
    ['overlaps', [31, 80], true],
    ['leaves a gap', [52, 101], false],
    ['is an outdated stored copy', [1, 30], false],
])('decides whether a latest page that %s adjoins the history', (_title, [first, last], expected) => {
    expect(isAdjoining(buildPage(1, 50), buildPage(first, last))).toBe(expected);
});

it('joins overlapping pages with no message lost or doubled', () => {
    expect(joinPages(buildPage(1, 100), buildPage(71, 120))).toEqual(buildPage(1, 120));
});
