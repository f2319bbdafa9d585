import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS, GUTTER, HEADER_HEIGHT} from '@theme/dimensions';
import {createStylesHook, useTheme} from '@theme/theme_context';

import {Button} from '../button';
import {Icon} from '../icon';
import {IconButton} from '../icon_button';
import {Text} from '../text';

type Props = {
    title: string;
    state: 'loading' | 'ready' | 'failed';
    isSharing: boolean;
    onShare: () => void;
    onRetry: () => void;
    onClose: () => void;
    children: ReactNode;
};

const useStyles = createStylesHook(({colors}) => ({
    viewer: {...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.scrim},
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        backgroundColor: colors.pictureScrim,
    },
    title: {flex: 1},
    status: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 16,
        padding: GUTTER,
        pointerEvents: 'box-none',
    },
}));

/** The full-screen viewer's background, header and states. `children` position themselves absolutely. */
export function ViewerFrame({title, state, isSharing, onShare, onRetry, onClose, children}: Props) {
    const styles = useStyles();
    const {colors} = useTheme();
    const {translate} = useLocale();
    const insets = useSafeAreaInsets();
    const buttonColors = {color: 'onPrimary', background: 'overlayFill'} as const;
    return (
        <Animated.View
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            testID='media.viewer'
            style={styles.viewer}
        >
            <StatusBar style='light' />
            {state === 'failed' ? null : children}
            <View style={styles.status}>
                {state === 'loading' ? (
                    <ActivityIndicator
                        accessible
                        accessibilityLabel={translate('common.loading')}
                        size='large'
                        color={colors.onPrimary}
                    />
                ) : null}
                {state === 'failed' ? (
                    <>
                        <Icon name='image-off-outline' size={56} color='overlaySecondaryText' />
                        <Text role='alert' size={20} weight='semibold' color='onPrimary' align='center'>
                            {translate('common.loadFailed')}
                        </Text>
                        <Button label={translate('common.retry')} onPress={onRetry} />
                    </>
                ) : null}
            </View>
            <View style={[styles.header, {paddingTop: insets.top, minHeight: insets.top + HEADER_HEIGHT}]}>
                <IconButton {...buttonColors} icon='close' label={translate('common.close')} onPress={onClose} />
                <Text
                    role='heading'
                    weight='semibold'
                    color='onPrimary'
                    align='center'
                    direction='content'
                    numberOfLines={1}
                    style={styles.title}
                >
                    {title}
                </Text>
                <IconButton
                    {...buttonColors}
                    icon='export-variant'
                    label={translate('media.share')}
                    isDisabled={isSharing}
                    onPress={onShare}
                />
            </View>
        </Animated.View>
    );
}
