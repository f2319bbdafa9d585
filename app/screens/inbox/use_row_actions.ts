import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useChangeConversation} from '@actions/use_change_conversation';
import type {AppNavigation} from '@app/routes';
import type {Conversation} from '@domain/conversation';
import type {ConversationChange} from '@domain/conversation_changes';
import {useLocale} from '@i18n/locale_context';
import {usePrimeConversation} from '@queries/inbox/use_prime_conversation';
import type {ConversationSheetPage} from '@screens/shared/conversation_sheets/conversation_sheet';
import {useSession} from '@session/session_context';

import type {RowAction} from './row/row_actions';

export type RowSheetState = {conversationId: string; page: ConversationSheetPage | null};

const UNDO_MESSAGE_KEYS = {
    resolve: 'conversation.resolvedToast',
    reopen: 'conversation.openToast',
    take: 'inbox.takeDone',
} as const;

function getChange(action: keyof typeof UNDO_MESSAGE_KEYS, agentId: string): ConversationChange {
    return action === 'take'
        ? {type: 'assign_agent', value: agentId}
        : {type: 'set_status', value: action === 'resolve' ? 'resolved' : 'open'};
}

/** Runs what a tap, a long press, a swipe or a screen reader asks of a row, and holds the sheet that some of them open. */
export function useRowActions() {
    const navigation = useNavigation<AppNavigation>();
    const {agentId} = useSession();
    const {translate} = useLocale();
    const changeConversation = useChangeConversation();
    const primeConversation = usePrimeConversation();
    const [sheet, setSheet] = useState<RowSheetState | null>(null);

    const runRowAction = useCallback(
        (action: RowAction, conversation: Conversation) => {
            if (action === 'open') {
                primeConversation(conversation);
                navigation.navigate('Conversation', {conversationId: conversation.id});
            } else if (action === 'menu' || action === 'snooze') {
                primeConversation(conversation);
                setSheet({conversationId: conversation.id, page: action});
            } else {
                const undoMessage = translate(UNDO_MESSAGE_KEYS[action], {name: conversation.contact_name});
                changeConversation(conversation, [getChange(action, agentId)], {undoMessage});
            }
        },
        [agentId, changeConversation, navigation, primeConversation, translate],
    );

    return {
        runRowAction,
        sheet,
        closeSheet: () => setSheet((state) => state && {...state, page: null}),
        removeSheet: () => setSheet(null),
    };
}
