import {EmptyState} from '@components/empty_state';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxView} from '@queries/inbox/inbox_view';

type Props = {view: InboxView; isFiltered: boolean; hasUnassigned: boolean; onChangeView: (view: InboxView) => void};

export function EmptyInbox({view, isFiltered, hasUnassigned, onChangeView}: Props) {
    const {translate} = useLocale();
    const title = translate('inbox.emptyTitle');
    if (isFiltered) {
        return (
            <EmptyState
                icon='tune-variant'
                title={title}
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
                icon='check'
                title={title}
                body={translate('inbox.emptyMineBody')}
                action={{
                    label: translate('inbox.showUnassigned'),
                    onPress: () => onChangeView({...view, segment: 'unassigned'}),
                }}
            />
        );
    }
    return <EmptyState icon='check' title={title} body={translate('inbox.emptyBody')} />;
}
