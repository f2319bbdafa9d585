import type {AccessibilityProps} from 'react-native';

import {formatClockTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';

import {MESSAGE_ACTIONS} from './message_actions';
import {useMessageContext} from './message_context';
import {getAuthor} from './thread_directory';
import {getMessageActions, getMessageStatus, type ThreadMessage} from './thread_message';

/** Reads a message as one sentence, and offers what a long press offers. */
export function useMessageAccessibility(message: ThreadMessage): AccessibilityProps {
    const locale = useLocale();
    const {translate} = locale;
    const {directory, capabilities, onAction} = useMessageContext();
    const actions = getMessageActions(message, capabilities);
    const status = getMessageStatus(message);
    const labelParts = [
        getAuthor(message, directory, locale).name,
        message.kind === 'note' && translate('thread.private'),
        message.body,
        formatClockTime(message.created_at),
        status && translate(`thread.${status}`),
    ];
    return {
        accessible: true,
        'aria-label': labelParts.filter(Boolean).join(', '),
        accessibilityActions: actions.map((name) => ({name, label: translate(MESSAGE_ACTIONS[name].labelKey)})),
        onAccessibilityAction: ({nativeEvent}) => {
            const action = actions.find((name) => name === nativeEvent.actionName);
            if (action) {
                onAction(action, message);
            }
        },
    };
}
