import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Divider} from '../divider';
import {Icon, type IconName} from '../icon';
import {Text} from '../text';
import {useAnnouncement} from '../use_announcement';

type Props<Item> = {
    items: Item[];
    renderItem: (item: Item) => ReactElement;
    emptyIcon: IconName;
    emptyMessage: string;
};

/** Ends in the middle of a row, which shows that the list scrolls. */
const MAX_HEIGHT = 258;

const useStyles = createStylesHook(({colors}) => ({
    card: {
        flexShrink: 1,
        maxHeight: MAX_HEIGHT,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADII.card,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
        boxShadow: `0 2px 12px ${colors.shadow}`,
    },
    list: {flexGrow: 0, borderRadius: RADII.card},
    empty: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14},
    emptyMessage: {flex: 1},
}));

/** A FlatList, because the card takes its height from the rows and a FlashList cannot supply one. */
export function SuggestionList<Item extends {id: string}>({items, renderItem, emptyIcon, emptyMessage}: Props<Item>) {
    const styles = useStyles();
    useAnnouncement(items.length === 0 ? emptyMessage : null);
    return (
        <View testID='composer.suggestions' style={styles.card}>
            {items.length > 0 ? (
                <FlatList
                    data={items}
                    renderItem={({item}) => renderItem(item)}
                    ItemSeparatorComponent={Divider}
                    keyboardShouldPersistTaps='always'
                    style={styles.list}
                />
            ) : (
                <View style={styles.empty}>
                    <Icon name={emptyIcon} size={20} />
                    <Text size={14} color='secondaryText' style={styles.emptyMessage}>
                        {emptyMessage}
                    </Text>
                </View>
            )}
        </View>
    );
}
