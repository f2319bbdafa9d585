import {object} from 'yup';

import {DomainError} from '@domain/errors';

import type {Callable} from '../callable';
import {getLineSecrets} from '../secrets';

export const getLineCredentials: Callable<'getLineCredentials'> = {
    audience: 'staff',
    requestSchema: object({}).noUnknown().required(),
    async handleRequest(context) {
        const {id, extension} = context.caller;
        if (extension === null) {
            throw new DomainError('no_extension', `agent (${id}) has no extension`);
        }
        const credentials = (await getLineSecrets(context).doc(id).get()).data();
        // The secret of a previous extension would register the agent on a line that is now a colleague's.
        if (credentials?.extension !== extension) {
            throw new DomainError('line_not_configured', `agent (${id}) has no secret for extension (${extension})`);
        }
        return credentials;
    },
};
