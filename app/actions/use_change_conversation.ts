import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useShowToast} from '@components/toast/toast_store';
import type {Conversation} from '@domain/conversation';
import {applyConversationChanges, type ConversationChange} from '@domain/conversation_changes';
import {useLocale} from '@i18n/locale_context';
import {usePendingChangeQueue} from '@queries/pending_changes';
import {assertOnline} from '@session/authentication';
import {useSession} from '@session/session_context';

import {getUndoChanges} from './undo_changes';
import {useGetChangeContext} from './use_get_change_context';

type Variables = {conversation: Conversation; changes: ConversationChange[]; undoMessage?: string};

/**
 * Returns the function that shows `changes` at once, sends them, and rolls them back with the reason if they are
 * refused. With `undoMessage` it also shows a toast whose Undo restores the status and the assignee.
 */
export function useChangeConversation() {
    const {services, callFunction} = useSession();
    const {submitRequest} = usePendingChangeQueue();
    const getChangeContext = useGetChangeContext();
    const showToast = useShowToast();
    const {translate} = useLocale();

    function showUndoToast(message: string, before: Conversation, after: Conversation): void {
        const canUndo = getUndoChanges(before, after, getChangeContext()).length > 0;
        // Computed again on press, since the earlier wake time can pass while the toast shows.
        const undoChanges = () =>
            mutate({conversation: after, changes: getUndoChanges(before, after, getChangeContext())});
        showToast({
            icon: 'check-circle',
            message,
            action: canUndo ? {label: translate('common.undo'), onPress: undoChanges} : undefined,
        });
    }

    async function submitChanges({conversation, changes, undoMessage}: Variables): Promise<void> {
        assertOnline(services);
        const context = getChangeContext();
        const result = applyConversationChanges(conversation, changes, context);
        if (result.events.length === 0) {
            return;
        }
        if (undoMessage) {
            showUndoToast(undoMessage, conversation, result.conversation);
        }
        await submitRequest({
            conversationId: conversation.id,
            changes,
            context,
            sendToServer: () => callFunction('updateConversation', {conversation_id: conversation.id, changes}),
        });
    }

    const {mutate} = useMutation({mutationFn: submitChanges});
    return useCallback(
        (conversation: Conversation, changes: ConversationChange[], options?: {undoMessage?: string}) =>
            mutate({conversation, changes, ...options}),
        [mutate],
    );
}
