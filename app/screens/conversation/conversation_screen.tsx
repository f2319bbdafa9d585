import {useIsFocused} from '@react-navigation/native';

import {useViewerMarker} from '@actions/use_viewer_marker';
import type {ScreenProps, StackParams} from '@app/routes';
import {OfflineState} from '@components/empty_state';
import {HeaderBar} from '@components/header_bar';
import {OfflineBanner} from '@components/offline_banner';
import {Screen} from '@components/screen';
import type {Conversation} from '@domain/conversation';
import {hasCustomerAccess} from '@domain/permissions';
import {useLocale} from '@i18n/locale_context';
import {useConversation} from '@queries/conversation';
import {NoCustomerAccess} from '@screens/shared/no_customer_access';
import {useCurrentAgent} from '@session/session_context';

import {ConversationComposer} from './composer/conversation_composer';
import {ConversationHeader} from './conversation_header';
import {HeaderSkeleton} from './header_skeleton';
import {ConversationThread} from './thread/conversation_thread';
import {UnavailableConversation} from './unavailable_conversation';

type ContentProps = StackParams['Conversation'] & {onBack: () => void};

function ComposerWithViewerMarker({conversation}: {conversation: Conversation}) {
    const reportTyping = useViewerMarker(conversation.id, useIsFocused());
    return <ConversationComposer conversation={conversation} onTyping={reportTyping} />;
}

function ConversationContent({conversationId, sequence, onBack}: ContentProps) {
    const {translate} = useLocale();
    const {data: conversation, isUnavailable, isOffline} = useConversation(conversationId);

    if (isUnavailable || (isOffline && !conversation)) {
        return (
            <Screen
                hasDivider
                background='backdrop'
                header={<HeaderBar title={translate('conversation.title')} onBack={onBack} />}
            >
                {isUnavailable ? (
                    <UnavailableConversation conversationId={conversationId} onBack={onBack} />
                ) : (
                    <OfflineState />
                )}
            </Screen>
        );
    }
    return (
        <Screen
            hasDivider
            background='backdrop'
            header={
                conversation ? <ConversationHeader conversation={conversation} /> : <HeaderSkeleton onBack={onBack} />
            }
        >
            {isOffline ? <OfflineBanner message={translate('conversation.offline')} /> : null}
            <ConversationThread
                conversationId={conversationId}
                conversation={conversation}
                focusedSequence={sequence}
            />
            {conversation ? <ComposerWithViewerMarker conversation={conversation} /> : null}
        </Screen>
    );
}

export function ConversationScreen({navigation, route: {params}}: ScreenProps<'Conversation'>) {
    const {translate} = useLocale();
    if (!hasCustomerAccess(useCurrentAgent())) {
        return <NoCustomerAccess title={translate('conversation.title')} />;
    }
    // A notification can give an open screen another conversation, and no state may carry over to it.
    return <ConversationContent key={params.conversationId} {...params} onBack={() => navigation.goBack()} />;
}
