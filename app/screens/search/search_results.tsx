import {ListRowDivider} from '@components/list_row';
import {SectionTitle} from '@components/section_title';
import type {SearchHit} from '@domain/callables';
import {useLocale} from '@i18n/locale_context';
import type {Search} from '@queries/search';
import {SearchableList} from '@screens/shared/search/searchable_list';
import {useCurrentTime} from '@utils/use_current_time';

import {SearchHitRow} from './search_hit_row';

type Props = {search: Search<SearchHit>; onOpenHit: (hit: SearchHit) => void};

function getHitKey({conversation, message}: SearchHit): string {
    return `${conversation.id}/${message?.id ?? ''}`;
}

function getSectionKey({message}: SearchHit) {
    return message ? 'search.messages' : 'tabs.customers';
}

/** The server lists every matching customer before the first matching message. */
export function SearchResults({search: {items, query, paging}, onOpenHit}: Props) {
    const {translate} = useLocale();
    const now = useCurrentTime();
    return (
        <SearchableList
            testID='search.results'
            data={items}
            keyExtractor={getHitKey}
            paging={paging}
            renderItem={({item, index}) => {
                const previousItem = items[index - 1];
                const startsSection = !previousItem || getSectionKey(previousItem) !== getSectionKey(item);
                return (
                    <>
                        {startsSection ? <SectionTitle title={translate(getSectionKey(item))} /> : <ListRowDivider />}
                        <SearchHitRow hit={item} query={query} now={now} onPress={onOpenHit} />
                    </>
                );
            }}
        />
    );
}
