import type {AttachmentMetadata} from './attachment';
import type {LineCredentials} from './call_log';
import type {Contact, ContactFields} from './contact';
import type {Conversation} from './conversation';
import type {ConversationChange} from './conversation_changes';
import type {Message, MessageKind} from './message';

export type TemplateSelection = {template_id: string; variables: string[]};

export type SendMessageRequest = {
    conversation_id: string;
    client_id: string;
    kind: MessageKind;
    body: string;
    /** Already uploaded by the caller, under `getStorageKey(workspace_id, caller, attachment.id)`. */
    attachment: AttachmentMetadata | null;
    quoted_message_id: string | null;
    mentioned_agent_ids: string[];
    /** When set, the server builds the body from the template. */
    template: TemplateSelection | null;
};

/** `message` is null when the customer's name or number matched. */
export type SearchHit = {
    conversation: Conversation;
    message: Pick<Message, 'id' | 'sequence' | 'body' | 'kind' | 'created_at'> | null;
};

type SearchRequest = {query: string; cursor: string | null};

/** A page can be short or empty and still have a `cursor`, because one call examines a bounded number of candidates. */
export type SearchPage<Item> = {items: Item[]; cursor: string | null};

/** The request and response of each callable function. Every request also carries `workspace_id`. */
type Callables = {
    sendMessage: {request: SendMessageRequest; response: {sequence: number}};
    /** Blocks `client_id` permanently, unless the message has already been accepted. Serves member messages too. */
    cancelMessage: {request: {client_id: string}; response: {outcome: 'cancelled' | 'already_sent'}};
    /** Sends a `failed` or `unconfirmed` reply to the channel again. */
    retryMessage: {request: {conversation_id: string; message_id: string}; response: null};
    updateConversation: {
        request: {conversation_id: string; changes: ConversationChange[]};
        response: {revision: number};
    };
    /** `client_id` makes a repeated call a no-op. */
    runMacro: {
        request: {conversation_id: string; macro_id: string; client_id: string};
        response: {revision: number};
    };
    markConversationRead: {request: {conversation_id: string}; response: {revision: number}};
    /** Sends a WhatsApp template to a contact, in their existing conversation on that channel or a new one. */
    startConversation: {
        request: {contact_id: string; client_id: string; template: TemplateSelection};
        response: {conversation_id: string};
    };
    searchConversations: {request: SearchRequest; response: SearchPage<SearchHit>};
    searchContacts: {request: SearchRequest; response: SearchPage<Contact>};
    /** Returns the existing contact, unchanged, when `phone` is already known. */
    createContact: {
        request: {contact_id: string; fields: ContactFields};
        response: {contact_id: string; is_existing: boolean};
    };
    updateContact: {request: {contact_id: string; fields: ContactFields}; response: null};
    sendMemberMessage: {request: {client_id: string; to_id: string; body: string}; response: {sequence: number}};
    createUploadUrl: {
        request: {attachment_id: string; mime: string; size_bytes: number};
        /** `target` is null when the file has already been uploaded. */
        response: {storage_key: string; target: {url: string; headers: Record<string, string>} | null};
    };
    createDownloadUrl: {request: {storage_key: string}; response: {url: string; expires_at: number}};
    getLineCredentials: {request: Record<string, never>; response: LineCredentials};
};

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

/** Calls a function as the signed-in agent. Rejects with a `DomainError`. */
export type CallFunction = <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
