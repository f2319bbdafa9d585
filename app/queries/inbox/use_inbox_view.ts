import {useMemo} from 'react';
import {createStore, useStore} from 'zustand';

import {createSessionScopedHook, useCurrentAgent} from '@session/session_context';

import {useWorkspaceListState} from '../workspace_lists';
import {DEFAULT_VIEW, INBOX_VIEW_FORMAT, sanitizeView, type InboxView} from './inbox_view';

type ViewState = {view: InboxView; isRestored: boolean; setView: (view: InboxView) => void};

const STORAGE_NAME = 'inbox_view';

const useViewStore = createSessionScopedHook(({storage, reportError}) => {
    const store = createStore<ViewState>((set) => ({
        view: DEFAULT_VIEW,
        isRestored: false,
        setView: (view) => {
            set({view, isRestored: true});
            storage.writeValue(STORAGE_NAME, INBOX_VIEW_FORMAT, view).catch(reportError);
        },
    }));

    async function restoreView(): Promise<void> {
        const storedView = await storage.readValue(STORAGE_NAME, INBOX_VIEW_FORMAT).catch(reportError);
        if (!store.getState().isRestored) {
            store.setState({view: storedView ?? DEFAULT_VIEW, isRestored: true});
        }
    }

    void restoreView();
    return store;
});

/** The segment, sort and filters, remembered on the device for each account. */
export function useInboxView(): ViewState {
    const {view: storedView, isRestored, setView} = useStore(useViewStore());
    const agent = useCurrentAgent();
    const labels = useWorkspaceListState('labels').data;
    const teams = useWorkspaceListState('teams').data;
    const agents = useWorkspaceListState('agents').data;
    const view = useMemo(
        () => sanitizeView(storedView, agent, {labels, teams, agents}),
        [storedView, agent, labels, teams, agents],
    );
    return {view, isRestored, setView};
}
