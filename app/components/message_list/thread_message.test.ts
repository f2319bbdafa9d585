import {buildMessage} from '@test/factories/documents';

import {getMessageActions} from './thread_message';

const UNSENT = {sender_type: 'agent', sequence: null};

it.each([
    ['a customer message', {}, ['quote', 'copy']],
    ['a photo with no caption', {body: ''}, ['quote']],
    ['a queued reply', {...UNSENT, delivery: 'sending'}, ['copy', 'delete']],
    ['a failed upload', {...UNSENT, delivery: 'failed', failure_code: 'upload_failed'}, ['retry', 'copy', 'delete']],
    ['a reply that is too long', {...UNSENT, delivery: 'failed', failure_code: 'message_too_long'}, ['copy', 'delete']],
    ['an unconfirmed reply', {sender_type: 'agent', delivery: 'unconfirmed'}, ['retry', 'copy']],
])('offers the actions that suit %s', (_title, overrides, expectedActions) => {
    expect(getMessageActions(buildMessage(overrides), {canQuote: true, canReply: true})).toEqual(expectedActions);
});

it.each([
    ['reply_window_closed', false, false],
    ['reply_window_closed', true, true],
    ['member_unavailable', false, false],
    ['member_unavailable', true, true],
    ['conversation_unavailable', false, true],
])('after %s, with canReply %s, offers Retry: %s', (code, canReply, expected) => {
    const message = buildMessage({...UNSENT, delivery: 'failed', failure_code: code});

    expect(getMessageActions(message, {canQuote: true, canReply}).includes('retry')).toBe(expected);
});
