import type {Agent} from '@domain/agent';
import {MAX_MENTIONS_PER_NOTE} from '@domain/limits';
import {findMentions} from '@domain/mention_text';
import {hasCustomerAccess} from '@domain/permissions';
import {sortByName} from '@utils/sort_by_name';

export function getMentionableAgents(agents: Agent[], authorId: string): Agent[] {
    const colleagues = agents.filter((agent) => hasCustomerAccess(agent) && agent.id !== authorId);
    return sortByName(colleagues, ({name}) => name);
}

/** The agents whose `@Full Name` is in `text`. Agents who share a name are all mentioned. */
export function findMentionedAgentIds(text: string, agents: Agent[]): string[] {
    const names = agents.map(({name}) => name);
    const mentionedNames = new Set(findMentions(text, names).map(({name}) => name));
    return agents
        .filter(({name}) => mentionedNames.has(name))
        .map(({id}) => id)
        .slice(0, MAX_MENTIONS_PER_NOTE);
}
