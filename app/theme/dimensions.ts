export const GUTTER = 16;
export const MIN_TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 52;
export const DISABLED_OPACITY = 0.38;
export const ANIMATION_DURATION_MS = 200;

export const RADII = {tag: 4, field: 8, card: 12, input: 20, sheet: 24};

/** The hit slop that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
    return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
