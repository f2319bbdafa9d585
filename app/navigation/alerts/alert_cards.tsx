import {AlertCard, type AlertCardActions} from '@components/alert_card';
import {Avatar} from '@components/avatar';
import type {Alert} from '@domain/notification';
import {joinDetails} from '@i18n/format_details';
import {formatMessagePreview} from '@i18n/format_preview';
import {useLocale} from '@i18n/locale_context';
import {useConversation} from '@queries/conversation';
import {useMemberChat} from '@queries/member_chats';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useSavedAccounts} from '@session/session_context';

import {getAlertAccountId} from './alert_opener';

type Props = AlertCardActions & {alert: Alert};

const AVATAR_PROPS = {size: 40, background: 'inverseSurface'} as const;

export function ConversationAlertCard({alert, ...actions}: Props) {
    const locale = useLocale();
    const {data: conversation, status} = useConversation(alert.subject_id);
    // A stored copy would show an earlier message.
    if (!conversation || status === 'connecting') {
        return null;
    }
    const {contact_name: name, channel, last_message: lastMessage} = conversation;
    const hasPreview = lastMessage !== null && (alert.kind !== 'mention' || lastMessage.kind === 'note');
    return (
        <AlertCard
            {...actions}
            leading={<Avatar {...AVATAR_PROPS} name={name} channel={channel} />}
            caption={locale.translate(`alertKind.${alert.kind}`)}
            title={name}
            body={hasPreview ? formatMessagePreview(lastMessage, locale) : locale.translate('notifications.openAlert')}
        />
    );
}

export function MemberAlertCard({alert, ...actions}: Props) {
    const {translate} = useLocale();
    const member = useWorkspaceList('agents').find(({id}) => id === alert.subject_id);
    const lastMessage = useMemberChat(alert.subject_id)?.last_message;
    if (!member) {
        return null;
    }
    return (
        <AlertCard
            {...actions}
            leading={<Avatar {...AVATAR_PROPS} name={member.name} imageUrl={member.avatar_url} />}
            caption={translate(`alertKind.${alert.kind}`)}
            title={member.name}
            body={lastMessage?.from_id === member.id ? lastMessage.body : translate('notifications.openAlert')}
        />
    );
}

/** Names only the account and the kind of alert, because one account's data never shows under another. */
export function OtherAccountAlertCard({alert, ...actions}: Props) {
    const locale = useLocale();
    const account = useSavedAccounts().find(({id}) => id === getAlertAccountId(alert));
    if (!account) {
        return null;
    }
    const {agent, workspace} = account;
    return (
        <AlertCard
            {...actions}
            leading={<Avatar {...AVATAR_PROPS} name={agent.name} imageUrl={agent.avatar_url} />}
            caption={joinDetails([agent.name, workspace.name], locale)}
            title={locale.translate(`alertKind.${alert.kind}`)}
            body={locale.translate('notifications.switchAndOpen')}
        />
    );
}
