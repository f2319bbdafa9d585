import {randomUUID} from 'node:crypto';

import {STAND_IN_URL} from '../addresses';
import {postPushNotifications} from './client';

it('returns the notifications of one token that follow the first `after`', async () => {
    const registration = {token: randomUUID()};
    await postPushNotifications([
        {registration, title: 'First'},
        {registration: {token: randomUUID()}, title: 'Other device'},
        {registration, title: 'Second'},
    ]);

    const response = await fetch(`${STAND_IN_URL}/push/${registration.token}?after=1`);

    expect(await response.json()).toEqual([{registration, title: 'Second'}]);
});
