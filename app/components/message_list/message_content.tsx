import {Platform, View} from 'react-native';

import type {MessageContent as Content} from '@domain/message';
import {formatPhoneNumber, normalizePhoneNumber} from '@domain/phone_number';
import {useLocale} from '@i18n/locale_context';
import {MIN_TOUCH_TARGET, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Avatar} from '../avatar';
import {Icon, type IconName} from '../icon';
import {CONTENT_TYPE_ICONS} from '../model_icons';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useMessageContext} from './message_context';
import {formatTemplateName} from './template_name';

type ContentOfType<Type> = Extract<Content, {type: Type}>;

/** A control takes the touch from the bubble around it, so it must handle the bubble's long press itself. */
type CardProps = {onLongPress: () => void};

const MAPS_URL = Platform.select({
    ios: 'https://maps.apple.com/?q=',
    default: 'https://www.google.com/maps/search/?api=1&query=',
});

const useStyles = createStylesHook(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: 10},
    caption: {flexDirection: 'row', gap: 6},
    captionIcon: {paddingTop: 2},
    shrinking: {flexShrink: 1},
    tile: {padding: 12, borderRadius: RADII.field, backgroundColor: colors.primaryTint},
    phone: {minHeight: MIN_TOUCH_TARGET, borderTopWidth: 1, borderTopColor: colors.fill},
    contact: {minWidth: 190, paddingVertical: 6},
    phoneIcon: {width: 36, alignItems: 'center'},
}));

function LocationCard({latitude, longitude, name, address, onLongPress}: ContentOfType<'location'> & CardProps) {
    const styles = useStyles();
    const {translate} = useLocale();
    const {onPressLink} = useMessageContext();
    const openMap = () => onPressLink({type: 'url', target: `${MAPS_URL}${latitude},${longitude}`});
    return (
        <Touchable role='link' onPress={openMap} onLongPress={onLongPress} style={styles.row}>
            <View style={styles.tile}>
                <Icon name='map-marker' size={28} color='link' />
            </View>
            <View style={styles.shrinking}>
                <Text size={15} weight='medium' color='title' direction='content'>
                    {name ?? translate('contentType.location')}
                </Text>
                <Text size={13} color='secondaryText' direction='content'>
                    {address ?? `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`}
                </Text>
                <Text size={13} weight='semibold' color='link'>
                    {translate('thread.openInMaps')}
                </Text>
            </View>
        </Touchable>
    );
}

function ContactCard({name, phones, onLongPress}: ContentOfType<'contact_card'>['contacts'][number] & CardProps) {
    const styles = useStyles();
    const {directory, onPressLink} = useMessageContext();
    const numbers = phones.map((phone) => normalizePhoneNumber(phone, directory.defaultRegion) ?? phone);
    return (
        <View>
            <View style={[styles.row, styles.contact]}>
                <Avatar name={name} size={36} />
                <Text size={15} weight='medium' color='title' direction='content' style={styles.shrinking}>
                    {name}
                </Text>
            </View>
            {numbers.map((number, index) => (
                <Touchable
                    key={index}
                    onPress={() => onPressLink({type: 'phone', target: number})}
                    onLongPress={onLongPress}
                    style={[styles.row, styles.phone]}
                >
                    <View style={styles.phoneIcon}>
                        <Icon name='phone-outline' size={18} color='link' />
                    </View>
                    <Text size={15} color='link' direction='ltr' style={styles.shrinking}>
                        {formatPhoneNumber(number)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

function Caption({icon, text}: {icon: IconName; text: string}) {
    const styles = useStyles();
    return (
        <View style={styles.caption}>
            <View style={styles.captionIcon}>
                <Icon name={icon} size={15} />
            </View>
            <Text size={13} color='secondaryText' style={styles.shrinking}>
                {text}
            </Text>
        </View>
    );
}

/** What a message holds besides text and attachments. */
export function MessageContent({content, onLongPress}: {content: Content} & CardProps) {
    const {translate} = useLocale();
    const icon = CONTENT_TYPE_ICONS[content.type];
    switch (content.type) {
        case 'location':
            return <LocationCard {...content} onLongPress={onLongPress} />;
        case 'contact_card':
            return content.contacts.map((contact, index) => (
                <ContactCard key={index} {...contact} onLongPress={onLongPress} />
            ));
        case 'template':
            return <Caption icon={icon} text={translate('thread.template', {name: formatTemplateName(content)})} />;
        case 'sticker':
            return <Caption icon={icon} text={translate('contentType.sticker')} />;
        case 'unsupported':
            return <Caption icon={icon} text={translate('thread.unsupported')} />;
    }
}
