import {json, Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import {object, string} from 'yup';

import type {ChannelEvent, InboundMessage} from '@functions/channels/channel_event';

import {fetchChannelDeliveries, postCustomerEvent} from './client';
import {composeCustomerMessage, resolveCustomer, type Customer} from './customer_input';
import type {ChannelDelivery} from './protocol';

const MAX_REQUEST_SIZE = '50mb';

const receiptSchema = object({
    client_id: string().required(),
    delivery: string()
        .required()
        .oneOf(['delivered', 'read'] as const),
});

function getThreadKey({channel, identity}: Customer): string {
    return `${channel.workspace_id}/${channel.id}/${identity.external_customer_id}`;
}

function postEvent({channel}: Customer, event: ChannelEvent): Promise<void> {
    return postCustomerEvent({workspace_id: channel.workspace_id, channel_id: channel.id, event});
}

async function getCustomerDeliveries({channel, identity}: Customer): Promise<ChannelDelivery[]> {
    return (await fetchChannelDeliveries(channel.workspace_id)).filter(
        ({channel_id, message}) =>
            channel_id === channel.id && message.external_customer_id === identity.external_customer_id,
    );
}

/** The customer's end, used by the page and by `npm run customer`. Each request names its customer by `CustomerInput`. */
export function createCustomerRoutes(firestore: Firestore): Router {
    const messagesByThreadKey = new Map<string, InboundMessage[]>();
    const getSentMessages = (customer: Customer) => messagesByThreadKey.get(getThreadKey(customer)) ?? [];
    const router = Router();

    router.get('/customer/:address/thread', async (request, response) => {
        const customer = await resolveCustomer(firestore, request.params.address, {...request.query});
        response.json({
            workspace_id: customer.channel.workspace_id,
            channel_name: customer.channel.name,
            sent_messages: getSentMessages(customer),
            deliveries: await getCustomerDeliveries(customer),
        });
    });

    router.post('/customer/:address/messages', json({limit: MAX_REQUEST_SIZE}), async (request, response) => {
        const customer = await resolveCustomer(firestore, request.params.address, request.body);
        const message = await composeCustomerMessage(customer, request.body);
        await postEvent(customer, {type: 'message', ...message});
        messagesByThreadKey.set(getThreadKey(customer), [...getSentMessages(customer), message]);
        response.sendStatus(204);
    });

    router.post('/customer/:address/receipts', json(), async (request, response) => {
        const customer = await resolveCustomer(firestore, request.params.address, request.body);
        await postEvent(customer, {
            type: 'receipt',
            ...receiptSchema.validateSync(request.body, {stripUnknown: true}),
            external_customer_id: customer.identity.external_customer_id,
            failure_code: null,
            external_id: null,
            watermark: null,
        });
        response.sendStatus(204);
    });

    return router;
}
