import {View} from 'react-native';

import type {MessagePreview} from '@domain/message';
import {formatMessagePreview} from '@i18n/format_preview';
import {useLocale} from '@i18n/locale_context';
import {MIN_TOUCH_TARGET} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Icon} from '../icon';
import {CONTENT_TYPE_ICONS} from '../model_icons';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {useMessageContext} from './message_context';
import {getAuthor} from './thread_directory';

type Props = {quote: MessagePreview; isIncoming: boolean; onLongPress: () => void};

const useStyles = createStylesHook(({colors}) => ({
    quote: {
        minHeight: MIN_TOUCH_TARGET,
        minWidth: 120,
        flexDirection: 'row',
        borderRadius: 6,
        overflow: 'hidden',
        backgroundColor: colors.quoteBackground,
    },
    incoming: {backgroundColor: colors.fill},
    bar: {width: 3, backgroundColor: colors.link},
    texts: {flexShrink: 1, justifyContent: 'center', paddingHorizontal: 8, paddingVertical: 4},
    preview: {flexDirection: 'row', alignItems: 'center', gap: 4},
    previewText: {flexShrink: 1},
}));

export function MessageQuote({quote, isIncoming, onLongPress}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    const {directory, onPressQuote} = useMessageContext();
    const isOwn = quote.sender_id === directory.currentAgentId;
    const text = formatMessagePreview(quote, locale);
    return (
        <Touchable
            aria-label={locale.translate('thread.goToQuoted', {text})}
            onPress={() => onPressQuote(quote.sequence)}
            onLongPress={onLongPress}
            style={[styles.quote, isIncoming && styles.incoming]}
        >
            <View style={styles.bar} />
            <View style={styles.texts}>
                <Text size={12} weight='semibold' color='link' direction='content' numberOfLines={1}>
                    {isOwn ? locale.translate('common.you') : getAuthor(quote, directory, locale).name}
                </Text>
                <View style={styles.preview}>
                    {quote.content_type ? <Icon name={CONTENT_TYPE_ICONS[quote.content_type]} size={14} /> : null}
                    <Text size={13} direction='content' numberOfLines={2} style={styles.previewText}>
                        {text}
                    </Text>
                </View>
            </View>
        </Touchable>
    );
}
