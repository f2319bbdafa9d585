import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';

import {Icon} from '@components/icon';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {useTheme} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {
    ROW_ACTION_LABEL_KEYS,
    SWIPE_ACTION_STYLES,
    SWIPE_ACTION_WIDTH,
    type SwipeAction,
    type SwipeActions,
} from './row_actions';

type Props = {
    edge: keyof SwipeActions;
    actions: SwipeAction[];
    offset: SharedValue<number>;
    onAction: (action: SwipeAction) => void;
};

const styles = StyleSheet.create({
    panel: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
    start: {start: 0, flexDirection: 'row'},
    end: {end: 0, flexDirection: 'row-reverse'},
    button: {width: SWIPE_ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2},
    outermostButton: {flexGrow: 1},
});

/** Fills the gap that the row leaves at one edge. The outermost button takes any extra width. */
export function SwipeButtons({edge, actions, offset, onAction}: Props) {
    const {colors} = useTheme();
    const {translate} = useLocale();
    const widthStyle = useAnimatedStyle(() => ({width: Math.max(0, edge === 'start' ? offset.get() : -offset.get())}));
    return (
        <Animated.View style={[styles.panel, styles[edge], widthStyle]}>
            {actions.map((action, index) => (
                <Touchable
                    key={action}
                    aria-label={translate(ROW_ACTION_LABEL_KEYS[action])}
                    onPress={() => onAction(action)}
                    style={[
                        styles.button,
                        index === 0 && styles.outermostButton,
                        {backgroundColor: colors[SWIPE_ACTION_STYLES[action].background]},
                    ]}
                >
                    <Icon name={SWIPE_ACTION_STYLES[action].icon} size={22} color='onPrimary' />
                    <Text
                        size={12}
                        weight='medium'
                        color='onPrimary'
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                        {translate(ROW_ACTION_LABEL_KEYS[action])}
                    </Text>
                </Touchable>
            ))}
        </Animated.View>
    );
}
