import {View} from 'react-native';

import {Icon} from '@components/icon';
import {STATUS_ICONS} from '@components/model_icons';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {STATUSES, type Status} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {selectedStatus: Status; onSelect: (status: Status) => void};

/** The selected tile names the status instead. */
const ACTION_KEYS = {
    open: 'status.open',
    pending: 'status.pending',
    snoozed: 'conversation.snooze',
    resolved: 'conversation.resolve',
} as const;

const useStyles = createStylesHook(({colors}) => ({
    tiles: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8},
    tile: {
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderWidth: 1.5,
        borderRadius: RADII.card,
        borderColor: colors.transparent,
        backgroundColor: colors.fill,
    },
    selected: {borderColor: colors.link, backgroundColor: colors.primaryTint},
}));

export function StatusTiles({selectedStatus, onSelect}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <View role='radiogroup' style={styles.tiles}>
            {STATUSES.map((status) => {
                const isSelected = status === selectedStatus;
                const color = isSelected ? 'link' : 'text';
                return (
                    <Touchable
                        key={status}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => onSelect(status)}
                        style={[styles.tile, isSelected && styles.selected]}
                    >
                        <Icon name={STATUS_ICONS[status]} size={22} color={color} />
                        <Text
                            size={13}
                            weight='medium'
                            color={color}
                            align='center'
                            numberOfLines={1}
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                        >
                            {translate(isSelected ? `status.${status}` : ACTION_KEYS[status])}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
