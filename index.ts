import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createElement} from 'react';

import {createPhoneServices} from '@adapters/phone_services';
import {App} from '@app/app';

void preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => createElement(App, {services}));
