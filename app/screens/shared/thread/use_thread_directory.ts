import {replaceEqualDeep} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import type {Participant, ThreadDirectory} from '@components/message_list/thread_directory';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useSession, useWorkspace} from '@session/session_context';

/** Keeps its identity until a name changes, so that a colleague's change of availability re-renders no bubble. */
export function useThreadDirectory({name, imageUrl}: Participant): ThreadDirectory {
    const {agentId} = useSession();
    const workspace = useWorkspace();
    const agents = useWorkspaceList('agents');
    const teams = useWorkspaceList('teams');
    const labels = useWorkspaceList('labels');
    const latestDirectory = useMemo(
        (): ThreadDirectory => ({
            currentAgentId: agentId,
            contact: {name, imageUrl},
            workspaceName: workspace.name,
            defaultRegion: workspace.default_region,
            agentsById: Object.fromEntries(
                agents.map((agent) => [agent.id, {name: agent.name, imageUrl: agent.avatar_url}]),
            ),
            teamNamesById: Object.fromEntries(teams.map((team) => [team.id, team.name])),
            labelTitlesById: Object.fromEntries(labels.map((label) => [label.id, label.title])),
        }),
        [agentId, name, imageUrl, workspace, agents, teams, labels],
    );

    const [previousDirectory, setPreviousDirectory] = useState(latestDirectory);
    const directory = useMemo(
        () => replaceEqualDeep(previousDirectory, latestDirectory),
        [previousDirectory, latestDirectory],
    );
    if (directory !== previousDirectory) {
        setPreviousDirectory(directory);
    }
    return directory;
}
