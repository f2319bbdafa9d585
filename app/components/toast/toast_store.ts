import {useEffect} from 'react';
import {createStore, useStore} from 'zustand';

import {createRequiredContext} from '@utils/required_context';

import type {NoticeContent} from '../notice';

type ToastState = {
    /** An error is worded when it is shown, so that code outside React can report one. */
    toast: NoticeContent | {error: unknown} | null;
    /** Height of a composer that the toast must stay above. */
    bottomOffset: number;
    showToast: (toast: NoticeContent) => void;
    showError: (error: unknown) => void;
};

export function createToastStore() {
    return createStore<ToastState>((set) => ({
        toast: null,
        bottomOffset: 0,
        showToast: (toast) => set({toast}),
        showError: (error) => set({toast: {error}}),
    }));
}

export const [ToastStoreContext, useToastStore] =
    createRequiredContext<ReturnType<typeof createToastStore>>('ToastStoreContext');

export function useShowToast(): ToastState['showToast'] {
    return useStore(useToastStore(), (state) => state.showToast);
}

export function useShowError(): ToastState['showError'] {
    return useStore(useToastStore(), (state) => state.showError);
}

/** Keeps toasts `height` points higher. Pass 0 while the screen is not focused. */
export function useToastOffset(height: number): void {
    const store = useToastStore();
    useEffect(() => {
        if (height === 0) {
            return undefined;
        }
        store.setState({bottomOffset: height});
        return () => store.setState({bottomOffset: 0});
    }, [store, height]);
}

/** Hides the toast when the calling component unmounts, so that a toast of one account never shows under another. */
export function useHideToastOnUnmount(): void {
    const store = useToastStore();
    useEffect(() => () => store.setState({toast: null}), [store]);
}
