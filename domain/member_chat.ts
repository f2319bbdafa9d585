export type MemberMessage = {
    /** The sender's `client_id`. */
    id: string;
    chat_id: string;
    member_ids: string[];
    sequence: number;
    from_id: string;
    to_id: string;
    body: string;
    created_at: number;
};

export type MemberChat = {
    id: string;
    member_ids: string[];
    last_sequence: number;
    last_message: Pick<MemberMessage, 'from_id' | 'body' | 'created_at'>;
    /** Number of messages that each member has received, by agent id. */
    received_counts: Record<string, number>;
};

/** Written by its owner under `agents/{agent_id}/readMarkers`. `id` is the chat's id. */
export type MemberReadMarker = {
    id: string;
    /** The owner's entry in `received_counts` when the chat was last read. */
    read_count: number;
};

export function getMemberChatId(firstAgentId: string, secondAgentId: string): string {
    return [firstAgentId, secondAgentId].sort().join('_');
}
