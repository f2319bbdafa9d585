import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useRefreshInbox} from '@actions/use_refresh_inbox';
import {useTheme} from '@theme/theme_context';

/** Returns the element for a scroll view's `refreshControl`. */
export function useRefreshControl() {
    const {colors} = useTheme();
    const refresh = useRefreshInbox();
    // `refresh.isPending` is set a moment later, by when the native control would have retracted.
    const [isRefreshing, setIsRefreshing] = useState(false);

    function refreshInbox(): void {
        setIsRefreshing(true);
        refresh.mutate(undefined, {onSettled: () => setIsRefreshing(false)});
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshInbox}
            tintColor={colors.secondaryText}
            colors={[colors.link]}
            progressBackgroundColor={colors.tabBar}
        />
    );
}
