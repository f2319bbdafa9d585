import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {SuggestionList} from '@components/composer/suggestion_list';
import {Text, TextSpan} from '@components/text';
import {Touchable} from '@components/touchable';
import {fillVariables} from '@domain/saved_reply_variables';
import {getTextDirection} from '@domain/text_direction';
import type {SavedReply} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';

import {createSavedReplyFilter} from './saved_reply_filter';

type Props = {
    /** Undefined while loading. */
    savedReplies: SavedReply[] | undefined;
    query: string;
    contactName: string;
    onSelect: (text: string) => void;
};

const styles = StyleSheet.create({row: {paddingHorizontal: 14, paddingVertical: 8}});

export function SavedReplySuggestions({savedReplies, query, contactName, onSelect}: Props) {
    const {translate} = useLocale();
    const agentName = useCurrentAgent().name;
    const filterSavedReplies = useMemo(() => createSavedReplyFilter(savedReplies ?? []), [savedReplies]);

    function getEmptyMessage(): string {
        if (!savedReplies) {
            return translate('composer.suggestionsLoading');
        }
        return savedReplies.length === 0
            ? translate('composer.noSavedReplies')
            : translate('composer.noMatchingSavedReply', {query: `/${query}`});
    }

    function renderSavedReply({shortcode, body}: SavedReply) {
        const text = fillVariables(body, {contactName, agentName});
        const direction = getTextDirection(shortcode) ?? 'ltr';
        // Styling part of an Arabic word breaks the joining of its letters.
        const highlightLength = direction === 'rtl' && query !== '' ? shortcode.length : query.length;
        return (
            <Touchable feedback='highlight' onPress={() => onSelect(text)} style={styles.row}>
                <Text size={15} color='title' direction={direction} numberOfLines={1}>
                    <TextSpan weight='semibold' color='link'>
                        {`/${shortcode.slice(0, highlightLength)}`}
                    </TextSpan>
                    {shortcode.slice(highlightLength)}
                </Text>
                <Text size={13} color='secondaryText' direction='content' numberOfLines={1}>
                    {text.replace(/\s+/g, ' ')}
                </Text>
            </Touchable>
        );
    }

    return (
        <SuggestionList
            items={filterSavedReplies(query)}
            renderItem={renderSavedReply}
            emptyIcon='message-flash-outline'
            emptyMessage={getEmptyMessage()}
        />
    );
}
