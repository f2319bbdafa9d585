import {useState} from 'react';

import {Button} from '@components/button';
import {Sheet} from '@components/sheet';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxFilters} from '@queries/inbox/inbox_view';
import {useWorkspaceList} from '@queries/workspace_lists';
import {LabelOptions} from '@screens/shared/conversation_sheets/label_options';
import {isSearchNeeded} from '@screens/shared/conversation_sheets/searchable_options';

import {toggleValue} from './active_filters';
import {AssigneeFilterPage} from './assignee_filter_page';
import type {FilterPageProps} from './filter_page_props';
import {MainFilterPage} from './main_filter_page';
import {useAssigneeFilterOptions} from './use_assignee_filter_options';

type Props = FilterPageProps & {isOpen: boolean; onClose: () => void};

/** A choice applies at once, so the list is ready when the sheet closes, however it is closed. */
export function FilterSheet({isOpen, onClose, view, onChangeFilters}: Props) {
    const {translate} = useLocale();
    const optionsByPage = {filter: [], label: useWorkspaceList('labels'), assignee: useAssigneeFilterOptions(view)};
    const [page, setPage] = useState<'filter' | 'label' | 'assignee'>('filter');
    const [wasOpen, setWasOpen] = useState(isOpen);
    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
        if (isOpen) {
            setPage('filter');
        }
    }

    function selectAssignee(changes: Partial<InboxFilters>): void {
        onChangeFilters(changes);
        setPage('filter');
    }

    const {labelIds} = view.filters;
    const toggleLabel = (labelId: string) => onChangeFilters({labelIds: toggleValue(labelIds, labelId)});
    const isMainPage = page === 'filter';
    const headerActions = {
        filter: (
            <Button variant='text' label={translate('inbox.reset')} onPress={() => onChangeFilters(DEFAULT_FILTERS)} />
        ),
        label: <Button variant='text' label={translate('common.done')} onPress={onClose} />,
        assignee: null,
    };
    const showButton = <Button label={translate('inbox.showConversations')} onPress={onClose} />;
    return (
        <Sheet
            isOpen={isOpen}
            title={translate(`inbox.${page}`)}
            hasTextInput={isSearchNeeded(optionsByPage[page])}
            headerAction={headerActions[page]}
            footer={isMainPage ? showButton : null}
            onBack={isMainPage ? undefined : () => setPage('filter')}
            onClose={onClose}
        >
            {isMainPage ? <MainFilterPage view={view} onChangeFilters={onChangeFilters} onOpenPage={setPage} /> : null}
            {page === 'label' ? <LabelOptions selectedIds={labelIds} onToggle={toggleLabel} /> : null}
            {page === 'assignee' ? <AssigneeFilterPage view={view} onChangeFilters={selectAssignee} /> : null}
        </Sheet>
    );
}
