import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SearchField} from '@components/search_field';
import {matchesSearchQuery} from '@domain/search_text';
import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';
import {sortByName} from '@utils/sort_by_name';

import {PageHint} from './page_hint';

type Props<Option> = {
    options: Option[];
    getName: (option: Option) => string;
    placeholder: string;
    /** Receives the matching options in alphabetical order. */
    renderOptions: (options: Option[], hasQuery: boolean) => ReactNode;
};

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** A sheet renders every row at once, so the rest of a very long list is reached by searching. */
const MAX_VISIBLE_OPTIONS = 50;

const styles = StyleSheet.create({search: {paddingHorizontal: GUTTER, paddingBottom: 8}});

export function isSearchNeeded(options: unknown[]): boolean {
    return options.length > MAX_OPTIONS_WITHOUT_SEARCH;
}

export function SearchableOptions<Option>({options, getName, placeholder, renderOptions}: Props<Option>) {
    const {translate} = useLocale();
    const [query, setQuery] = useState('');
    const hasQuery = query.trim() !== '';
    const matches = sortByName(
        options.filter((option) => !hasQuery || matchesSearchQuery(getName(option), query)),
        getName,
    );
    return (
        <>
            {isSearchNeeded(options) ? (
                <View style={styles.search}>
                    <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
                </View>
            ) : null}
            {renderOptions(matches.slice(0, MAX_VISIBLE_OPTIONS), hasQuery)}
            {hasQuery && matches.length === 0 ? <PageHint text={translate('conversation.noMatches')} /> : null}
            {matches.length > MAX_VISIBLE_OPTIONS ? <PageHint text={translate('conversation.searchForMore')} /> : null}
        </>
    );
}
