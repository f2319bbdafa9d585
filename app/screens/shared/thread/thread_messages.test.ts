import {getMessageStatus} from '@components/message_list/thread_message';
import {buildThreadRows} from '@components/message_list/thread_rows';

import {createMemberMessageConverter, createOutboxMessageConverter} from './thread_messages';

it.each([
    ['queued', 'conversation', 'queued'],
    ['sending', 'conversation', 'sending'],
    ['failed', 'conversation', 'failed'],
    ['sent', 'conversation', 'sending'],
    ['sent', 'member', 'sent'],
])('shows a %s outbox message of a %s thread as %s', (state, type, expectedStatus) => {
    const outboxMessage = {state, thread: {type, id: 'thread'}, kind: 'reply', sequence: state === 'sent' ? 1 : null};

    expect(getMessageStatus(createOutboxMessageConverter('omar')(outboxMessage))).toBe(expectedStatus);
});

it('keeps the rows of a member chat when it is converted again', () => {
    const convertMessage = createMemberMessageConverter('omar');
    const messages = [{id: 'first', sequence: 1, from_id: 'huda', body: 'Hello', created_at: 1000}];
    const buildRows = () =>
        buildThreadRows({serverMessages: messages.map(convertMessage), outboxMessages: [], unreadRow: null});

    expect(buildRows()[0]).toBe(buildRows()[0]);
});
