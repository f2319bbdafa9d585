export type CallLog = {
    id: string;
    agent_id: string;
    direction: 'in' | 'out';
    /** E.164, or the digits as dialled for an extension or a service number. */
    number: string;
    started_at: number;
    duration_s: number;
    outcome: 'answered' | 'missed' | 'declined' | 'busy' | 'cancelled' | 'unanswered' | 'failed';
};

export type LineCredentials = {
    websocket_url: string;
    sip_domain: string;
    extension: string;
    realm: string;
    /** MD5 of `extension:realm:password`. */
    ha1: string;
};
