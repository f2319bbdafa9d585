import {useMutation} from '@tanstack/react-query';

import {useReconnect} from '@queries/live/use_reconnect';

/** The rows are live, so a refresh only replaces the connection that feeds them. */
export function useRefreshInbox() {
    return useMutation({mutationFn: useReconnect()});
}
