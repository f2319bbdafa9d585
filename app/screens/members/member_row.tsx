import {memo} from 'react';

import {Avatar} from '@components/avatar';
import {CountBadge} from '@components/count_badge';
import {HighlightedText} from '@components/highlighted_text';
import {ListRow} from '@components/list_row';
import {normalizeLine} from '@domain/contact_schema';
import {getTextDirection} from '@domain/text_direction';
import {joinDetails} from '@i18n/format_details';
import {formatRowTime} from '@i18n/format_time';
import type {Locale} from '@i18n/locale';
import {useLocale} from '@i18n/locale_context';

import type {MemberEntry} from './member_entries';

type Props = Pick<MemberEntry, 'member' | 'lastMessage'> & {
    teamName: string | undefined;
    unreadCount: number;
    query: string;
    now: number;
    onPress: (memberId: string) => void;
};

/** A search shows the team and extension, because it may have matched them. */
function getSubtitle({member, teamName, lastMessage, query}: Props, locale: Locale) {
    const {translate, direction} = locale;
    if (lastMessage && query === '') {
        const text = normalizeLine(lastMessage.body);
        return lastMessage.from_id === member.id
            ? {text, direction: getTextDirection(text) ?? 'ltr'}
            : {text: translate('team.ownMessage', {text}), direction};
    }
    const extension = member.extension && translate('common.extension', {extension: member.extension});
    return {text: joinDetails([teamName ?? translate(`role.${member.role}`), extension], locale), direction};
}

export const MemberRow = memo(function MemberRow(props: Props) {
    const {member, lastMessage, unreadCount, query, now, onPress} = props;
    const locale = useLocale();
    const isUnread = unreadCount > 0;
    const subtitle = getSubtitle(props, locale);
    const time = lastMessage && formatRowTime(lastMessage.created_at, now, locale);
    const spokenParts = [
        member.name,
        locale.translate(`availability.${member.availability}`),
        isUnread && locale.translate('common.unreadCount', {count: unreadCount}),
        subtitle.text,
        time,
    ];
    return (
        <ListRow
            leading={
                <Avatar name={member.name} imageUrl={member.avatar_url} availability={member.availability} size={40} />
            }
            title={
                <HighlightedText
                    text={member.name}
                    query={query}
                    weight={isUnread ? 'semibold' : 'medium'}
                    color='title'
                />
            }
            subtitle={
                <HighlightedText {...subtitle} query={query} size={14} color={isUnread ? 'text' : 'secondaryText'} />
            }
            time={time}
            trailing={<CountBadge count={unreadCount} />}
            accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
            onPress={() => onPress(member.id)}
        />
    );
});
