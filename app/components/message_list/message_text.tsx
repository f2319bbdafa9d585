import {StyleSheet, View} from 'react-native';

import type {TextDirection} from '@domain/text_direction';
import {useLocale} from '@i18n/locale_context';
import {isolateText} from '@utils/isolate_text';

import {Text, TextSpan} from '../text';
import {useMessageContext} from './message_context';
import {getStampWidth, MessageStamp} from './message_stamp';
import {getSegmentsDirection, type TextSegment} from './text_segments';
import type {ThreadMessage} from './thread_message';

type Props = {message: ThreadMessage; segments: TextSegment[]};

type SegmentProps = {message: ThreadMessage; segment: TextSegment; direction: TextDirection};

const styles = StyleSheet.create({
    link: {textDecorationLine: 'underline'},
    inlineStamp: {position: 'absolute', end: 0, bottom: -1},
    wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
    wrappingText: {flexShrink: 1},
    wrappingStamp: {flexGrow: 1},
});

function Segment({message, segment, direction}: SegmentProps) {
    const {onPressLink, onLongPress} = useMessageContext();
    const isolatedText = isolateText(segment.text, direction);
    switch (segment.type) {
        case 'text':
            return segment.text;
        case 'mention':
            return (
                <TextSpan color='link' weight='semibold'>
                    {isolatedText}
                </TextSpan>
            );
        case 'url':
        case 'phone':
            return (
                <TextSpan
                    role='link'
                    color='link'
                    style={styles.link}
                    onPress={() => onPressLink(segment)}
                    onLongPress={() => onLongPress(message)}
                >
                    {isolatedText}
                </TextSpan>
            );
    }
}

/** The text in its own direction, with the stamp on its last line where there is room. */
export function MessageText({message, segments}: Props) {
    const direction = getSegmentsDirection(segments);
    const hasLayoutDirection = direction === useLocale().direction;
    const stampWidth = getStampWidth(message);
    const spans = segments.map((segment, index) => (
        <Segment key={index} message={message} segment={segment} direction={direction} />
    ));

    if (hasLayoutDirection) {
        return (
            <View>
                <Text size={15} color='title' direction={direction}>
                    {spans}
                    <View style={{width: stampWidth, height: 1}} />
                </Text>
                <MessageStamp message={message} style={styles.inlineStamp} />
            </View>
        );
    }
    // The last line ends on the side away from the stamp, so only a single line can share its row.
    return (
        <View style={styles.wrappingRow}>
            <Text size={15} color='title' direction={direction} align='end' style={styles.wrappingText}>
                {spans}
            </Text>
            <MessageStamp message={message} style={[styles.wrappingStamp, {minWidth: stampWidth}]} />
        </View>
    );
}
