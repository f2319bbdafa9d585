import {useEffect, type ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {useLocale} from '@i18n/locale_context';

import {EmptyState} from './empty_state';
import {HeaderBar} from './header_bar';
import {Screen} from './screen';

type Props = {
    onBack?: () => void;
    /** Called once the children have unmounted. */
    onCrash?: () => void;
    children: ReactNode;
};

function CrashState({resetErrorBoundary, onBack, onCrash}: FallbackProps & Omit<Props, 'children'>) {
    const {translate} = useLocale();
    useEffect(() => onCrash?.(), [onCrash]);
    return (
        <Screen headerBackground='surface' header={<HeaderBar title='' onBack={onBack} />}>
            <EmptyState
                isError
                icon='alert-circle-outline'
                title={translate('common.crashTitle')}
                body={translate('common.crashBody')}
                action={{label: translate('common.retry'), onPress: () => resetErrorBoundary()}}
            />
        </Screen>
    );
}

/** Replaces children that throw while rendering with a recovery state. */
export function CrashBoundary({children, ...handlers}: Props) {
    return (
        <ErrorBoundary fallbackRender={(props) => <CrashState {...props} {...handlers} />}>{children}</ErrorBoundary>
    );
}
