import type {Agent} from './agent';
import type {AttachmentRecord} from './attachment';
import type {CallLog} from './call_log';
import type {Channel} from './channel';
import type {Contact} from './contact';
import type {Conversation} from './conversation';
import type {Macro} from './macro';
import type {MemberChat, MemberMessage} from './member_chat';
import type {Alert, NotificationPrefs, PushRegistration} from './notification';
import type {Label, SavedReply, Team, Template} from './workspace';

/** The document type of each collection under `workspaces/{workspace_id}` that the app knows. */
export type WorkspaceCollections = {
    agents: Agent;
    alerts: Alert;
    attachments: AttachmentRecord;
    callLogs: CallLog;
    channels: Channel;
    contacts: Contact;
    conversations: Conversation;
    labels: Label;
    macros: Macro;
    memberChats: MemberChat;
    memberMessages: MemberMessage;
    notificationPrefs: NotificationPrefs;
    pushRegistrations: PushRegistration;
    savedReplies: SavedReply;
    teams: Team;
    templates: Template;
};

export function getWorkspacePath(workspaceId: string, ...segments: string[]): string {
    return ['workspaces', workspaceId, ...segments].join('/');
}
