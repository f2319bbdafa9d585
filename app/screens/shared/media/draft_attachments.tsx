import {ActivityIndicator, ScrollView, View} from 'react-native';
import {useStore} from 'zustand';

import {useIsAttachingFiles, useRemoveAttachment} from '@actions/use_draft_attachments';
import type {MessageKind} from '@domain/message';
import {useLocale} from '@i18n/locale_context';
import {EMPTY_DRAFT} from '@outbox/drafts';
import {getThreadKey, type ThreadReference} from '@outbox/outbox_message';
import {useDrafts} from '@outbox/use_drafts';
import {RADII} from '@theme/dimensions';
import {createStylesHook, useTheme} from '@theme/theme_context';

import {DraftAttachment, PREVIEW_SIZE, REMOVE_BUTTON_OVERHANG} from './draft_attachment';

type Props = {thread: ThreadReference; mode: MessageKind};

const useStyles = createStylesHook(({colors}) => ({
    list: {flexGrow: 0},
    content: {paddingStart: 12, paddingBottom: 8},
    preparing: {
        width: PREVIEW_SIZE,
        height: PREVIEW_SIZE,
        marginTop: REMOVE_BUTTON_OVERHANG,
        justifyContent: 'center',
        borderRadius: RADII.field,
        backgroundColor: colors.fill,
    },
}));

/** The previews of a draft's files. Renders nothing while there are none. */
export function DraftAttachments({thread, mode}: Props) {
    const styles = useStyles();
    const {colors} = useTheme();
    const {translate} = useLocale();
    const attachments = useStore(
        useDrafts().store,
        (drafts) => (drafts[getThreadKey(thread)] ?? EMPTY_DRAFT)[mode].attachments,
    );
    const isAttaching = useIsAttachingFiles(thread);
    const removeAttachment = useRemoveAttachment(thread, mode);

    if (attachments.length === 0 && !isAttaching) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps='always'
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.content}
        >
            {attachments.map((attachment) => (
                <DraftAttachment
                    key={attachment.id}
                    attachment={attachment}
                    onRemove={() => removeAttachment(attachment.id)}
                />
            ))}
            {isAttaching ? (
                <View style={styles.preparing}>
                    <ActivityIndicator
                        accessible
                        accessibilityLabel={translate('media.preparing')}
                        color={colors.secondaryText}
                    />
                </View>
            ) : null}
        </ScrollView>
    );
}
