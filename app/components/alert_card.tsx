import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Directions, Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {IconButton} from './icon_button';
import {Text} from './text';
import {Touchable} from './touchable';
import {useAnnouncement} from './use_announcement';

export type AlertCardActions = {onPress: () => void; onDismiss: () => void};

type Props = AlertCardActions & {leading: ReactNode; caption: string; title: string; body: string};

const VISIBLE_DURATION_MS = 7000;

const useStyles = createStylesHook(({colors}) => ({
    position: {position: 'absolute', start: 8, end: 8},
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingEnd: 6,
        borderRadius: RADII.card,
        backgroundColor: colors.inverseSurface,
        boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingEnd: 4},
    texts: {flex: 1},
}));

/** A card below the status bar. It leaves on a swipe up, or by itself unless it is being held. */
export function AlertCard({leading, caption, title, body, onPress, onDismiss}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const insets = useSafeAreaInsets();
    const [isHeld, setIsHeld] = useState(false);

    const dismissCard = useEffectEvent(onDismiss);
    useEffect(() => {
        const timer = isHeld ? undefined : setTimeout(() => dismissCard(), VISIBLE_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isHeld]);

    const spokenLabel = [caption, title, body].join(', ');
    useAnnouncement(spokenLabel);

    const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);
    return (
        <Animated.View
            entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
            style={[styles.position, {top: insets.top + 4}]}
        >
            <GestureDetector gesture={swipeUp}>
                <View testID='alert_card' collapsable={false} style={styles.card}>
                    <Touchable
                        aria-label={spokenLabel}
                        onPress={onPress}
                        onPressIn={() => setIsHeld(true)}
                        onPressOut={() => setIsHeld(false)}
                        style={styles.content}
                    >
                        {leading}
                        <View style={styles.texts}>
                            <Text size={12} weight='medium' color='inverseLink' numberOfLines={1}>
                                {caption}
                            </Text>
                            <Text size={15} weight='semibold' color='inverseText' direction='content' numberOfLines={1}>
                                {title}
                            </Text>
                            <Text size={14} color='inverseText' direction='content' numberOfLines={2}>
                                {body}
                            </Text>
                        </View>
                    </Touchable>
                    <IconButton
                        icon='close'
                        color='inverseText'
                        background='transparent'
                        label={translate('notifications.dismiss')}
                        onPress={onDismiss}
                    />
                </View>
            </GestureDetector>
        </Animated.View>
    );
}
