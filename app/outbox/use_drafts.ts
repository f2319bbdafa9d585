import {useStore} from 'zustand';

import {createSessionScopedHook} from '@session/session_context';

import {createDrafts, EMPTY_DRAFT, type Draft} from './drafts';
import {getThreadKey, type ThreadReference} from './outbox_message';

export const useDrafts = createSessionScopedHook(({storage, reportError}) => createDrafts(storage, reportError));

/** Re-renders on every keystroke in that thread, so call it in the smallest component that needs it. */
export function useDraft(thread: ThreadReference): Draft {
    return useStore(useDrafts().store, (drafts) => drafts[getThreadKey(thread)] ?? EMPTY_DRAFT);
}
