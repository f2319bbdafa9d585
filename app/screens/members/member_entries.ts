import type {Agent} from '@domain/agent';
import {getMemberChatId, type MemberChat} from '@domain/member_chat';
import {findMatchRanges, matchesSearchQuery} from '@domain/search_text';
import type {Team} from '@domain/workspace';
import {sortByName} from '@utils/sort_by_name';

export type MemberEntry = {
    member: Agent;
    chatId: string;
    teamNames: string[];
    lastMessage: MemberChat['last_message'] | undefined;
};

type Sources = {agentId: string; agents: Agent[]; teams: Team[]; chats: MemberChat[]};

function compareEntries(first: MemberEntry, second: MemberEntry): number {
    return (
        (second.lastMessage?.created_at ?? 0) - (first.lastMessage?.created_at ?? 0) ||
        Number(first.member.availability === 'offline') - Number(second.member.availability === 'offline')
    );
}

/** The active colleagues of `agentId`: latest chat first, then those who are not offline, then by name. */
export function buildMemberEntries({agentId, agents, teams, chats}: Sources): MemberEntry[] {
    const chatsById = new Map(chats.map((chat) => [chat.id, chat]));
    const teamNamesByMemberId = new Map<string, string[]>();
    for (const team of teams) {
        for (const memberId of team.member_ids) {
            teamNamesByMemberId.set(memberId, [...(teamNamesByMemberId.get(memberId) ?? []), team.name]);
        }
    }
    return sortByName(agents, ({name}) => name)
        .filter((member) => member.is_active && member.id !== agentId)
        .map((member) => {
            const chatId = getMemberChatId(agentId, member.id);
            const lastMessage = chatsById.get(chatId)?.last_message;
            return {member, chatId, teamNames: teamNamesByMemberId.get(member.id) ?? [], lastMessage};
        })
        .sort(compareEntries);
}

/** A row has room for one team: the one that `query` matches, or else the first. */
export function selectTeamName(teamNames: string[], query: string): string | undefined {
    return teamNames.find((name) => findMatchRanges(name, query).length > 0) ?? teamNames[0];
}

export function filterMemberEntries(entries: MemberEntry[], query: string): MemberEntry[] {
    if (query === '') {
        return entries;
    }
    return entries.filter(({member, teamNames}) =>
        matchesSearchQuery([member.name, ...teamNames, member.extension].join('\n'), query),
    );
}
