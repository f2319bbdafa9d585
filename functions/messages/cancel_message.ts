import {object} from 'yup';

import {documentIdSchema, type Callable} from '../callable';
import {runOptimisticTransaction} from '../optimistic_transaction';
import {claimClientId, getClientIdClaim} from './client_id_claims';

export const cancelMessage: Callable<'cancelMessage'> = {
    audience: 'staff',
    requestSchema: object({client_id: documentIdSchema}),
    handleRequest: (context, {client_id: clientId}) =>
        runOptimisticTransaction(context.firestore, async (batch) => {
            const claim = await getClientIdClaim(context, clientId);
            if (claim) {
                return {outcome: claim.sequence === null ? 'cancelled' : 'already_sent'};
            }
            claimClientId(batch, context, clientId, null);
            return {outcome: 'cancelled'};
        }),
};
