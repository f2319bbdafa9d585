import {registerRootComponent} from 'expo';
import {lazy, Suspense} from 'react';
import {Platform} from 'react-native';

import {App} from '@app/app';

// Each platform loads only its own services, because some native modules throw on import in a browser.
const DevApp = lazy(async () => {
    const {services} = await (Platform.OS === 'web'
        ? import('./app/preview/preview_services')
        : import('./app/dev_phone_services'));
    return {default: () => <App services={services} />};
});

registerRootComponent(() => (
    <Suspense>
        <DevApp />
    </Suspense>
));
