import type {ScreenProps} from '@app/routes';
import {EmptyState, OfflineState} from '@components/empty_state';
import {HeaderBar} from '@components/header_bar';
import {ThreadSkeleton} from '@components/message_list/thread_skeleton';
import {Screen} from '@components/screen';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceListState} from '@queries/workspace_lists';
import {MemberComposer} from '@screens/shared/composer/member_composer';

import {MemberHeader} from './member_header';
import {MemberThread} from './member_thread';

function MissingMember({isLive, isOffline}: {isLive: boolean; isOffline: boolean}) {
    const {translate} = useLocale();
    if (isOffline) {
        return <OfflineState />;
    }
    return isLive ? (
        <EmptyState icon='account-off-outline' title={translate('errors.member_unavailable')} />
    ) : (
        <ThreadSkeleton />
    );
}

export function MemberChatScreen({navigation, route}: ScreenProps<'MemberChat'>) {
    const {translate} = useLocale();
    const {data: agents, status, isOffline} = useWorkspaceListState('agents');
    const member = agents?.find(({id}) => id === route.params.agentId);
    const goBack = () => navigation.goBack();

    if (!member) {
        return (
            <Screen
                hasDivider
                background='backdrop'
                header={<HeaderBar title={translate('tabs.team')} onBack={goBack} />}
            >
                <MissingMember isLive={status === 'live'} isOffline={isOffline} />
            </Screen>
        );
    }
    // A notification can give an open screen another member, and no state may carry over to their chat.
    return (
        <Screen
            key={member.id}
            hasDivider
            background='backdrop'
            header={<MemberHeader member={member} onBack={goBack} />}
        >
            <MemberThread member={member} />
            <MemberComposer member={member} />
        </Screen>
    );
}
