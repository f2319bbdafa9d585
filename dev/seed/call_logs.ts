import {randomUUID} from 'node:crypto';

import type {CallLog} from '@domain/call_log';
import {getCollection} from '@functions/collections';

import type {StaffName} from './logins';
import {DAY, HOUR} from './script';
import {getAgentId, getPastTime, type SeedContext} from './seed_context';

type SeedCall = [
    agent: StaffName,
    minutesAgo: number,
    direction: CallLog['direction'],
    number: string,
    durationSeconds: number,
    outcome: CallLog['outcome'],
];

const CALLS: SeedCall[] = [
    ['layla', 39, 'out', '+966500000001', 192, 'answered'],
    ['layla', 54, 'in', '+971500000042', 0, 'missed'],
    ['layla', 86, 'in', '204', 48, 'answered'],
    ['layla', DAY, 'in', '+971550000017', 725, 'answered'],
    ['layla', DAY + HOUR, 'out', '+201000000008', 91, 'answered'],
    ['layla', 4 * DAY, 'out', '+966500000009', 0, 'unanswered'],
    ['omar', 45, 'out', '+966500000012', 134, 'answered'],
    ['omar', DAY, 'out', '310', 37, 'answered'],
    ['tariq', 2 * HOUR, 'out', '+966500000010', 65, 'answered'],
    ['tariq', DAY, 'in', '202', 37, 'answered'],
];

export async function seedCallLogs(context: SeedContext): Promise<void> {
    const batch = context.firestore.batch();
    for (const [agent, minutesAgo, direction, number, durationSeconds, outcome] of CALLS) {
        const id = randomUUID();
        batch.create(getCollection(context, 'callLogs').doc(id), {
            id,
            agent_id: getAgentId(context, agent),
            direction,
            number,
            started_at: getPastTime(context, minutesAgo),
            duration_s: durationSeconds,
            outcome,
        });
    }
    await batch.commit();
}
