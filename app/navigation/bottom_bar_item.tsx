import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {CountBadge} from '@components/count_badge';
import {Icon} from '@components/icon';
import {getCompaction} from '@components/keyboard/bottom_bar_geometry';
import {useKeyboardHeight} from '@components/keyboard/keyboard_height';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {DISABLED_OPACITY} from '@theme/dimensions';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import type {Tab} from './tabs';

type Props = {
    tab: Tab;
    isSelected: boolean;
    /** A greyed tab can still be pressed; its screen explains why it is unavailable. */
    isGreyed: boolean;
    unreadCount: number;
    onPress: () => void;
};

const ICON_SIZE = 26;
const COMPACT_ICON_SIZE = 22;

const styles = StyleSheet.create({
    item: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    greyed: {opacity: DISABLED_OPACITY},
    badge: {position: 'absolute', top: -3, start: ICON_SIZE - 6},
});

export function BottomBarItem({tab, isSelected, isGreyed, unreadCount, onPress}: Props) {
    const {translate} = useLocale();
    const keyboardHeight = useKeyboardHeight();
    const iconStyle = useAnimatedStyle(() => ({
        transform: [{scale: 1 - (1 - COMPACT_ICON_SIZE / ICON_SIZE) * getCompaction(keyboardHeight.get())}],
    }));

    const label = translate(tab.labelKey);
    const spokenParts = [
        label,
        isGreyed && translate('tabs.unavailable'),
        unreadCount > 0 && translate('common.unreadCount', {count: unreadCount}),
    ];
    const color = isSelected ? 'link' : 'secondaryText';
    return (
        <Touchable
            role='tab'
            aria-label={spokenParts.filter(Boolean).join(', ')}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.item, isGreyed && styles.greyed]}
        >
            <View>
                <Animated.View style={iconStyle}>
                    <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={ICON_SIZE} color={color} />
                </Animated.View>
                <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <Text
                size={11}
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                align='center'
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
                {label}
            </Text>
        </Touchable>
    );
}
