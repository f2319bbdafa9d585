import {useCallback, useRef} from 'react';

import type {NoticeContent} from '@components/notice';
import {useToastStore} from '@components/toast/toast_store';

import {useOnBlur} from './use_on_blur';

/** For a toast whose action needs the caller: it is hidden when the screen loses focus or the caller unmounts. */
export function useShowToastUntilBlur(): (toast: NoticeContent) => void {
    const store = useToastStore();
    const ownToastRef = useRef<NoticeContent>(null);

    const hideOwnToast = useCallback(() => {
        if (store.getState().toast === ownToastRef.current) {
            store.setState({toast: null});
        }
    }, [store]);
    useOnBlur(hideOwnToast);

    return (toast) => {
        ownToastRef.current = toast;
        store.getState().showToast(toast);
    };
}
