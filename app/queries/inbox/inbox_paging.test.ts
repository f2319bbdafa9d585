import {
    FIRST_PAGE_SIZE,
    formatSegmentCount,
    getNextLimit,
    hasMoreRows,
    MAX_INBOX_ROW_COUNT,
    STORED_ROW_COUNT,
} from './inbox_paging';

it.each([
    [FIRST_PAGE_SIZE, 2 * FIRST_PAGE_SIZE],
    [MAX_INBOX_ROW_COUNT - 1, MAX_INBOX_ROW_COUNT],
    [MAX_INBOX_ROW_COUNT, MAX_INBOX_ROW_COUNT],
])('grows the limit %i to %i', (rowLimit, expected) => {
    expect(getNextLimit(rowLimit)).toBe(expected);
});

it.each([
    [99, 100, false],
    [100, 100, true],
    [STORED_ROW_COUNT - 1, undefined, false],
    [STORED_ROW_COUNT, undefined, true],
])('with %i rows under the limit %s, has more: %s', (loadedCount, loadedLimit, expected) => {
    expect(hasMoreRows(loadedCount, loadedLimit)).toBe(expected);
});

it.each([
    [0, false, undefined],
    [99, false, '99'],
    [50, true, '50+'],
    [100, true, '99+'],
    [150, false, '99+'],
])('formats %i rows (more: %s) as %s', (rowCount, hasMore, expected) => {
    expect(formatSegmentCount(rowCount, hasMore)).toBe(expected);
});
