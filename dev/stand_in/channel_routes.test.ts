import {randomUUID} from 'node:crypto';

import {fetchChannelDeliveries, postChannelDelivery, setChannelBehavior} from './client';
import {CHANNEL_OUTCOMES} from './protocol';

const buildChannel = () => ({id: 'whatsapp', type: 'whatsapp', workspace_id: randomUUID()});

it('records a repeated message both times', async () => {
    const channel = buildChannel();
    const message = {client_id: randomUUID(), body: 'أهلًا <b>'};

    await postChannelDelivery(channel, message);
    await postChannelDelivery(channel, message);

    expect(await fetchChannelDeliveries(channel.workspace_id)).toMatchObject([{message}, {message}]);
});

it.each(CHANNEL_OUTCOMES)('answers with the outcome %s when told to', async (outcome) => {
    const channel = buildChannel();
    await setChannelBehavior(channel.workspace_id, {outcome});

    expect(await postChannelDelivery(channel, {body: 'Hello'})).toMatchObject({outcome});
});
