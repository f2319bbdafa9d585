import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import type {Paging} from '@queries/paging';
import {GUTTER} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';

const styles = StyleSheet.create({footer: {alignItems: 'center', padding: GUTTER}});

/** Ends a list while its next page loads, or has failed to. */
export function PagingFooter({hasMore, error, loadMore}: Paging) {
    const {translate, describeError} = useLocale();
    const {colors} = useTheme();
    if (!hasMore) {
        return null;
    }
    return (
        <View style={styles.footer}>
            {error ? (
                <>
                    <Text size={14} color='secondaryText' align='center'>
                        {describeError(error)}
                    </Text>
                    <Button variant='text' label={translate('common.retry')} onPress={loadMore} />
                </>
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
