import type {ChannelType} from '@domain/channel';
import type {ConversationChange} from '@domain/conversation_changes';
import type {MessageContent, MessageKind} from '@domain/message';

import type {SampleName} from '../stand_in/samples';
import type {StaffName} from './logins';

export const MINUTE_MS = 60_000;

/** In minutes, the unit of every time in a script. */
export const HOUR = 60;
export const DAY = 24 * HOUR;

type CustomerExtras = {sample?: SampleName; content?: MessageContent};
type AgentExtras = {sample?: SampleName; mentions?: StaffName[]};

/** In `changes`, a label is named by title, a team by name, an agent by `StaffName`, a wake time by minutes from now. */
export type Step = {minutesAgo: number} & (
    | ({type: 'customer_message'; body: string} & CustomerExtras)
    | ({type: 'agent_message'; actor: StaffName; kind: MessageKind; body: string} & AgentExtras)
    | {type: 'update'; actor: StaffName; changes: ConversationChange[]}
    | {type: 'read'; actor: StaffName}
);

/** `customer` is a name. One that is listed in `contacts.ts` has that contact's details. */
export type ConversationScript = {customer: string; channel: ChannelType; steps: Step[]};

export function receiveMessage(minutesAgo: number, body: string, extras: CustomerExtras = {}): Step {
    return {type: 'customer_message', minutesAgo, body, ...extras};
}

export function sendReply(minutesAgo: number, actor: StaffName, body: string, sample?: SampleName): Step {
    return {type: 'agent_message', kind: 'reply', minutesAgo, actor, body, sample};
}

export function addNote(minutesAgo: number, actor: StaffName, body: string, mentions: StaffName[] = []): Step {
    return {type: 'agent_message', kind: 'note', minutesAgo, actor, body, mentions};
}

export function applyChanges(minutesAgo: number, actor: StaffName, ...changes: ConversationChange[]): Step {
    return {type: 'update', minutesAgo, actor, changes};
}

export function resolveConversation(minutesAgo: number, actor: StaffName): Step {
    return applyChanges(minutesAgo, actor, {type: 'set_status', value: 'resolved'});
}

export function markRead(minutesAgo: number, actor: StaffName): Step {
    return {type: 'read', minutesAgo, actor};
}
