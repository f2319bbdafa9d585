import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import type {Availability} from '@domain/agent';
import type {ChannelType} from '@domain/channel';
import {getAvatarColors} from '@theme/avatar_colors';
import {useTheme} from '@theme/theme_context';
import type {ColorName} from '@theme/themes';
import {getInitials} from '@utils/initials';

import {AvatarMark} from './avatar_mark';
import {Icon} from './icon';
import {CHANNEL_ICONS} from './model_icons';
import {Text} from './text';

type Props = {
    name: string;
    size: number;
    imageUrl?: string | null;
    channel?: ChannelType;
    availability?: Availability;
    /** The colour behind the avatar, which rings its mark. */
    background?: ColorName;
};

const AVAILABILITY_MARKS = {
    online: {icon: 'check-bold', color: 'online'},
    busy: {icon: 'minus-thick', color: 'busy'},
    offline: {icon: null, color: 'outline'},
} as const;

const styles = StyleSheet.create({circle: {alignItems: 'center', justifyContent: 'center'}});

export function Avatar({name, size, imageUrl, channel, availability, background = 'surface'}: Props) {
    const {colors, scheme} = useTheme();
    const avatarColors = getAvatarColors(name, scheme);
    const initials = getInitials(name);
    const backgroundColor = initials === '' ? colors.fill : avatarColors.background;
    const circle = {width: size, height: size, borderRadius: size / 2};
    const fontSize = Math.max(9, Math.round(size * 0.35));
    return (
        <View aria-hidden style={[styles.circle, circle, {backgroundColor}]}>
            {initials === '' ? (
                <Icon name='account' size={size * 0.55} />
            ) : (
                <Text
                    weight='semibold'
                    align='center'
                    allowFontScaling={false}
                    style={{color: avatarColors.text, fontSize, lineHeight: Math.round(fontSize * 1.5)}}
                >
                    {initials}
                </Text>
            )}
            {imageUrl ? <Image source={imageUrl} style={[StyleSheet.absoluteFill, circle]} /> : null}
            {channel ? (
                <AvatarMark
                    icon={CHANNEL_ICONS[channel]}
                    color={channel}
                    size={size > 40 ? 20 : 18}
                    background={background}
                />
            ) : null}
            {availability ? (
                <AvatarMark {...AVAILABILITY_MARKS[availability]} size={16} background={background} />
            ) : null}
        </View>
    );
}
