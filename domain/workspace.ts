import type {CountryCode} from 'libphonenumber-js/min';

export type Workspace = {
    id: string;
    name: string;
    base_url: string;
    plan: string;
    /** Region that completes a phone number typed without a country code. */
    default_region: CountryCode;
    /** 0 is Sunday. */
    week_start_day: 0 | 1 | 2 | 3 | 4 | 5 | 6;
};

export type Team = {
    id: string;
    workspace_id: string;
    name: string;
    member_ids: string[];
    auto_assign: boolean;
};

export type Label = {
    id: string;
    workspace_id: string;
    title: string;
    color: string;
};

export type SavedReply = {
    id: string;
    workspace_id: string;
    shortcode: string;
    /** May hold the variables of `saved_reply_variables.ts`. */
    body: string;
};

/** An approved WhatsApp template. `body` holds numbered variables: `{{1}}`, `{{2}}`. */
export type Template = {
    id: string;
    workspace_id: string;
    channel_id: string;
    name: string;
    language: string;
    body: string;
};
