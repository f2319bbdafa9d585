import {EmptyState} from '@components/empty_state';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxView} from '@queries/inbox/inbox_view';

import {useRefreshControl} from './use_refresh_control';

type Props = {view: InboxView; isFiltered: boolean; hasUnassigned: boolean; onChangeView: (view: InboxView) => void};

export function EmptyInbox({view, isFiltered, hasUnassigned, onChangeView}: Props) {
    const {translate} = useLocale();
    const commonProps = {title: translate('inbox.emptyTitle'), refreshControl: useRefreshControl()};
    if (isFiltered) {
        return (
            <EmptyState
                {...commonProps}
                icon='tune-variant'
                body={translate('inbox.emptyFilteredBody')}
                action={{
                    label: translate('inbox.clearFilters'),
                    onPress: () => onChangeView({...view, filters: DEFAULT_FILTERS}),
                }}
            />
        );
    }
    if (view.segment === 'mine' && hasUnassigned) {
        return (
            <EmptyState
                {...commonProps}
                icon='check'
                body={translate('inbox.emptyMineBody')}
                action={{
                    label: translate('inbox.showUnassigned'),
                    onPress: () => onChangeView({...view, segment: 'unassigned'}),
                }}
            />
        );
    }
    return <EmptyState {...commonProps} icon='check' body={translate('inbox.emptyBody')} />;
}
