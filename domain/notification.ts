export type NotificationPrefs = {
    agent_id: string;
    assigned: true;
    new_message: boolean;
    unassigned: boolean;
    mentions: boolean;
};

export function getDefaultNotificationPrefs(agentId: string): NotificationPrefs {
    return {agent_id: agentId, assigned: true, new_message: true, unassigned: false, mentions: true};
}

/** One account on one device. */
export type PushRegistration = {
    id: string;
    agent_id: string;
    platform: 'ios' | 'android';
    token: string;
};

/** `kept_agent_ids` names the agents who are still signed in on the device of `token`. */
export type DeletePushRegistrationsRequest = {workspace_id: string; token: string; kept_agent_ids: string[]};

export const ALERT_KINDS = [
    'assigned',
    'snooze_ended',
    'new_message',
    'unassigned',
    'mention',
    'member_message',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/**
 * One event for one recipient. Creating the document claims the push, the push carries these fields as its data, and
 * the open app listens to the documents, so in-app alerts do not depend on the notification permission.
 */
export type Alert = {
    id: string;
    workspace_id: string;
    agent_id: string;
    kind: AlertKind;
    /** The sender's agent id for `member_message`; a conversation id for every other kind. */
    subject_id: string;
    created_at: number;
};

export const ANDROID_NOTIFICATION_CHANNEL_ID = 'conversations';
