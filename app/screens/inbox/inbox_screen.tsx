import {Screen} from '@components/screen';
import {hasCustomerAccess} from '@domain/permissions';
import {useLocale} from '@i18n/locale_context';
import {useInboxLists} from '@queries/inbox/use_inbox_lists';
import {useInboxView} from '@queries/inbox/use_inbox_view';
import {useWorkspaceList} from '@queries/workspace_lists';
import {NoCustomerAccess} from '@screens/shared/no_customer_access';
import {useCurrentAgent} from '@session/session_context';

import {EmptyInbox} from './empty_inbox';
import {listActiveFilters} from './filters/active_filters';
import {InboxBody} from './inbox_body';
import {InboxHeader} from './inbox_header';

function Inbox() {
    const {view, isRestored, setView} = useInboxView();
    const lists = useInboxLists(view, isRestored);
    const labels = useWorkspaceList('labels');
    const teams = useWorkspaceList('teams');
    const agents = useWorkspaceList('agents');
    const activeFilters = listActiveFilters(view, {labels, teams, agents}, useLocale());
    return (
        <Screen header={<InboxHeader view={view} lists={lists} activeFilters={activeFilters} onChangeView={setView} />}>
            <InboxBody
                list={lists[view.segment]}
                isStatusShown={view.filters.statuses.length !== 1}
                emptyState={
                    <EmptyInbox
                        view={view}
                        isFiltered={activeFilters.length > 0}
                        hasUnassigned={lists.unassigned.count !== undefined}
                        onChangeView={setView}
                    />
                }
            />
        </Screen>
    );
}

export function InboxScreen() {
    const {translate} = useLocale();
    return hasCustomerAccess(useCurrentAgent()) ? <Inbox /> : <NoCustomerAccess title={translate('tabs.inbox')} />;
}
