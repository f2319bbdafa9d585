import {View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';

import {Avatar} from '../avatar';
import {Text} from '../text';
import {DeliveryProblem} from './delivery_problem';
import {MessageBubble} from './message_bubble';
import {useMessageContext} from './message_context';
import {getAuthor} from './thread_directory';
import {hasDeliveryProblem} from './thread_message';
import type {MessageRow} from './thread_rows';

type Props = {row: MessageRow; isHighlighted: boolean};

const AVATAR_SIZE = 28;

const useStyles = createStylesHook(({colors}) => ({
    row: {flexDirection: 'row', gap: 6, paddingHorizontal: 12, paddingVertical: 1.5},
    outgoingRow: {flexDirection: 'row-reverse'},
    firstInGroup: {marginTop: 7},
    highlighted: {backgroundColor: colors.focusedRow},
    avatar: {width: AVATAR_SIZE},
    column: {width: '80%', alignItems: 'flex-start'},
    outgoingColumn: {alignItems: 'flex-end'},
    reaction: {
        marginTop: -6,
        marginHorizontal: 8,
        paddingHorizontal: 6,
        borderRadius: 12,
        borderWidth: 2,
        borderColor: colors.backdrop,
        backgroundColor: colors.incomingBubble,
    },
}));

export function MessageRowView({row: {message, isFirstInGroup, isLastInGroup}, isHighlighted}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    const author = getAuthor(message, useMessageContext().directory, locale);
    const isOutgoing = message.sender_type !== 'contact';
    return (
        <View
            testID={isHighlighted ? 'thread.highlighted_row' : undefined}
            style={[
                styles.row,
                isOutgoing && styles.outgoingRow,
                isFirstInGroup && styles.firstInGroup,
                isHighlighted && styles.highlighted,
            ]}
        >
            <View style={styles.avatar}>{isFirstInGroup ? <Avatar {...author} size={AVATAR_SIZE} /> : null}</View>
            <View style={[styles.column, isOutgoing && styles.outgoingColumn]}>
                <MessageBubble message={message} isFirstInGroup={isFirstInGroup} isLastInGroup={isLastInGroup} />
                {message.reaction ? (
                    <View style={styles.reaction}>
                        <Text size={13} aria-label={locale.translate('thread.reaction', {emoji: message.reaction})}>
                            {message.reaction}
                        </Text>
                    </View>
                ) : null}
                {hasDeliveryProblem(message) ? <DeliveryProblem message={message} /> : null}
            </View>
        </View>
    );
}
