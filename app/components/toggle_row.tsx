import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import type {IconName} from './icon';
import {OptionRow} from './option_row';
import {Touchable} from './touchable';

type Props = {
    label: string;
    description?: string;
    icon?: IconName;
    value?: string;
    isOn: boolean;
    /** Without it the toggle is locked. */
    onChange?: (isOn: boolean) => void;
};

export const TOGGLE_SIZE = {width: 46, height: 28};

const TRACK_PADDING = 2;
const THUMB_SIZE = TOGGLE_SIZE.height - 2 * TRACK_PADDING;
const THUMB_TRAVEL = TOGGLE_SIZE.width - TOGGLE_SIZE.height;

const useStyles = createStylesHook(({colors}) => ({
    track: {
        ...TOGGLE_SIZE,
        alignItems: 'flex-start',
        padding: TRACK_PADDING,
        borderRadius: TOGGLE_SIZE.height / 2,
        backgroundColor: colors.toggleTrack,
    },
    trackOn: {backgroundColor: colors.primary},
    locked: {opacity: 0.45},
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: THUMB_SIZE / 2,
        backgroundColor: colors.onPrimary,
        boxShadow: `0 1px 2px ${colors.shadow}`,
    },
}));

/** The whole row is the switch. It is drawn here because the system's switch mirrors only after a restart. */
export function ToggleRow({label, description, icon, value, isOn, onChange}: Props) {
    const styles = useStyles();
    const travel = useLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{translateX: withTiming(isOn ? travel : 0, {duration: ANIMATION_DURATION_MS})}],
    }));
    const toggle = (
        <View style={[styles.track, isOn && styles.trackOn, !onChange && styles.locked]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
    const row = <OptionRow label={label} description={description} icon={icon} value={value} trailing={toggle} />;
    if (!onChange) {
        return (
            <View accessible role='switch' aria-checked={isOn} aria-disabled>
                {row}
            </View>
        );
    }
    return (
        <Touchable feedback='highlight' role='switch' aria-checked={isOn} onPress={() => onChange(!isOn)}>
            {row}
        </Touchable>
    );
}
