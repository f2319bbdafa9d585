import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';

import {Text} from '../text';

const styles = StyleSheet.create({indicator: {minHeight: 48, justifyContent: 'center', paddingHorizontal: 32}});

/** Stands at an end of the list beyond which there are more messages. */
export function PagingIndicator({isOffline}: {isOffline: boolean}) {
    const {colors} = useTheme();
    const {translate} = useLocale();
    return (
        <View style={styles.indicator}>
            {isOffline ? (
                <Text size={12} color='secondaryText' align='center'>
                    {translate('thread.moreWhenOnline')}
                </Text>
            ) : (
                <ActivityIndicator
                    accessible
                    accessibilityLabel={translate('thread.loadingMore')}
                    color={colors.secondaryText}
                />
            )}
        </View>
    );
}
