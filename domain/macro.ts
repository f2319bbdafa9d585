import type {Priority, Status} from './conversation';

/** A macro cannot snooze, because a wake time must be chosen when it runs. */
export type MacroAction =
    | {type: 'set_status'; value: Exclude<Status, 'snoozed'>}
    | {type: 'set_priority'; value: Priority}
    | {type: 'add_label'; value: string}
    | {type: 'assign_team'; value: string}
    | {type: 'send_reply'; value: string};

export type Macro = {
    id: string;
    workspace_id: string;
    name: string;
    actions: MacroAction[];
};
