import {createPhoneServices} from '@adapters/phone_services';
import {securePersistence} from '@adapters/secure_persistence';
import type {AppServices} from '@services/app_services';

import {createEmulatorServices} from './emulator_services';
import {createFakePhoneLine} from './fake_phone_line';
import {createFakePush} from './fake_push';
import {createFakeMediaStore} from './media/fake_media_store';

const phoneServices = createPhoneServices();

/** A development build on a phone: the real device adapters, with stand-ins for the servers. */
export const services: AppServices = {
    ...phoneServices,
    ...createEmulatorServices(securePersistence),
    media: {...phoneServices.media, createMediaStore: createFakeMediaStore},
    loadPhoneLine: createFakePhoneLine().loadPhoneLine,
    push: createFakePush(phoneServices.network).gateway,
};
