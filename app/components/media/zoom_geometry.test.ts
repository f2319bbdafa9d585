import {clampTransform, zoomAroundPoint} from './zoom_geometry';

const VIEWPORT = {width: 400, height: 800};
const CENTER = {x: 0, y: 0};

describe('zoomAroundPoint', () => {
    it.each([
        [{scale: 1, x: 0, y: 0}, 2, {scale: 2, x: -100, y: 50}],
        [{scale: 2, x: -100, y: 50}, 4, {scale: 4, x: -300, y: 150}],
        [{scale: 4, x: -300, y: 150}, 2, {scale: 2, x: -100, y: 50}],
    ])('keeps the focal point in position from %j to the scale %d', (transform, scale, expectedTransform) => {
        expect(zoomAroundPoint(transform, scale, {x: 100, y: -50})).toEqual(expectedTransform);
    });

    // The viewer compares the scale with 1, and 1.9 * (1 / 1.9) is not 1.
    it.each([
        [0.5, 1],
        [9, 5],
    ])('limits the scale %d to exactly %d', (requestedScale, expectedScale) => {
        expect(zoomAroundPoint({...CENTER, scale: 1.9}, requestedScale, CENTER).scale).toBe(expectedScale);
    });
});

describe('clampTransform', () => {
    it.each([
        ['centres content that fits', 1, 1, {x: 0, y: 0}],
        ['pans a landscape photo only horizontally', 2, 2, {x: 200, y: 0}],
        ['pans a long screenshot only vertically', 0.1, 2, {x: 0, y: 400}],
        ['stops at the corner of content that overflows both ways', 1, 3, {x: 400, y: 200}],
    ])('%s', (_title, aspectRatio, scale, expectedOffset) => {
        expect(clampTransform({scale, x: 900, y: 900}, aspectRatio, VIEWPORT)).toEqual({scale, ...expectedOffset});
    });
});
