import {buildCall, buildCallLog} from './call';

const START_TIME = 1_000_000;

function buildLog(direction, changes, now = START_TIME) {
    return buildCallLog({...buildCall('call', direction, '204', START_TIME), ...changes}, 'agent', now);
}

describe('buildCallLog', () => {
    it.each([
        ['out', 'local_hangup', 'cancelled'],
        ['out', 'busy', 'busy'],
        ['out', 'rejected', 'declined'],
        ['out', 'unanswered', 'unanswered'],
        ['out', 'unknown_number', 'failed'],
        ['out', 'microphone_denied', 'failed'],
        ['in', 'local_hangup', 'declined'],
        ['in', 'remote_hangup', 'missed'],
        ['in', 'connection_lost', 'missed'],
    ])('logs an unanswered call (%s) that ends with %s as %s', (direction, reason, outcome) => {
        const callLog = buildLog(direction, {end: {reason, time: START_TIME + 9000}});

        expect(callLog).toMatchObject({outcome, duration_s: 0});
    });

    it.each([
        ['from the answer to the end', 65_900, 60],
        ['as zero when the clock is set back', 0, 0],
        ['as at most the day that the rules accept', 100_000_000, 86_400],
    ])('counts the duration %s', (_description, endOffsetMs, expected) => {
        const end = {reason: 'connection_lost', time: START_TIME + endOffsetMs};

        expect(buildLog('out', {answeredAt: START_TIME + 5000, end})).toMatchObject({
            outcome: 'answered',
            duration_s: expected,
        });
    });

    it('counts the duration so far for a call in progress', () => {
        expect(buildLog('in', {answeredAt: START_TIME}, START_TIME + 20_000).duration_s).toBe(20);
    });
});
