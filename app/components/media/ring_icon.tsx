import {View} from 'react-native';

import {MIN_TOUCH_TARGET} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Icon, type IconName} from '../icon';

const RING_SIZE = 32;

/** Makes the control around a `RingIcon` a full touch target, while it takes only the ring's space in the layout. */
export const RING_TARGET_STYLE = {
    padding: (MIN_TOUCH_TARGET - RING_SIZE) / 2,
    margin: -(MIN_TOUCH_TARGET - RING_SIZE) / 2,
};

const useStyles = createStylesHook(({colors}) => ({
    ring: {
        width: RING_SIZE,
        height: RING_SIZE,
        borderRadius: RING_SIZE / 2,
        borderWidth: 1,
        borderColor: colors.text,
        alignItems: 'center',
        justifyContent: 'center',
    },
    activeRing: {borderColor: colors.primary, backgroundColor: colors.primary},
}));

/** The look of the composer's attach and microphone buttons. */
export function RingIcon({name, isActive}: {name: IconName; isActive?: boolean}) {
    const styles = useStyles();
    return (
        <View style={[styles.ring, isActive && styles.activeRing]}>
            <Icon name={name} size={20} color={isActive ? 'onPrimary' : 'text'} />
        </View>
    );
}
