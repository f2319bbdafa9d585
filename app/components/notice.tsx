import {View} from 'react-native';

import {getHitSlop, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

export type NoticeContent = {icon: IconName; message: string; action?: {label: string; onPress: () => void}};

const ACTION_HEIGHT = 20;

const useStyles = createStylesHook(({colors}) => ({
    notice: {
        minHeight: 40,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        margin: 8,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: RADII.field,
        backgroundColor: colors.inverseSurface,
    },
    toast: {minHeight: 52},
    message: {flex: 1},
}));

/** The inverted strip that serves as a banner under a header and as the body of a toast. */
export function Notice({icon, message, action, isToast}: NoticeContent & {isToast?: boolean}) {
    const styles = useStyles();
    // A banner stays, and takes its height from the screen below it.
    const scaleProps = isToast ? {} : {maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT};
    return (
        <View style={[styles.notice, isToast && styles.toast]}>
            <Icon name={icon} size={18} color='inverseText' />
            <Text role='alert' size={14} weight='medium' color='inverseText' style={styles.message} {...scaleProps}>
                {message}
            </Text>
            {action ? (
                <Touchable hitSlop={getHitSlop(ACTION_HEIGHT)} onPress={action.onPress}>
                    <Text
                        size={14}
                        weight='semibold'
                        color='inverseLink'
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                        {action.label}
                    </Text>
                </Touchable>
            ) : null}
        </View>
    );
}
