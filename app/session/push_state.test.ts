import {createDeviceStorage} from '@storage/device_storage';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {PUSH_STATE_FORMAT} from './push_state';

it('opens a state stored in format version 1', async () => {
    const data = {
        device_id: 'device',
        registrations: [{app_name: 'first-sign-in', token: 'token'}],
        is_token_obsolete: true,
        has_requested_permission: true,
    };
    const store = createMemoryKeyValueStore();
    await store.setItem('device/push', JSON.stringify({version: 1, data}));

    const state = await createDeviceStorage(store, 'device').readValue('push', PUSH_STATE_FORMAT);

    expect(state).toEqual({...data, pending_deletions: []});
});
