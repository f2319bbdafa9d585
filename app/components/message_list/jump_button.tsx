import {useLocale} from '@i18n/locale_context';
import {MIN_TOUCH_TARGET} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';

type Props = {newMessageCount: number; onPress: () => void};

const useStyles = createStylesHook(({colors}) => ({
    button: {
        position: 'absolute',
        end: 12,
        bottom: 12,
        minWidth: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        borderRadius: MIN_TOUCH_TARGET / 2,
        backgroundColor: colors.selectedSegment,
        boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    withCount: {paddingStart: 16, paddingEnd: 10, backgroundColor: colors.primary},
}));

export function JumpButton({newMessageCount, onPress}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const countText = newMessageCount > 0 ? translate('thread.newMessages', {count: newMessageCount}) : null;
    return (
        <Touchable
            aria-label={[translate('thread.jumpToLatest'), countText].filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.button, countText !== null && styles.withCount]}
        >
            {countText ? (
                <Text size={14} weight='semibold' color='onPrimary' maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                    {countText}
                </Text>
            ) : null}
            <Icon name='chevron-down' color={countText ? 'onPrimary' : 'text'} />
        </Touchable>
    );
}
