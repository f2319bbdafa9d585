import {useQuery} from '@tanstack/react-query';

import {useServices} from '@services/services_context';
import {useIsAppActive} from '@utils/use_is_app_active';

/** Asks the system again whenever the app returns to the foreground. */
export function useIsPushPermissionDenied(): boolean {
    const {push} = useServices();
    const {data: hasPermission} = useQuery({
        queryKey: ['push_permission'],
        queryFn: push.hasPermission,
        enabled: useIsAppActive(),
    });
    return hasPermission === false;
}
