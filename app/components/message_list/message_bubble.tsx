import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {hasThumbnail, MAX_THUMBNAIL_WIDTH} from '../media/attachment_display';
import {Touchable} from '../touchable';
import {MessageContent} from './message_content';
import {useMessageContext} from './message_context';
import {MessageHeading} from './message_heading';
import {MessageQuote} from './message_quote';
import {MessageStamp} from './message_stamp';
import {MessageText} from './message_text';
import {splitTextSegments} from './text_segments';
import {getAuthor} from './thread_directory';
import {hasDeliveryProblem, type ThreadMessage} from './thread_message';
import type {MessageRow} from './thread_rows';
import {useMessageAccessibility} from './use_message_accessibility';

const SQUARE_CORNER_RADIUS = 3;
/** Keeps a bubble from dimming under a finger that is about to scroll. */
const PRESS_DELAY_MS = 120;

const useStyles = createStylesHook(({colors}) => ({
    bubble: {maxWidth: '100%', borderRadius: RADII.card, overflow: 'hidden'},
    incoming: {backgroundColor: colors.incomingBubble},
    outgoing: {backgroundColor: colors.outgoingBubble},
    note: {borderWidth: 1, borderColor: colors.noteBorder, backgroundColor: colors.noteBackground},
    sticker: {backgroundColor: colors.transparent},
    firstIncoming: {borderTopStartRadius: SQUARE_CORNER_RADIUS},
    firstOutgoing: {borderTopEndRadius: SQUARE_CORNER_RADIUS},
    section: {gap: 4, paddingHorizontal: 12, paddingVertical: 8},
    // A wider section would stretch the picture's frame, and so crop the picture.
    pictureSection: {maxWidth: MAX_THUMBNAIL_WIDTH},
    aboveSection: {paddingBottom: 4},
    belowSection: {paddingTop: 0},
    attachments: {gap: 2},
    card: {paddingHorizontal: 8, paddingVertical: 2},
    stampOverMedia: {position: 'absolute', end: 6, bottom: 6},
    stampBelowCard: {marginTop: -6, paddingHorizontal: 12, paddingBottom: 6},
    summary: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
}));

function useTextSegments({body, mentioned_agent_ids: mentionedIds}: ThreadMessage) {
    const {agentsById, defaultRegion} = useMessageContext().directory;
    return useMemo(() => {
        const mentionedNames = mentionedIds.flatMap((id) => agentsById[id]?.name ?? []);
        return splitTextSegments(body, mentionedNames, defaultRegion);
    }, [body, mentionedIds, agentsById, defaultRegion]);
}

export function MessageBubble({message, isFirstInGroup, isLastInGroup}: Omit<MessageRow, 'type' | 'key'>) {
    const styles = useStyles();
    const locale = useLocale();
    const {directory, renderAttachment, onLongPress} = useMessageContext();
    const accessibilityProps = useMessageAccessibility(message);
    const segments = useTextSegments(message);
    const showOptions = () => onLongPress(message);

    const {attachments, quote} = message;
    const isIncoming = message.sender_type === 'contact';
    const isNote = message.kind === 'note';
    const hasAttachments = attachments.length > 0;
    const isSticker = message.content?.type === 'sticker' && hasAttachments;
    const content = isSticker ? null : message.content;
    const isPicture = attachments.some(hasThumbnail);
    const sectionStyle = [styles.section, isPicture && styles.pictureSection];
    const hasHeading = isNote || (isFirstInGroup && !isIncoming && message.sender_id !== directory.currentAgentId);
    const hasTopSection = hasHeading || quote !== null;
    const hasBottomSection = segments.length > 0 || content !== null || !hasAttachments;
    const hasAttachmentStamp =
        !hasBottomSection && !hasDeliveryProblem(message) && (isLastInGroup || message.sequence === null);
    // A screen reader cannot reach a control inside an accessible element, so such a bubble gets a sibling instead.
    const hasControls =
        hasAttachments || content !== null || quote !== null || segments.some((part) => 'target' in part);

    return (
        <Touchable
            role='article'
            {...(hasControls ? {accessible: false} : accessibilityProps)}
            unstable_pressDelay={PRESS_DELAY_MS}
            onLongPress={showOptions}
            style={[
                styles.bubble,
                isIncoming ? styles.incoming : styles.outgoing,
                isNote && styles.note,
                isSticker && styles.sticker,
                isFirstInGroup && (isIncoming ? styles.firstIncoming : styles.firstOutgoing),
            ]}
        >
            {hasControls ? <View {...accessibilityProps} style={styles.summary} /> : null}
            {hasTopSection ? (
                <View style={[sectionStyle, !hasAttachments && styles.aboveSection]}>
                    {hasHeading ? (
                        <MessageHeading authorName={getAuthor(message, directory, locale).name} isNote={isNote} />
                    ) : null}
                    {quote ? <MessageQuote quote={quote} isIncoming={isIncoming} onLongPress={showOptions} /> : null}
                </View>
            ) : null}
            {hasAttachments ? (
                <View style={styles.attachments}>
                    {attachments.map((attachment) => (
                        <View key={attachment.id} style={!hasThumbnail(attachment) && styles.card}>
                            {renderAttachment(message, attachment)}
                        </View>
                    ))}
                    {hasAttachmentStamp ? (
                        <MessageStamp
                            message={message}
                            isOverMedia={isPicture}
                            style={isPicture ? styles.stampOverMedia : styles.stampBelowCard}
                        />
                    ) : null}
                </View>
            ) : null}
            {hasBottomSection ? (
                <View style={[sectionStyle, (hasAttachments ? !isPicture : hasTopSection) && styles.belowSection]}>
                    {content ? <MessageContent content={content} onLongPress={showOptions} /> : null}
                    {segments.length > 0 ? (
                        <MessageText message={message} segments={segments} />
                    ) : (
                        <MessageStamp message={message} />
                    )}
                </View>
            ) : null}
        </Touchable>
    );
}
