import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {SearchField} from '@components/search_field';
import {GUTTER} from '@theme/dimensions';

import {TabHeader} from '../tab_header';

type Props = ComponentProps<typeof TabHeader> & {searchField: ComponentProps<typeof SearchField>};

const styles = StyleSheet.create({search: {paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10}});

export function SearchableTabHeader({searchField, ...headerProps}: Props) {
    return (
        <>
            <TabHeader {...headerProps} />
            <View style={styles.search}>
                <SearchField {...searchField} />
            </View>
        </>
    );
}
