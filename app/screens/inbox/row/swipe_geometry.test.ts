import {clampOffset, getRestingOffset} from './swipe_geometry';

const EXTENTS = {startWidth: 72, endWidth: 144, rowWidth: 390};

it('does not open an edge that has no actions', () => {
    expect(clampOffset(100, {...EXTENTS, startWidth: 0})).toBe(0);
});

it.each([
    ['closes after a short drag', -40, 0, 0],
    ['opens the end edge after a longer drag', -80, 0, -144],
    ['opens the start edge', 40, 0, 72],
    ['opens after a short flick', -20, -900, -144],
    ['closes, and does not open the other edge, after a flick back', -80, 3000, 0],
])('%s', (_description, offset, velocity, expected) => {
    expect(getRestingOffset(offset, velocity, EXTENTS)).toBe(expected);
});
