import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {MAX_INBOX_ROW_COUNT} from '@queries/inbox/inbox_paging';
import type {InboxList} from '@queries/inbox/use_inbox_lists';
import {useTheme} from '@theme/theme_context';

const styles = StyleSheet.create({footer: {minHeight: 72, justifyContent: 'center', padding: 16}});

export function ListFooter({list: {hasMore, loadedLimit, isOffline}}: {list: InboxList}) {
    const {colors} = useTheme();
    const {translate} = useLocale();
    if (!hasMore) {
        return null;
    }
    const isAtLimit = loadedLimit === MAX_INBOX_ROW_COUNT;
    return (
        <View style={styles.footer}>
            {isAtLimit || isOffline ? (
                <Text size={13} color='secondaryText' align='center'>
                    {isAtLimit
                        ? translate('inbox.limitReached', {limit: MAX_INBOX_ROW_COUNT})
                        : translate('inbox.moreWhenOnline')}
                </Text>
            ) : (
                <ActivityIndicator
                    accessible
                    accessibilityLabel={translate('common.loading')}
                    color={colors.secondaryText}
                />
            )}
        </View>
    );
}
