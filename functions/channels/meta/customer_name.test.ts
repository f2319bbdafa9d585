import {buildInboundMessage} from '@test/factories/documents';
import {createServerContext} from '@test/factories/server_context';
import {createConversation} from '@test/factories/workspace';
import {connectChannel} from '@test/server/channel_fixtures';
import {startJsonServer} from '@test/server/loopback_server';

import {addCustomerName} from './customer_name';

it('looks the profile up again for a customer who still has a fallback name', async () => {
    const context = await createServerContext();
    const {channel} = await connectChannel(context, 'messenger');
    const graph = await startJsonServer({name: 'Noura'}, 200);
    const {external_customer_id} = await createConversation(context, {channel: 'messenger', contact_name: '#482913'});
    const event = {type: 'message', ...buildInboundMessage({external_customer_id, customer_name: null})};

    const namedEvent = await addCustomerName({firestore: context.firestore, baseUrl: graph.url}, channel, event);

    expect(namedEvent.customer_name).toBe('Noura');
});
