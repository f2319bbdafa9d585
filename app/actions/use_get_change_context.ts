import {useCallback, useEffect, useRef} from 'react';

import type {ChangeContext} from '@domain/conversation_changes';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useCurrentAgent} from '@session/session_context';

/** Returns the function that gives the current `ChangeContext`. It is stable, so that list rows can depend on it. */
export function useGetChangeContext(): () => ChangeContext {
    const actor = useCurrentAgent();
    const agents = useWorkspaceList('agents');
    const teams = useWorkspaceList('teams');
    const labels = useWorkspaceList('labels');
    const documentsRef = useRef({actor, agents, teams, labels});
    useEffect(() => {
        // The actor can take a conversation before the list of agents has loaded.
        documentsRef.current = {actor, agents: [actor, ...agents], teams, labels};
    }, [actor, agents, teams, labels]);
    return useCallback(() => ({...documentsRef.current, now: Date.now()}), []);
}
