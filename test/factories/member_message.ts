import {randomUUID} from 'node:crypto';

import {sendMemberMessage} from '@functions/member_messages/send_member_message';

import {invokeAs} from './server_context';

/** Sends a member message from `workspace.colleague` to `workspace.agent`. */
export function sendAsColleague(workspace, body) {
    const request = {client_id: randomUUID(), to_id: workspace.agent.id, body};
    return invokeAs({...workspace, getCurrentTime: Date.now}, workspace.colleague, sendMemberMessage, request);
}
