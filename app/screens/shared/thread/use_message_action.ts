import {useCallback} from 'react';

import {useCopyText} from '@actions/use_copy_text';
import {useRetryDelivery} from '@actions/use_retry_delivery';
import type {MessageAction, ThreadMessage} from '@components/message_list/thread_message';
import {buildMessagePreview} from '@domain/message';
import type {ThreadReference} from '@outbox/outbox_message';
import {useDrafts} from '@outbox/use_drafts';
import {useOutbox} from '@outbox/use_outbox';

export function useMessageAction(
    {type, id}: ThreadReference,
    canReply: boolean,
): (action: MessageAction, message: ThreadMessage) => void {
    const outbox = useOutbox();
    const drafts = useDrafts();
    const copyText = useCopyText();
    const retryDelivery = useRetryDelivery();

    return useCallback(
        (action, message) => {
            const {sequence} = message;
            if (action === 'copy') {
                copyText(message.body);
            } else if (sequence === null) {
                void (action === 'retry' ? outbox.retryMessage(message.id) : outbox.deleteMessage(message.id));
            } else if (action === 'retry') {
                retryDelivery({conversation_id: id, message_id: message.id});
            } else if (action === 'quote') {
                const thread = {type, id};
                // A note may be quoted only in another note, where the customer cannot see it.
                // While replies are blocked, only Note mode has an input that can show the quote.
                const mode = message.kind === 'note' || !canReply ? 'note' : drafts.getDraft(thread).mode;
                drafts.setMode(thread, mode);
                drafts.updateContent(thread, mode, {quote: buildMessagePreview({...message, sequence})});
            }
        },
        [canReply, copyText, drafts, id, outbox, retryDelivery, type],
    );
}
