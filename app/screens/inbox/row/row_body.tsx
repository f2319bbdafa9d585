import {View} from 'react-native';

import {Avatar} from '@components/avatar';
import {CountBadge} from '@components/count_badge';
import {Icon} from '@components/icon';
import {PRIORITY_COLORS} from '@components/model_icons';
import {Text} from '@components/text';
import type {Conversation} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import type {RowContent} from './row_content';
import {RowSnippet} from './row_snippet';
import {RowTag} from './row_tag';
import {RowTags} from './row_tags';
import {formatWaitingTime, getWaitingLevel} from './waiting_time';

type Props = {conversation: Conversation; content: RowContent};

export const ROW_AVATAR_SIZE = 48;
const AVATAR_GAP = 12;
export const ROW_TEXT_INSET = GUTTER + ROW_AVATAR_SIZE + AVATAR_GAP;

const useStyles = createStylesHook(({colors}) => ({
    body: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: AVATAR_GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
    },
    badgeRing: {position: 'absolute', top: -4, end: -5, padding: 2, borderRadius: 11, backgroundColor: colors.surface},
    lines: {flex: 1, gap: 3, paddingTop: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: 6},
    name: {flexShrink: 1},
    time: {marginStart: 'auto'},
}));

function WaitingChip({waitingMs}: {waitingMs: number}) {
    const text = formatWaitingTime(waitingMs, useLocale());
    return <RowTag icon='clock-outline' text={text} variant={getWaitingLevel(waitingMs)} />;
}

export function RowBody({conversation, content}: Props) {
    const styles = useStyles();
    const {contact_name: name, unread_count: unreadCount, waiting_since: waitingSince, priority} = conversation;
    const {assignee} = content;
    const isUnread = unreadCount > 0;
    return (
        <View style={styles.body}>
            <View>
                <Avatar name={name} size={ROW_AVATAR_SIZE} channel={conversation.channel} />
                {isUnread ? (
                    <View style={styles.badgeRing}>
                        <CountBadge count={unreadCount} />
                    </View>
                ) : null}
            </View>
            <View style={styles.lines}>
                <View style={styles.line}>
                    <Text
                        weight={isUnread ? 'semibold' : 'medium'}
                        color='title'
                        direction='content'
                        numberOfLines={1}
                        style={styles.name}
                    >
                        {name}
                    </Text>
                    {priority === 'none' ? null : <Icon name='flag' size={16} color={PRIORITY_COLORS[priority]} />}
                    <Text
                        size={12}
                        color='secondaryText'
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                        style={styles.time}
                    >
                        {content.time}
                    </Text>
                </View>
                <View style={styles.line}>
                    <RowSnippet snippet={content.snippet} isUnread={isUnread} />
                    {waitingSince === null ? null : <WaitingChip waitingMs={content.now - waitingSince} />}
                    {assignee ? <Avatar name={assignee.name} imageUrl={assignee.avatar_url} size={20} /> : null}
                </View>
                <RowTags status={conversation.status} content={content} />
            </View>
        </View>
    );
}
