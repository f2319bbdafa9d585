/** The state of a list's next page. */
export type Paging = {
    hasMore: boolean;
    /** Why the next page is missing, or null. `loadMore` tries again. */
    error: Error | null;
    loadMore: () => void;
};
