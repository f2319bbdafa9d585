import {onAuthStateChanged} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import {useEffect, useEffectEvent} from 'react';

import type {Agent} from '@domain/agent';
import type {Workspace} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {listenToDocument} from '@queries/live/live_source';
import {useLiveData} from '@queries/live/use_live_data';
import {throwDomainError} from '@session/firebase_errors';
import {getCollection, getWorkspaceReference} from '@session/references';
import {useSession, useSessionManager} from '@session/session_context';

/** Keeps the saved account equal to the server's documents, and ends the session when the server rejects it. */
export function useAccountSync(): void {
    const session = useSession();
    const {accountId, agentId, auth, initialAccount, reportError} = session;
    const {expireAccount, updateAccount} = useSessionManager();
    const {language} = useLocale();

    const getAgentReference = () => doc(getCollection(session, 'agents'), agentId);
    const {data: agent} = useLiveData<Agent | null>({
        key: ['own_agent'],
        listen: (observer) => listenToDocument(getAgentReference(), observer),
    });
    const {data: workspace} = useLiveData<Workspace | null>({
        key: ['workspace'],
        listen: (observer) => listenToDocument(getWorkspaceReference(session), observer),
    });

    // Firebase signs the user out when a token refresh is rejected, and never because of the network.
    useEffect(() => {
        return onAuthStateChanged(auth, (user) => {
            if (!user) {
                expireAccount(initialAccount).catch(reportError);
            }
        });
    }, [auth, expireAccount, initialAccount, reportError]);

    useEffect(() => {
        if (agent?.is_active) {
            void updateAccount(accountId, {agent});
        } else if (agent !== undefined) {
            expireAccount(initialAccount).catch(reportError);
        }
    }, [agent, accountId, expireAccount, initialAccount, reportError, updateAccount]);

    useEffect(() => {
        if (workspace) {
            void updateAccount(accountId, {workspace});
        }
    }, [workspace, accountId, updateAccount]);

    // Pushes are worded in agent.language. It is not watched, or two devices in two languages would overwrite it in turn.
    const publishLanguage = useEffectEvent(() => {
        if (agent?.is_active && agent.language !== language) {
            updateDoc(getAgentReference(), {language}).catch(throwDomainError).catch(reportError);
        }
    });
    const hasAgent = agent !== undefined;
    useEffect(() => publishLanguage(), [language, hasAgent]);
}
