import {buildCall} from '@actions/phone/call';
import {LOCALES} from '@i18n/locale';

import {formatCallStatus} from './format_call_status';

const NOW = 200_000;
const buildEnd = (reason) => ({end: {reason, time: 65_000}});

it.each([
    ['out', {}, 'Calling…'],
    ['out', {phase: 'ringing'}, 'Ringing…'],
    ['in', {}, 'Incoming call'],
    ['in', {phase: 'answering'}, 'Connecting…'],
    ['out', {phase: 'connected', answeredAt: 8000}, '3:12'],
    ['out', {answeredAt: 0, ...buildEnd('local_hangup')}, 'Call ended · 1:05'],
    ['in', {answeredAt: 0, ...buildEnd('remote_hangup')}, 'They hung up · 1:05'],
    ['out', {answeredAt: 0, ...buildEnd('connection_lost')}, 'Connection lost · 1:05'],
    ['out', buildEnd('busy'), 'The number is busy'],
    ['out', buildEnd('rejected'), 'Call declined'],
    ['out', buildEnd('unanswered'), 'No answer'],
    ['out', buildEnd('unknown_number'), "This number can't be reached"],
    ['out', buildEnd('failed'), 'Call failed'],
    ['in', buildEnd('remote_hangup'), 'Missed call'],
    ['in', buildEnd('microphone_denied'), 'Microphone access is off'],
])('words a call (%s) with %j as %j', (direction, changes, expected) => {
    expect(formatCallStatus({...buildCall('call', direction, '204', 0), ...changes}, NOW, LOCALES.en)).toBe(expected);
});
