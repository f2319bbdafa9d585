import {Icon, type IconName} from '@components/icon';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {
    icon: IconName;
    label: string;
    /** An unavailable tile is grey, and can still be pressed so that it can explain itself. */
    isAvailable: boolean;
    onPress: () => void;
};

const useStyles = createStylesHook(({colors}) => ({
    tile: {
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        padding: 8,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
}));

export function ActionTile({icon, label, isAvailable, onPress}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <Touchable
            aria-label={isAvailable ? label : `${label}, ${translate('tabs.unavailable')}`}
            onPress={onPress}
            style={styles.tile}
        >
            <Icon name={icon} color={isAvailable ? 'link' : 'outline'} />
            <Text
                size={13}
                weight='medium'
                color={isAvailable ? 'link' : 'secondaryText'}
                align='center'
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
                {label}
            </Text>
        </Touchable>
    );
}
