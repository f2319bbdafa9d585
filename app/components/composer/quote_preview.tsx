import {View} from 'react-native';

import type {MessagePreview} from '@domain/message';
import {formatMessagePreview} from '@i18n/format_preview';
import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon} from '../icon';
import {IconButton} from '../icon_button';
import {CONTENT_TYPE_ICONS} from '../model_icons';
import {Text} from '../text';

type Props = {title: string; quote: MessagePreview; onRemove: () => void};

const LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT};

const useStyles = createStylesHook(({colors}) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        marginHorizontal: 12,
        marginBottom: 8,
        overflow: 'hidden',
        borderRadius: RADII.field,
        backgroundColor: colors.fill,
    },
    stripe: {width: 3, alignSelf: 'stretch', backgroundColor: colors.link},
    texts: {flex: 1, paddingVertical: 4},
    snippetRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
    snippet: {flexShrink: 1},
}));

export function QuotePreview({title, quote, onRemove}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    return (
        <View style={styles.card}>
            <View style={styles.stripe} />
            <View accessible style={styles.texts}>
                <Text size={13} weight='semibold' color='link' {...LINE_PROPS}>
                    {title}
                </Text>
                <View style={styles.snippetRow}>
                    {quote.content_type ? <Icon name={CONTENT_TYPE_ICONS[quote.content_type]} size={15} /> : null}
                    <Text size={13} direction='content' {...LINE_PROPS} style={styles.snippet}>
                        {formatMessagePreview(quote, locale)}
                    </Text>
                </View>
            </View>
            <IconButton
                icon='close'
                label={locale.translate('composer.removeQuote')}
                size={44}
                iconSize={18}
                color='secondaryText'
                background='transparent'
                onPress={onRemove}
            />
        </View>
    );
}
