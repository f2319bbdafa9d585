import {AdminError} from './admin_error';
import type {AdminServices} from './admin_services';
import {getAgent, type AgentSelector} from './lookups';

export async function createPasswordLink({firestore, auth}: AdminServices, selector: AgentSelector): Promise<string> {
    const agent = await getAgent(firestore, selector);
    if (!agent.is_active) {
        throw new AdminError(`staff (${agent.email}) is deactivated; run apply-workspace with --reactivate first`);
    }
    return auth.generatePasswordResetLink(agent.email);
}
