// An offset is the row's displacement along the reading direction: a positive one reveals the start edge.

export type SwipeExtents = {startWidth: number; endWidth: number; rowWidth: number};

/** Beyond the buttons of either edge, and within a thumb's reach. */
const FULL_SWIPE_RATIO = 0.55;
const VELOCITY_PROJECTION_S = 0.1;

/** An edge with no actions does not open. */
export function clampOffset(offset: number, {startWidth, endWidth, rowWidth}: SwipeExtents): number {
    'worklet';
    return Math.min(Math.max(offset, endWidth > 0 ? -rowWidth : 0), startWidth > 0 ? rowWidth : 0);
}

export function isFullSwipe(offset: number, {rowWidth}: SwipeExtents): boolean {
    'worklet';
    return Math.abs(offset) >= FULL_SWIPE_RATIO * rowWidth;
}

/** Where a released row comes to rest: closed, or showing the buttons of the edge that it was dragged from. */
export function getRestingOffset(offset: number, velocity: number, {startWidth, endWidth}: SwipeExtents): number {
    'worklet';
    const projectedOffset = offset + velocity * VELOCITY_PROJECTION_S;
    if (offset > 0 && projectedOffset > startWidth / 2) {
        return startWidth;
    }
    return offset < 0 && projectedOffset < -endWidth / 2 ? -endWidth : 0;
}
