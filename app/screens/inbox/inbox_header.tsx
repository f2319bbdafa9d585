import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {AppNavigation} from '@app/routes';
import {IconButton} from '@components/icon_button';
import {SearchButton} from '@components/search_field';
import {SegmentedControl} from '@components/segmented_control';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {getSegments, type InboxFilters, type InboxSegment, type InboxView} from '@queries/inbox/inbox_view';
import type {InboxList} from '@queries/inbox/use_inbox_lists';
import {TabHeader} from '@screens/shared/tab_header';
import {useCurrentAgent, useWorkspace} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';

import {ActiveFilterBar} from './filters/active_filter_bar';
import type {ActiveFilter} from './filters/active_filters';
import {FilterSheet} from './filters/filter_sheet';
import {SortSheet} from './sort_sheet';

type Props = {
    view: InboxView;
    lists: Record<InboxSegment, InboxList>;
    activeFilters: ActiveFilter[];
    onChangeView: (view: InboxView) => void;
};

const ACTIVE_BUTTON_COLORS = {color: 'onPrimary', background: 'primary'} as const;

const styles = StyleSheet.create({
    controls: {gap: 10, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10},
    searchLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
    search: {flex: 1},
});

export function InboxHeader({view, lists, activeFilters, onChangeView}: Props) {
    const navigation = useNavigation<AppNavigation>();
    const locale = useLocale();
    const {translate} = locale;
    const [openSheet, setOpenSheet] = useState<'sort' | 'filter' | null>(null);
    const closeSheet = () => setOpenSheet(null);
    const changeFilters = (changes: Partial<InboxFilters>) =>
        onChangeView({...view, filters: {...view.filters, ...changes}});

    const isFiltered = activeFilters.length > 0;
    const isSortedByWaiting = view.sort === 'waiting';
    const subtitleParts = [
        useWorkspace().name,
        ...view.filters.statuses.map((status) => translate(`status.${status}`)),
        isSortedByWaiting ? translate('inbox.waiting') : null,
    ];
    const segments = getSegments(useCurrentAgent()).map((value) => ({
        value,
        label: translate(`inbox.${value}`),
        count: lists[value].count,
    }));
    const sortButton = (
        <IconButton
            icon='sort-variant'
            label={translate('inbox.sort')}
            onPress={() => setOpenSheet('sort')}
            {...(isSortedByWaiting && ACTIVE_BUTTON_COLORS)}
        />
    );

    return (
        <>
            <TabHeader
                title={translate('tabs.inbox')}
                subtitle={joinDetails(subtitleParts, locale)}
                actions={sortButton}
            />
            <View style={styles.controls}>
                <View style={styles.searchLine}>
                    <View style={styles.search}>
                        <SearchButton label={translate('inbox.search')} onPress={() => navigation.navigate('Search')} />
                    </View>
                    <IconButton
                        icon='tune-variant'
                        label={translate('inbox.filter')}
                        onPress={() => setOpenSheet('filter')}
                        {...(isFiltered && ACTIVE_BUTTON_COLORS)}
                    />
                </View>
                {view.filters.isMentioningMe ? null : (
                    <SegmentedControl
                        segments={segments}
                        selectedValue={view.segment}
                        onSelect={(segment) => onChangeView({...view, segment})}
                    />
                )}
            </View>
            {isFiltered ? <ActiveFilterBar activeFilters={activeFilters} onChangeFilters={changeFilters} /> : null}
            <SortSheet
                isOpen={openSheet === 'sort'}
                selectedSort={view.sort}
                onSelect={(sort) => onChangeView({...view, sort})}
                onClose={closeSheet}
            />
            <FilterSheet
                isOpen={openSheet === 'filter'}
                view={view}
                onChangeFilters={changeFilters}
                onClose={closeSheet}
            />
        </>
    );
}
