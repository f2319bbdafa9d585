import type {Agent} from '@domain/agent';
import {MAX_MENTIONS_PER_NOTE} from '@domain/limits';
import {hasCustomerAccess} from '@domain/permissions';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Sorted by name. */
export function getMentionableAgents(agents: Agent[], authorId: string): Agent[] {
    return agents
        .filter((agent) => hasCustomerAccess(agent) && agent.id !== authorId)
        .sort((first, second) => first.name.localeCompare(second.name));
}

/** Finds each `@Full Name` in `text`. Where one name begins with another, the longer one is meant. */
export function findMentionedAgentIds(text: string, agents: Agent[]): string[] {
    const agentIds = new Set<string>();
    for (const {index} of text.matchAll(/@/g)) {
        const isNamed = ({name}: Agent) =>
            text.startsWith(name, index + 1) && !WORD_CHARACTER.test(text.charAt(index + 1 + name.length));
        const isInsideAddress = /\w/.test(text.charAt(index - 1));
        const namedAgents = isInsideAddress ? [] : agents.filter(isNamed);
        const longestLength = Math.max(...namedAgents.map(({name}) => name.length));
        namedAgents.filter(({name}) => name.length === longestLength).forEach(({id}) => agentIds.add(id));
    }
    return [...agentIds].slice(0, MAX_MENTIONS_PER_NOTE);
}
