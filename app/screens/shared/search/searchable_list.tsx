import {FlashList, type FlashListProps} from '@shopify/flash-list';

import type {Paging} from '@queries/paging';

import {PagingFooter} from './paging_footer';

type Props<Item> = FlashListProps<Item> & {paging?: Paging};

// With FlashList's default, a row that is inserted first would land above the visible area.
const CONTENT_POSITION_OPTIONS = {disabled: true};

/** A list under a search field: a row opens on the first tap while the keyboard is up, and dragging closes it. */
export function SearchableList<Item>({paging, ...listProps}: Props<Item>) {
    return (
        <FlashList
            keyboardDismissMode='on-drag'
            keyboardShouldPersistTaps='handled'
            maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
            ListFooterComponent={paging ? <PagingFooter {...paging} /> : null}
            onEndReached={paging?.hasMore ? paging.loadMore : undefined}
            onEndReachedThreshold={1}
            {...listProps}
        />
    );
}
