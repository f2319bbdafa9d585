import {useLineNotice} from '@actions/phone/use_line_notice';
import type {ScreenProps} from '@app/routes';
import {EmptyState, ErrorState, OfflineState} from '@components/empty_state';
import {Notice} from '@components/notice';
import {OfflineBanner} from '@components/offline_banner';
import {Screen} from '@components/screen';
import {ListSkeleton} from '@components/skeleton';
import {DomainError} from '@domain/errors';
import {useLocale} from '@i18n/locale_context';
import {useCallLogs} from '@queries/call_logs';
import {useReconnect} from '@queries/live/use_reconnect';
import {LineHeader} from '@screens/shared/phone/line_header';

import {CallHistory} from './call_history';

const DENIED_ERROR = new DomainError('permission_denied', 'the callLogs listener was denied');

export function CallsScreen({navigation}: ScreenProps<'Calls'>) {
    const {translate} = useLocale();
    const lineNotice = useLineNotice();
    const reconnect = useReconnect();
    const {callLogs, hasLoaded, isDenied, isOffline, loadNextPage} = useCallLogs();

    function renderNotice() {
        if (isOffline && callLogs.length > 0) {
            return <OfflineBanner />;
        }
        return lineNotice && <Notice {...lineNotice} />;
    }

    function renderBody() {
        if (callLogs.length > 0) {
            return <CallHistory callLogs={callLogs} onEndReached={loadNextPage} />;
        }
        if (isDenied) {
            return <ErrorState error={DENIED_ERROR} onRetry={() => void reconnect()} />;
        }
        if (!hasLoaded) {
            return isOffline ? <OfflineState /> : <ListSkeleton />;
        }
        const keypadAction = {label: translate('calls.openKeypad'), onPress: () => navigation.navigate('KeypadTab')};
        return (
            <EmptyState
                icon='phone-outline'
                title={translate('calls.emptyTitle')}
                body={translate('calls.emptyBody')}
                action={lineNotice ? undefined : keypadAction}
            />
        );
    }

    return (
        <Screen header={<LineHeader title={translate('tabs.calls')} />}>
            {renderNotice()}
            {renderBody()}
        </Screen>
    );
}
