import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';

import type {TemplateSelection} from '@domain/callables';
import {useSession} from '@session/session_context';

/** `client_id` changes only after a success, so a retry after a lost response sends no second message. */
export function useStartConversation(contactId: string) {
    const {callFunction} = useSession();
    const [clientId, setClientId] = useState(() => randomUUID());
    return useMutation({
        mutationFn: (template: TemplateSelection) =>
            callFunction('startConversation', {contact_id: contactId, client_id: clientId, template}),
        onSuccess: () => setClientId(randomUUID()),
    });
}
