import {useState} from 'react';
import {View} from 'react-native';

import {useCopyText} from '@actions/use_copy_text';
import {Button} from '@components/button';
import {Icon} from '@components/icon';
import {DiscardSheet} from '@components/message_list/discard_sheet';
import {Paragraph} from '@components/message_list/paragraph';
import {CONTENT_TYPE_ICONS} from '@components/model_icons';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import type {UnsentItem} from './use_unsent_items';

const CAPTION_KEYS = {
    draft: {reply: 'conversation.draftReply', note: 'conversation.draftNote'},
    outbox: {reply: 'conversation.unsentReply', note: 'conversation.unsentNote'},
} as const;

const useStyles = createStylesHook(({colors}) => ({
    card: {
        gap: 4,
        marginHorizontal: GUTTER,
        marginBottom: 12,
        paddingHorizontal: GUTTER,
        paddingTop: 12,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    note: {borderWidth: 1, borderColor: colors.noteBorder, backgroundColor: colors.noteBackground},
    attachment: {flexDirection: 'row', alignItems: 'center', gap: 6},
    fileName: {flexShrink: 1},
    actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: 24},
}));

export function UnsentCard({item: {source, kind, text, attachments, discardItem}}: {item: UnsentItem}) {
    const styles = useStyles();
    const {translate} = useLocale();
    const copyText = useCopyText();
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <View style={[styles.card, kind === 'note' && styles.note]}>
            <Text size={12} weight='semibold' color={kind === 'note' ? 'noteText' : 'secondaryText'}>
                {translate(CAPTION_KEYS[source][kind])}
            </Text>
            {attachments.map(({id, type, file_name: fileName}) => (
                <View key={id} style={styles.attachment}>
                    <Icon name={CONTENT_TYPE_ICONS[type]} size={18} />
                    <Text size={14} direction='content' numberOfLines={1} style={styles.fileName}>
                        {type === 'file' ? fileName : translate(`contentType.${type}`)}
                    </Text>
                </View>
            ))}
            {text === '' ? null : <Paragraph selectable text={text} size={15} color='title' />}
            <View style={styles.actions}>
                <Button
                    variant='text'
                    label={translate('conversation.discard')}
                    onPress={() => setIsConfirming(true)}
                />
                {text === '' ? null : (
                    <Button variant='text' label={translate('common.copy')} onPress={() => copyText(text)} />
                )}
            </View>
            <DiscardSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} onConfirm={discardItem} />
        </View>
    );
}
