import {createDocument} from './workspace';

/** By default an answered outgoing call of the workspace's agent. */
export function createCallLog(workspace, overrides = {}) {
    return createDocument(workspace, 'callLogs', {
        agent_id: workspace.agent.id,
        direction: 'out',
        number: '+966500000001',
        started_at: Date.now(),
        duration_s: 192,
        outcome: 'answered',
        ...overrides,
    });
}
