import {randomUUID} from 'node:crypto';

import {fetchPushNotifications, postPushNotifications} from './client';

it('returns the notifications of one token after the skipped ones', async () => {
    const registration = {token: randomUUID()};
    await postPushNotifications([
        {registration, title: 'First'},
        {registration: {token: randomUUID()}, title: 'Other device'},
        {registration, title: 'Second'},
    ]);

    expect(await fetchPushNotifications(registration.token, 1)).toEqual([{registration, title: 'Second'}]);
});
