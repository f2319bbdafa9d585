import {getAuth} from 'firebase-admin/auth';

import {getAdminApp} from './admin_app';

export const PASSWORD = 'test-password';

export async function createLogin(agent, overrides = {}) {
    await getAuth(getAdminApp()).createUser({uid: agent.id, email: agent.email, password: PASSWORD, ...overrides});
}
