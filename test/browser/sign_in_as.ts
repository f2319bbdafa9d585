import {createLogin, PASSWORD} from '../factories/login';
import {updateDocument} from '../factories/workspace';

/** Signs in to a workspace that a test or a scene has created, in the language of the preview. */
export async function signInAs({language, signIn}, workspace, agent) {
    await updateDocument(workspace, 'agents', agent.id, {language});
    await createLogin(agent);
    await signIn({address: workspace.address, email: agent.email, password: PASSWORD});
}
