import {randomInt, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {getAuth} from 'firebase-admin/auth';
import {parse, stringify} from 'yaml';

import {applyWorkspace} from '@admin/apply_workspace';
import {parseWorkspaceDefinition} from '@admin/parse_workspace_definition';

import {getAdminApp, getAdminFirestore, PROJECT_ID_WITHOUT_TRIGGERS} from './admin_app';

export const EXAMPLE_TEXT = readFileSync(require.resolve('../../admin/workspace.example.yaml'), 'utf8');

export const SECRETS = {
    SIP_PASSWORD_0201: 'line-password',
    META_APP_SECRET: 'app-secret',
    WHATSAPP_ACCESS_TOKEN: 'access-token',
    META_VERIFY_TOKEN: 'verify-token',
    WEBCHAT_SECRET: 'site-secret',
};

export function getAdminServices() {
    return {
        firestore: getAdminFirestore(PROJECT_ID_WITHOUT_TRIGGERS),
        auth: getAuth(getAdminApp(PROJECT_ID_WITHOUT_TRIGGERS)),
    };
}

/** The example file as an editable object, with an address, emails and channel ids of the test's own. */
export function buildWorkspaceFile() {
    const text = EXAMPLE_TEXT.replaceAll('darhome', randomUUID()).replace(/\d{18}/, String(randomInt(2 ** 47)));
    return parse(text, {schema: 'failsafe'});
}

export function applyFile(file, options = {}, environment = SECRETS) {
    return applyWorkspace(getAdminServices(), parseWorkspaceDefinition(stringify(file)), environment, options);
}

export async function provisionWorkspace(file = buildWorkspaceFile()) {
    const result = await applyFile(file);
    const [supervisor, agent] = file.staff.map(({email}) => ({
        id: result.agentIds[email],
        email,
        address: file.workspace.address,
    }));
    return {...getAdminServices(), ...result, file, supervisor, agent};
}
