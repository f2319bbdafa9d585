export const ERROR_CODES = [
    // Any request
    'unknown',
    'network_unavailable',
    'invalid_request',
    'permission_denied',
    'not_found',
    'server_busy',
    // Sign-in and session
    'unknown_workspace',
    'workspace_unreachable',
    'wrong_credentials',
    'account_disabled',
    'too_many_attempts',
    'session_expired',
    // Device
    'storage_write_failed',
    'stored_value_unreadable',
    // Conversations
    'conversation_unavailable',
    'assignment_denied',
    'already_assigned',
    'invalid_snooze_time',
    'too_many_labels',
    'macro_denied',
    // Messages
    'message_empty',
    'message_too_long',
    'message_cancelled',
    'message_already_sent',
    'reply_window_closed',
    'unfilled_variable',
    'member_unavailable',
    // Attachments
    'attachment_empty',
    'attachment_too_large',
    'attachment_type_refused',
    'attachment_missing',
    'too_many_attachments',
    'voice_note_too_long',
    'upload_failed',
    // Channel refusals
    'channel_unauthorized',
    'channel_rate_limited',
    'channel_refused',
    'customer_unreachable',
    'template_refused',
    // Contacts and search
    'invalid_phone_number',
    'phone_number_taken',
    'search_query_too_short',
    'search_query_too_long',
    // Phone line
    'no_extension',
    'line_not_configured',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that the user-facing wording of an error interpolates, such as `limit`. */
export type ErrorParams = Record<string, string | number>;

/** `message` is for developers and must hold no message text or contact details; users see the wording of `code`. */
export class DomainError extends Error {
    readonly code: ErrorCode;
    readonly params: ErrorParams;

    constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
        super(message);
        this.name = 'DomainError';
        this.code = code;
        this.params = params;
    }
}

export function getErrorCode(error: unknown): ErrorCode {
    return error instanceof DomainError ? error.code : 'unknown';
}
