import {useSyncExternalStore} from 'react';

import {createRequiredContext} from '@utils/required_context';

import type {AppServices} from './app_services';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');

export function useIsOnline(): boolean {
    const {network} = useServices();
    return useSyncExternalStore(network.subscribe, network.isOnline);
}
