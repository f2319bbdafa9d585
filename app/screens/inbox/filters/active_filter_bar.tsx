import {ScrollView, View} from 'react-native';

import {Button} from '@components/button';
import {Chip} from '@components/chip';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxFilters} from '@queries/inbox/inbox_view';
import {GUTTER} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import type {ActiveFilter} from './active_filters';

type Props = {activeFilters: ActiveFilter[]; onChangeFilters: (changes: Partial<InboxFilters>) => void};

const useStyles = createStylesHook(({colors}) => ({
    bar: {flexDirection: 'row', alignItems: 'center', marginTop: -6, paddingEnd: GUTTER},
    chips: {alignItems: 'center', gap: 8, paddingStart: GUTTER, paddingEnd: 8, paddingVertical: 8},
    separator: {width: 1, height: 28, marginEnd: 12, backgroundColor: colors.divider},
}));

export function ActiveFilterBar({activeFilters, onChangeFilters}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <View style={styles.bar}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                {activeFilters.map(({key, name, removal}) => (
                    <Chip
                        key={key}
                        isSmall
                        label={name}
                        accessibilityLabel={translate('inbox.removeFilter', {name})}
                        trailingIcon='close'
                        onPress={() => onChangeFilters(removal)}
                    />
                ))}
            </ScrollView>
            <View style={styles.separator} />
            <Button variant='text' label={translate('common.clear')} onPress={() => onChangeFilters(DEFAULT_FILTERS)} />
        </View>
    );
}
