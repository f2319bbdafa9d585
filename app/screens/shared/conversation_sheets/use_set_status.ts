import {useChangeConversation} from '@actions/use_change_conversation';
import type {Conversation, Status} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';

/** Returns the function that sets the status and offers Undo. */
export function useSetStatus(conversation: Conversation): (status: Exclude<Status, 'snoozed'>) => void {
    const changeConversation = useChangeConversation();
    const {translate} = useLocale();
    return (status) =>
        changeConversation(conversation, [{type: 'set_status', value: status}], {
            undoMessage: translate(`conversation.${status}Toast`, {name: conversation.contact_name}),
        });
}
