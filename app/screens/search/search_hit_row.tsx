import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '@components/avatar';
import {HighlightedText} from '@components/highlighted_text';
import {ListRow} from '@components/list_row';
import {PrivateTag} from '@components/private_tag';
import type {SearchHit} from '@domain/callables';
import {formatPhoneNumber} from '@domain/phone_number';
import {joinDetails} from '@i18n/format_details';
import {formatRowTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {isolateText} from '@utils/isolate_text';

import {getExcerpt} from './excerpt';

type Props = {hit: SearchHit; query: string; now: number; onPress: (hit: SearchHit) => void};

const styles = StyleSheet.create({
    title: {flexDirection: 'row', alignItems: 'center', gap: 6},
    name: {flexShrink: 1},
});

export const SearchHitRow = memo(function SearchHitRow({hit, query, now, onPress}: Props) {
    const locale = useLocale();
    const {translate, direction} = locale;
    const {
        contact_name: name,
        contact_phone: phone,
        channel,
        status,
        last_message_at: lastMessageAt,
    } = hit.conversation;
    const {message} = hit;

    const title = (
        <View style={styles.title}>
            <HighlightedText
                text={isolateText(name, direction)}
                query={message ? '' : query}
                weight='medium'
                color='title'
                style={styles.name}
            />
            {message?.kind === 'note' ? <PrivateTag /> : null}
        </View>
    );
    const subtitleProps = message
        ? {text: getExcerpt(message.body, query), numberOfLines: 2}
        : {
              text: joinDetails(
                  [phone ? formatPhoneNumber(phone) : translate(`channel.${channel}`), translate(`status.${status}`)],
                  locale,
              ),
              direction,
          };
    return (
        <ListRow
            leading={<Avatar name={name} size={40} channel={channel} />}
            title={title}
            subtitle={<HighlightedText {...subtitleProps} query={query} size={14} color='secondaryText' />}
            time={formatRowTime(message?.created_at ?? lastMessageAt, now, locale)}
            onPress={() => onPress(hit)}
        />
    );
});
