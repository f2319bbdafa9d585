const FULL_HEIGHT = 60;
const COMPACT_HEIGHT = 48;

/** The keyboard height at which the bar is fully compact. */
const COMPACTION_DISTANCE = 160;

/** From 0 with the keyboard closed to 1 with it open. */
export function getCompaction(keyboardHeight: number): number {
    'worklet';
    return Math.min(keyboardHeight / COMPACTION_DISTANCE, 1);
}

/** Excludes the safe-area inset. */
export function getBottomBarHeight(keyboardHeight: number): number {
    'worklet';
    return FULL_HEIGHT - (FULL_HEIGHT - COMPACT_HEIGHT) * getCompaction(keyboardHeight);
}
