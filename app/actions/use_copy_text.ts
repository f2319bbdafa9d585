import {setStringAsync} from 'expo-clipboard';
import {useCallback} from 'react';

import {useShowError, useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';

export function useCopyText(): (text: string) => void {
    const {translate} = useLocale();
    const showToast = useShowToast();
    const showError = useShowError();
    return useCallback(
        (text) => {
            setStringAsync(text).then(() => showToast({icon: 'check', message: translate('common.copied')}), showError);
        },
        [showError, showToast, translate],
    );
}
