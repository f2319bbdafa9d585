import {FlashList, type FlashListProps} from '@shopify/flash-list';

import {NO_SCROLL_ANCHORING} from '@components/scroll_anchoring';
import type {Paging} from '@queries/paging';

import {PagingFooter} from './paging_footer';

type Props<Item> = FlashListProps<Item> & {paging?: Paging};

/** A list under a search field: a row opens on the first tap while the keyboard is up, and dragging closes it. */
export function SearchableList<Item>({paging, ...listProps}: Props<Item>) {
    return (
        <FlashList
            keyboardDismissMode='on-drag'
            keyboardShouldPersistTaps='handled'
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            ListFooterComponent={paging ? <PagingFooter {...paging} /> : null}
            onEndReached={paging?.hasMore ? paging.loadMore : undefined}
            onEndReachedThreshold={1}
            {...listProps}
        />
    );
}
