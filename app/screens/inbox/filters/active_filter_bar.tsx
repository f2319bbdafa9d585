import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {Chip} from '@components/chip';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxFilters} from '@queries/inbox/inbox_view';
import {GUTTER} from '@theme/dimensions';

import type {ActiveFilter} from './active_filters';

type Props = {activeFilters: ActiveFilter[]; onChangeFilters: (changes: Partial<InboxFilters>) => void};

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -6, paddingEnd: GUTTER},
    chips: {alignItems: 'center', gap: 8, paddingStart: GUTTER, paddingVertical: 8},
});

export function ActiveFilterBar({activeFilters, onChangeFilters}: Props) {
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
            <Button variant='text' label={translate('common.clear')} onPress={() => onChangeFilters(DEFAULT_FILTERS)} />
        </View>
    );
}
