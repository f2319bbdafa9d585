import {createDeviceStorage} from '@storage/device_storage';
import {createMemoryKeyValueStore} from '@test/factories/memory_key_value_store';

import {SAVED_ACCOUNTS_FORMAT} from './saved_accounts';

it('opens accounts stored in format version 1', async () => {
    const data = {
        active_account_id: 'darhome_layla',
        accounts: [
            {
                id: 'darhome_layla',
                app_name: 'first-sign-in',
                address: 'chat.darhome.example',
                config: {
                    workspace_id: 'darhome',
                    name: 'Dar Home',
                    functions_region: 'europe-west1',
                    firebase: {apiKey: 'key', projectId: 'project'},
                },
                agent: {id: 'layla', name: 'Layla Haddad', role: 'supervisor', is_active: true},
                workspace: {id: 'darhome', name: 'Dar Home'},
                is_expired: false,
            },
        ],
    };
    const store = createMemoryKeyValueStore();
    await store.setItem('device/accounts', JSON.stringify({version: 1, data}));

    const savedAccounts = await createDeviceStorage(store, 'device').readValue('accounts', SAVED_ACCOUNTS_FORMAT);

    expect(savedAccounts).toEqual(data);
});
