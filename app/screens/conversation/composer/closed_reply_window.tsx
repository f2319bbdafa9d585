import {useRef, useState} from 'react';
import {View} from 'react-native';

import {Button} from '@components/button';
import {ComposerNotice} from '@components/composer/composer_notice';
import {Paragraph} from '@components/message_list/paragraph';
import {Text} from '@components/text';
import {useShowError} from '@components/toast/toast_store';
import type {TemplateSelection} from '@domain/callables';
import type {Conversation} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';
import {useOutbox} from '@outbox/use_outbox';
import {EMPTY_REPLY} from '@screens/shared/composer/draft_messages';
import {TemplateSheet} from '@screens/shared/templates/template_sheet';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

type Props = {conversation: Conversation; draftText: string; onWriteNote: () => void};

const useStyles = createStylesHook(({colors}) => ({
    draft: {paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.field, backgroundColor: colors.fill},
}));

/** Replaces the input while the channel accepts no free text. */
export function ClosedReplyWindow({conversation, draftText, onWriteNote}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const outbox = useOutbox();
    const showError = useShowError();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isSendingRef = useRef(false);

    function sendTemplate(template: TemplateSelection, body: string): void {
        if (isSendingRef.current) {
            return;
        }
        isSendingRef.current = true;
        void outbox
            .enqueueMessages({type: 'conversation', id: conversation.id}, [{...EMPTY_REPLY, template, body}])
            .then(() => setIsSheetOpen(false), showError)
            .finally(() => {
                isSendingRef.current = false;
            });
    }

    const hasTemplates = conversation.channel === 'whatsapp';
    const message = hasTemplates
        ? translate('composer.windowClosedWithTemplates')
        : translate('composer.windowClosedWithoutTemplates', {channel: translate(`channel.${conversation.channel}`)});
    return (
        <ComposerNotice icon='timer-sand-complete' message={message}>
            {draftText.trim() === '' ? null : (
                <View style={styles.draft}>
                    <Text size={12} weight='medium' color='secondaryText'>
                        {translate('composer.draftKept')}
                    </Text>
                    <Paragraph selectable text={draftText} size={14} numberOfLines={2} />
                </View>
            )}
            {hasTemplates ? (
                <>
                    <Button
                        icon='text-box-outline'
                        label={translate('composer.chooseTemplate')}
                        onPress={() => setIsSheetOpen(true)}
                    />
                    <TemplateSheet
                        isOpen={isSheetOpen}
                        contactName={conversation.contact_name}
                        channelId={conversation.channel_id}
                        onClose={() => setIsSheetOpen(false)}
                        onSend={sendTemplate}
                    />
                </>
            ) : (
                <Button
                    variant='secondary'
                    icon='lock-outline'
                    label={translate('composer.writeNote')}
                    onPress={onWriteNote}
                />
            )}
        </ComposerNotice>
    );
}
