import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {createFunctions} from '@functions/create_functions';

import {createStandInEventFunction} from './receive_stand_in_event';
import {createStandInServices} from './stand_in_services';
import {createBareUpdateFunction} from './write_bare_update';

const services = createStandInServices(getFirestore(initializeApp()));

module.exports = {
    ...createFunctions(() => services),
    receiveStandInEvent: createStandInEventFunction(services),
    writeBareUpdate: createBareUpdateFunction(services.firestore),
};
