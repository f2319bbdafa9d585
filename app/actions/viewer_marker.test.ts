import {HEARTBEAT_INTERVAL_MS, startViewerMarker, TYPING_TIMEOUT_MS} from './viewer_marker';

function startMarker() {
    const writes = [];
    const marker = startViewerMarker({
        writeMarker: (fields) => writes.push(fields),
        deleteMarker: () => writes.push('deleted'),
    });
    return {marker, writes};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('viewer marker', () => {
    it('is renewed before it expires', () => {
        const {writes} = startMarker();

        jest.advanceTimersByTime(10 * HEARTBEAT_INTERVAL_MS);

        expect(writes.at(-1).expires_at).toBeGreaterThan(Date.now() + HEARTBEAT_INTERVAL_MS);
    });

    it('writes once for a run of keystrokes', () => {
        const {marker, writes} = startMarker();

        for (let index = 0; index < 3; index += 1) {
            marker.reportTyping();
            jest.advanceTimersByTime(TYPING_TIMEOUT_MS - 1);
        }

        expect(writes.map((write) => write.is_typing)).toEqual([false, true]);
    });

    it('stops typing after the timeout', () => {
        const {marker, writes} = startMarker();
        marker.reportTyping();

        jest.advanceTimersByTime(TYPING_TIMEOUT_MS);

        expect(writes.at(-1).is_typing).toBe(false);
    });

    it('stays deleted after the agent leaves', () => {
        const {marker, writes} = startMarker();
        marker.reportTyping();

        marker.stopViewing();
        jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

        expect(writes.at(-1)).toBe('deleted');
    });
});
