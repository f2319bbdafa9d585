import {array, object, string, type Schema} from 'yup';

import type {DeletePushRegistrationsRequest} from '@domain/notification';

import {documentIdSchema, validateRequest} from '../callable';
import {getCollection} from '../collections';
import type {ServerServices} from '../services';

/** Equal to the limit in firestore.rules. */
const MAX_TOKEN_LENGTH = 4096;
const MAX_KEPT_AGENT_COUNT = 100;

const requestSchema: Schema<DeletePushRegistrationsRequest> = object({
    workspace_id: documentIdSchema,
    token: string().required().max(MAX_TOKEN_LENGTH),
    kept_agent_ids: array(documentIdSchema).required().max(MAX_KEPT_AGENT_COUNT),
}).required();

/**
 * Serves a device whose session has ended, so it needs no sign-in. `token` proves ownership, because no other client
 * can read it. The response does not reveal whether a registration existed.
 */
export async function deletePushRegistrations({firestore}: ServerServices, data: unknown): Promise<null> {
    const {workspace_id: workspaceId, token, kept_agent_ids: keptAgentIds} = validateRequest(requestSchema, data);
    const {docs} = await getCollection({firestore, workspaceId}, 'pushRegistrations').where('token', '==', token).get();
    const obsoleteSnapshots = docs.filter((snapshot) => !keptAgentIds.includes(snapshot.data().agent_id));
    await Promise.all(obsoleteSnapshots.map(({ref}) => ref.delete()));
    return null;
}
