export const CHANNEL_TYPES = ['whatsapp', 'messenger', 'instagram', 'webchat'] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];

/** One connected WhatsApp number, Facebook page, Instagram account or website. */
export type Channel = {
    id: string;
    workspace_id: string;
    type: ChannelType;
    name: string;
    /** The WhatsApp phone number id, page id, Instagram account id or site id that webhooks carry. */
    external_id: string;
    default_team_id: string | null;
};
