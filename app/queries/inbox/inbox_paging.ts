const MAX_SHOWN_COUNT = 99;

/** One more than a segment's count can show, so the first page's listener also keeps the count exact. */
export const FIRST_PAGE_SIZE = MAX_SHOWN_COUNT + 1;
export const STORED_ROW_COUNT = 50;
export const MAX_INBOX_ROW_COUNT = 2000;

/** Doubles, because each new listener reads the earlier rows again. */
export function getNextLimit(rowLimit: number): number {
    return Math.min(2 * rowLimit, MAX_INBOX_ROW_COUNT);
}

/** `loadedLimit` is undefined for the rows stored on the device. */
export function hasMoreRows(loadedCount: number, loadedLimit: number | undefined): boolean {
    return loadedCount >= (loadedLimit ?? STORED_ROW_COUNT);
}

/** `12`, or a lower bound such as `99+`. Undefined when there is nothing to count. */
export function formatSegmentCount(rowCount: number, hasMore: boolean): string | undefined {
    if (rowCount === 0) {
        return undefined;
    }
    return hasMore || rowCount > MAX_SHOWN_COUNT ? `${Math.min(rowCount, MAX_SHOWN_COUNT)}+` : String(rowCount);
}
