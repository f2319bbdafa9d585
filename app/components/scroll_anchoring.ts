/**
 * For FlashList's `maintainVisibleContentPosition`. Its default hides a new first row above the viewport, and scrolls
 * after a row that moves to the top.
 */
export const NO_SCROLL_ANCHORING = {disabled: true};
