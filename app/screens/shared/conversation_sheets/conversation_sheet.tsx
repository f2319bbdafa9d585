import {useState} from 'react';

import {Button} from '@components/button';
import {Sheet} from '@components/sheet';
import type {Conversation} from '@domain/conversation';
import type {Macro} from '@domain/macro';
import type {Locale} from '@i18n/locale';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';

import {AssignPage} from './assign_page';
import {CustomSnoozePage} from './custom_snooze_page';
import {LabelsPage} from './labels_page';
import {MacroPage} from './macro_page';
import {MacrosPage} from './macros_page';
import {MenuPage} from './menu_page';
import type {ConversationSheetPage, PageProps} from './page_props';
import {PriorityPage} from './priority_page';
import {isSearchNeeded} from './searchable_options';
import {SnoozePage} from './snooze_page';
import {useAssigneeOptions} from './use_assignee_options';

export type {ConversationSheetPage};

type Props = {
    /** With its pending changes. The sheet is open while it has both a conversation and a page. */
    conversation: Conversation | null;
    page: ConversationSheetPage | null;
    onClose: () => void;
    /** Called after `onClose`. */
    onViewCustomer: (conversation: Conversation) => void;
};

/** `previous` is the route that Back returns to. */
type Route = ({page: ConversationSheetPage} | {page: 'macro'; macro: Macro}) & {previous?: Route};

type RoutePageProps = PageProps & Pick<Props, 'onViewCustomer'> & {route: Route; onNavigate: (route: Route) => void};

const TITLE_KEYS = {
    assign: 'conversation.assign',
    priority: 'conversation.priority',
    labels: 'conversation.labels',
    snooze: 'conversation.snoozeTitle',
    customSnooze: 'conversation.customTime',
    macros: 'conversation.runMacro',
} as const;

function getTitle(route: Route, conversation: Conversation, {translate}: Locale): string {
    if (route.page === 'macro') {
        return route.macro.name;
    }
    return route.page === 'menu' ? conversation.contact_name : translate(TITLE_KEYS[route.page]);
}

function RoutePage({route, onNavigate, onViewCustomer, ...props}: RoutePageProps) {
    const openPage = (page: ConversationSheetPage) => onNavigate({page, previous: route});
    switch (route.page) {
        case 'menu':
            return (
                <MenuPage {...props} onOpenPage={openPage} onViewCustomer={() => onViewCustomer(props.conversation)} />
            );
        case 'assign':
            return <AssignPage {...props} />;
        case 'priority':
            return <PriorityPage {...props} />;
        case 'labels':
            return <LabelsPage conversation={props.conversation} />;
        case 'snooze':
            return <SnoozePage {...props} onPickCustomTime={() => openPage('customSnooze')} />;
        case 'customSnooze':
            return <CustomSnoozePage {...props} />;
        case 'macros':
            return <MacrosPage onSelectMacro={(macro) => onNavigate({page: 'macro', macro, previous: route})} />;
        case 'macro':
            return <MacroPage {...props} macro={route.macro} />;
    }
}

/** Every action on a conversation, as the pages of one sheet. */
export function ConversationSheet({conversation, page, onClose, onViewCustomer}: Props) {
    const locale = useLocale();
    const optionsByPage: Partial<Record<Route['page'], unknown[]>> = {
        assign: useAssigneeOptions(),
        labels: useWorkspaceList('labels'),
        macros: useWorkspaceList('macros'),
    };

    // The conversation and the route outlast the props, so that the content stays while the sheet slides away.
    const [shownConversation, setShownConversation] = useState(conversation);
    const [route, setRoute] = useState<Route>({page: 'menu'});
    const [firstPage, setFirstPage] = useState<ConversationSheetPage | null>(null);
    const requestedPage = conversation ? page : null;
    if (conversation && conversation !== shownConversation) {
        setShownConversation(conversation);
    }
    if (requestedPage !== firstPage) {
        setFirstPage(requestedPage);
        setRoute(requestedPage ? {page: requestedPage} : route);
    }

    if (!shownConversation) {
        return null;
    }
    const {previous} = route;
    return (
        <Sheet
            isOpen={requestedPage !== null}
            title={getTitle(route, shownConversation, locale)}
            hasTextInput={isSearchNeeded(optionsByPage[route.page] ?? [])}
            headerAction={
                route.page === 'labels' ? (
                    <Button variant='text' label={locale.translate('common.done')} onPress={onClose} />
                ) : null
            }
            onBack={previous && (() => setRoute(previous))}
            onClose={onClose}
        >
            <RoutePage
                route={route}
                conversation={shownConversation}
                onNavigate={setRoute}
                onClose={onClose}
                onViewCustomer={onViewCustomer}
            />
        </Sheet>
    );
}
