export type Sequenced = {id: string; sequence: number};

/** Page `n` holds the sequences from `n * THREAD_PAGE_SIZE + 1`, so a page's contents never shift. */
export const THREAD_PAGE_SIZE = 50;

/** The sequences to read besides the latest page. With a null `last`, they run on into the latest page. */
export type SequenceRange = {first: number; last: number | null};

function getPageIndex(sequence: number): number {
    return Math.floor((Math.max(sequence, 1) - 1) / THREAD_PAGE_SIZE);
}

export function listPageIndexes(range: SequenceRange | null, latestPage: Sequenced[] | undefined): number[] {
    // The page of the latest page's first message is included, so that it is loaded when that message slides out.
    const lastSequence = range?.last ?? latestPage?.[0]?.sequence;
    if (!range || lastSequence === undefined) {
        return [];
    }
    const firstIndex = getPageIndex(range.first);
    return Array.from({length: getPageIndex(lastSequence) - firstIndex + 1}, (_, offset) => firstIndex + offset);
}

/** Whether `latestPage` continues `history` with no message missing between them. */
export function isAdjoining(history: Sequenced[], latestPage: Sequenced[]): boolean {
    const historyEnd = history.at(-1)?.sequence;
    const latestStart = latestPage[0]?.sequence ?? Infinity;
    const latestEnd = latestPage.at(-1)?.sequence ?? 0;
    return historyEnd !== undefined && latestStart <= historyEnd + 1 && historyEnd <= latestEnd;
}

/** Both are in ascending order. Where they overlap, the message of `latestPage` is kept. */
export function joinPages<Item extends Sequenced>(history: Item[], latestPage: Item[]): Item[] {
    const latestStart = latestPage[0]?.sequence ?? Infinity;
    const earlierCount = history.findLastIndex(({sequence}) => sequence < latestStart) + 1;
    return history.slice(0, earlierCount).concat(latestPage);
}
