type Size = {width: number; height: number};

/** Relative to the centre of the viewport. */
type Point = {x: number; y: number};

/** `x` and `y` are the offset of the content's centre from the viewport's. */
export type ZoomTransform = Point & {scale: number};

const MAX_SCALE = 5;

/** Zooms to `requestedScale`, within its limits, and keeps the content under `focalPoint` in position. */
export function zoomAroundPoint(
    {scale, x, y}: ZoomTransform,
    requestedScale: number,
    focalPoint: Point,
): ZoomTransform {
    'worklet';
    const newScale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
    const factor = newScale / scale;
    return {
        scale: newScale,
        x: focalPoint.x + (x - focalPoint.x) * factor,
        y: focalPoint.y + (y - focalPoint.y) * factor,
    };
}

/** The nearest transform at which no edge of the content has moved inside the viewport. */
export function clampTransform({scale, x, y}: ZoomTransform, aspectRatio: number, viewport: Size): ZoomTransform {
    'worklet';
    const contentWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
    const maxX = Math.max(0, (contentWidth - viewport.width) / 2);
    const maxY = Math.max(0, (contentWidth / aspectRatio - viewport.height) / 2);
    return {scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY)};
}
