import {CHANNEL_TYPES} from '@domain/channel';
import {createWorkspace, getDocuments} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

import {postCustomerInput} from './client';

const INPUT = {channel: 'whatsapp', name: 'Salma Idris', phone: '٠٥٠ ٠٠٠ ٠٠٩٩', text: 'Is it in stock?'};

it.each(CHANNEL_TYPES)('opens a conversation on %s', async (channel) => {
    const workspace = await createWorkspace();

    await postCustomerInput(`https://${workspace.address}/`, {...INPUT, channel});

    expect(await getDocuments(workspace, 'conversations')).toMatchObject([
        {channel, contact_name: INPUT.name, last_message: {text: INPUT.text}},
    ]);
});

it("copies the customer's file to the media store, through the trigger", async () => {
    const workspace = await createWorkspace();

    await postCustomerInput(workspace.address, {...INPUT, sample: 'quote'});

    await waitUntil(async () =>
        expect(await getDocuments(workspace, 'attachments')).toMatchObject([{state: 'stored'}]),
    );
});

it.each([
    [{channel: 'sms'}, 'channel must be one of'],
    [{phone: '12'}, 'phone (12) must be a phone number'],
    [{channel: 'webchat', name: ' '}, 'name is required'],
    [{text: ' '}, 'a message needs text'],
    [{sample: 'sofa'}, 'sample must be one of'],
])('refuses %j', async (overrides, expectedMessage) => {
    const {address} = await createWorkspace();

    await expect(postCustomerInput(address, {...INPUT, ...overrides})).rejects.toThrow(expectedMessage);
});

it('refuses an unknown workspace', async () => {
    await expect(postCustomerInput('unknown.example', INPUT)).rejects.toThrow('no workspace has the address');
});
