import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {GUTTER, HEADER_HEIGHT} from '@theme/dimensions';
import type {ColorName} from '@theme/themes';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {IconButton} from './icon_button';
import {Text} from './text';
import {Touchable} from './touchable';

type Props = {
    title: string;
    subtitle?: string;
    subtitleColor?: ColorName;
    /** Shows the back button. Without it this is a tab's first screen, whose title is larger. */
    onBack?: () => void;
    leading?: ReactNode;
    /** Makes `leading` and the titles one button. */
    onPressTitle?: () => void;
    actions?: ReactNode;
};

const styles = StyleSheet.create({
    bar: {minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER},
    back: {marginStart: -14, marginEnd: -4},
    identity: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12},
    titles: {flex: 1},
    subtitle: {marginTop: -2},
});

export function BackButton({onPress}: {onPress: () => void}) {
    const {translate} = useLocale();
    return (
        <View style={styles.back}>
            <IconButton
                icon='chevron-left'
                size={40}
                iconSize={30}
                color='link'
                background='transparent'
                label={translate('common.back')}
                onPress={onPress}
            />
        </View>
    );
}

export function HeaderBar({title, subtitle, subtitleColor, onBack, leading, onPressTitle, actions}: Props) {
    const lineProps = {numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT};
    const identity = (
        <>
            {leading}
            <View style={styles.titles}>
                <Text
                    role='heading'
                    size={onBack ? 17 : 20}
                    weight='semibold'
                    color='title'
                    direction='content'
                    {...lineProps}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text size={12} color={subtitleColor ?? 'secondaryText'} style={styles.subtitle} {...lineProps}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
        </>
    );
    return (
        <View style={styles.bar}>
            {onBack ? <BackButton onPress={onBack} /> : null}
            {onPressTitle ? (
                <Touchable onPress={onPressTitle} style={styles.identity}>
                    {identity}
                </Touchable>
            ) : (
                <View style={styles.identity}>{identity}</View>
            )}
            {actions}
        </View>
    );
}
