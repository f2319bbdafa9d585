import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';

import {useShowToast} from '@components/toast/toast_store';
import type {Conversation} from '@domain/conversation';
import type {Macro} from '@domain/macro';
import {useLocale} from '@i18n/locale_context';
import {usePendingChangeQueue} from '@queries/pending_changes';
import {assertOnline} from '@session/authentication';
import {createSessionScopedHook, useSession} from '@session/session_context';

import {useGetChangeContext} from './use_get_change_context';

/** A run keeps its `client_id` until it succeeds, so repeating one whose response was lost sends no second reply. */
const useUnconfirmedClientIds = createSessionScopedHook(() => new Map<string, string>());

export function useRunMacro() {
    const {services, callFunction} = useSession();
    const {submitRequest} = usePendingChangeQueue();
    const unconfirmedClientIds = useUnconfirmedClientIds();
    const getChangeContext = useGetChangeContext();
    const showToast = useShowToast();
    const {translate} = useLocale();

    async function runMacro({conversation, macro}: {conversation: Conversation; macro: Macro}): Promise<void> {
        assertOnline(services);
        const runKey = `${conversation.id}/${macro.id}`;
        const clientId = unconfirmedClientIds.get(runKey) ?? randomUUID();
        unconfirmedClientIds.set(runKey, clientId);
        await submitRequest({
            conversationId: conversation.id,
            changes: macro.actions.filter((action) => action.type !== 'send_reply'),
            context: getChangeContext(),
            sendToServer: () =>
                callFunction('runMacro', {conversation_id: conversation.id, macro_id: macro.id, client_id: clientId}),
        });
        unconfirmedClientIds.delete(runKey);
        showToast({icon: 'check-circle', message: translate('conversation.macroToast', {name: macro.name})});
    }

    return useMutation({mutationFn: runMacro}).mutate;
}
