import {reportMessage} from '@test/factories/messaging';
import {createServerContext} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';

const CUSTOMER = {channel_id: 'whatsapp', external_customer_id: '966500000001'};

it.each([
    [{customer_name: null}, 'Noura'],
    [{customer_name: null, customer_phone: null}, 'Noura'],
    [{customer_name: 'Umm Fahad'}, 'Umm Fahad'],
    [{customer_name: '1042'}, '1042'],
])('after a first message with %j, the profile name Noura leaves the name %s', async (firstFields, expectedName) => {
    const context = await createServerContext();
    await reportMessage(context, CUSTOMER, firstFields);

    await reportMessage(context, CUSTOMER, {customer_name: 'Noura'});

    expect(await getDocuments(context, 'contacts')).toMatchObject([{name: expectedName}]);
    expect(await getDocuments(context, 'conversations')).toMatchObject([{contact_name: expectedName}]);
});
