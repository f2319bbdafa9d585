import {onDocumentCreated} from 'firebase-functions/firestore';
import {HttpsError, onCall, type FunctionsErrorCode} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';

import type {CallableName} from '@domain/callables';
import {DomainError, type ErrorCode} from '@domain/errors';

import {invokeCallable, type Callable} from './callable';
import {getTypedData} from './collections';
import {createContact} from './contacts/create_contact';
import {updateContact} from './contacts/update_contact';
import {markConversationRead} from './conversations/mark_conversation_read';
import {runMacro} from './conversations/run_macro';
import {startConversation} from './conversations/start_conversation';
import {updateConversation} from './conversations/update_conversation';
import {copyInboundMedia} from './media/copy_inbound_media';
import {createDownloadUrl} from './media/create_download_url';
import {createUploadUrl} from './media/create_upload_url';
import {sendMemberMessage} from './member_messages/send_member_message';
import {cancelMessage} from './messages/cancel_message';
import {handleMessageCreated} from './messages/handle_message_created';
import {retryMessage} from './messages/retry_message';
import {sendMessage} from './messages/send_message';
import {getLineCredentials} from './phone_line/get_line_credentials';
import {deletePushRegistrations} from './push/delete_push_registrations';
import {notifyMemberMessage} from './push/notify_member_message';
import {runMinuteTasks} from './schedule/run_minute_tasks';
import {searchContacts} from './search/search_contacts';
import {searchConversations} from './search/search_conversations';
import type {ServerServices} from './services';

// One invocation can deliver several replies in sequence.
const MESSAGE_TRIGGER_OPTIONS = {
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/messages/{messageId}',
    retry: true,
    timeoutSeconds: 540,
} as const;

// A customer's file is held in memory while it is copied, and a slow copy is attempted several times.
const ATTACHMENT_TRIGGER_OPTIONS = {
    document: 'workspaces/{workspaceId}/attachments/{attachmentId}',
    retry: true,
    timeoutSeconds: 540,
    memory: '1GiB',
    concurrency: 10,
} as const;

const MEMBER_MESSAGE_TRIGGER_OPTIONS = {
    document: 'workspaces/{workspaceId}/memberMessages/{messageId}',
    retry: true,
} as const;

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
    session_expired: 'unauthenticated',
    account_disabled: 'permission-denied',
    permission_denied: 'permission-denied',
    invalid_request: 'invalid-argument',
    not_found: 'not-found',
    server_busy: 'aborted',
};

function throwHttpsError(error: unknown): never {
    if (!(error instanceof DomainError)) {
        throw error;
    }
    const {code, message, params} = error;
    throw new HttpsError(HTTPS_ERROR_CODES[code] ?? 'failed-precondition', message, {code, params});
}

/** `getServices` is first called by a request, because settings cannot be read while functions are being deployed. */
export function createFunctions(getServices: () => ServerServices) {
    function exposeCallable<Name extends CallableName>(callable: Callable<Name>) {
        return onCall<unknown>(({auth, data}) =>
            invokeCallable(getServices(), callable, auth?.uid, data).catch(throwHttpsError),
        );
    }

    const callables = {
        sendMessage: exposeCallable(sendMessage),
        cancelMessage: exposeCallable(cancelMessage),
        retryMessage: exposeCallable(retryMessage),
        updateConversation: exposeCallable(updateConversation),
        runMacro: exposeCallable(runMacro),
        markConversationRead: exposeCallable(markConversationRead),
        startConversation: exposeCallable(startConversation),
        searchConversations: exposeCallable(searchConversations),
        searchContacts: exposeCallable(searchContacts),
        createContact: exposeCallable(createContact),
        updateContact: exposeCallable(updateContact),
        sendMemberMessage: exposeCallable(sendMemberMessage),
        createUploadUrl: exposeCallable(createUploadUrl),
        createDownloadUrl: exposeCallable(createDownloadUrl),
        getLineCredentials: exposeCallable(getLineCredentials),
    } satisfies Record<CallableName, unknown>;

    return {
        ...callables,
        deletePushRegistrations: onCall<unknown>(({data}) =>
            deletePushRegistrations(getServices(), data).catch(throwHttpsError),
        ),
        onMessageCreated: onDocumentCreated(MESSAGE_TRIGGER_OPTIONS, async ({data, params: {workspaceId}}) => {
            if (data) {
                await handleMessageCreated({...getServices(), workspaceId}, getTypedData(data));
            }
        }),
        onAttachmentCreated: onDocumentCreated(ATTACHMENT_TRIGGER_OPTIONS, ({params: {workspaceId, attachmentId}}) =>
            copyInboundMedia({...getServices(), workspaceId}, attachmentId),
        ),
        onMemberMessageCreated: onDocumentCreated(
            MEMBER_MESSAGE_TRIGGER_OPTIONS,
            async ({data, params: {workspaceId}}) => {
                if (data) {
                    await notifyMemberMessage({...getServices(), workspaceId}, getTypedData(data));
                }
            },
        ),
        runMinuteTasks: onSchedule({schedule: '* * * * *', timeoutSeconds: 540}, () => runMinuteTasks(getServices())),
    };
}
