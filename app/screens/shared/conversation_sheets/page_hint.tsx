import {StyleSheet, View} from 'react-native';

import {ListSkeleton} from '@components/skeleton';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import type {LiveData} from '@queries/live/use_live_data';
import {GUTTER} from '@theme/dimensions';

const styles = StyleSheet.create({
    hint: {paddingHorizontal: GUTTER, paddingVertical: 8},
    skeleton: {height: 168},
});

export function PageHint({text}: {text: string}) {
    return (
        <Text size={14} color='secondaryText' style={styles.hint}>
            {text}
        </Text>
    );
}

/** For a list with no rows to show: it is empty, out of reach or still loading. */
export function EmptyListHint({list, emptyText}: {list: LiveData<unknown[]>; emptyText: string}) {
    const {translate} = useLocale();
    if (list.data || list.isOffline) {
        return <PageHint text={list.data ? emptyText : translate('common.offlineBody')} />;
    }
    return (
        <View style={styles.skeleton}>
            <ListSkeleton avatarSize={22} />
        </View>
    );
}
