import {useChangeConversation} from '@actions/use_change_conversation';
import {formatWakeTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';

import type {PageProps} from './page_props';

/** Returns the function that snoozes the conversation, offers Undo and closes the sheet. */
export function useSnooze({conversation, onClose}: PageProps): (wakeTime: number) => void {
    const changeConversation = useChangeConversation();
    const locale = useLocale();
    return (wakeTime) => {
        const time = formatWakeTime(wakeTime, Date.now(), locale);
        changeConversation(conversation, [{type: 'snooze', value: wakeTime}], {
            undoMessage: locale.translate('conversation.snoozedUntil', {time}),
        });
        onClose();
    };
}
