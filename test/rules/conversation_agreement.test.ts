import {randomUUID} from 'node:crypto';

import {collection, doc, getDoc, getDocs, setDoc} from 'firebase/firestore/lite';

import {STATUSES} from '@domain/conversation';
import {canReadConversation} from '@domain/permissions';
import {markConversationRead} from '@functions/conversations/mark_conversation_read';
import {createDownloadUrl} from '@functions/media/create_download_url';
import {searchConversations} from '@functions/search/search_conversations';
import {indexMessage} from '@functions/search/search_index';
import {buildAttachment, buildMessage} from '@test/factories/documents';
import {createServerContext, invokeAs} from '@test/factories/server_context';
import {createConversation, createDocument} from '@test/factories/workspace';

import {CLIENT_DOCUMENT_BUILDERS} from './client_documents';
import {createRulesWorkspace, isAllowed, STAFF} from './rules_fixture';

const MEMBER_NAMES = [...STAFF, 'deactivated'];
const ACCESS_ERROR_CODES = ['account_disabled', 'permission_denied', 'conversation_unavailable'];

const STATES = STATUSES.flatMap((status) =>
    ['nobody', 'agent', 'colleague', 'restricted'].flatMap((assigneeName) =>
        [false, true].map((hasMentions) => ({status, assigneeName, hasMentions})),
    ),
);

let context;

beforeAll(async () => {
    context = {...(await createServerContext()), ...(await createRulesWorkspace())};
});

/** Resolves to null if the callable refuses `caller` access. */
async function invokeUnlessDenied(caller, callable, request) {
    try {
        return await invokeAs(context, caller, callable, request);
    } catch (error) {
        if (ACCESS_ERROR_CODES.includes(error.code)) {
            return null;
        }
        throw error;
    }
}

/** Every way to reach a conversation's data. Each resolves to whether `caller` gets access. */
const ACCESS_CHECKS = {
    getConversation: ({client}, {conversation}) =>
        isAllowed(getDoc(doc(client, context.getPath('conversations', conversation.id)))),
    listMessages: ({client}, {conversation}) =>
        isAllowed(getDocs(collection(client, context.getPath('conversations', conversation.id, 'messages')))),
    listViewers: ({client}, {conversation}) =>
        isAllowed(getDocs(collection(client, context.getPath('conversations', conversation.id, 'viewers')))),
    writeViewer: ({id, client}, {conversation}) => {
        const {path, data} = CLIENT_DOCUMENT_BUILDERS.viewers(id, conversation.id);
        return isAllowed(setDoc(doc(client, context.getPath(path)), data));
    },
    getAttachment: ({client}, {attachment}) =>
        isAllowed(getDoc(doc(client, context.getPath('attachments', attachment.id)))),
    createDownloadUrl: async (caller, {attachment}) =>
        (await invokeUnlessDenied(caller, createDownloadUrl, {storage_key: attachment.storage_key})) !== null,
    markConversationRead: async (caller, {conversation}) =>
        (await invokeUnlessDenied(caller, markConversationRead, {conversation_id: conversation.id})) !== null,
    searchConversations: async (caller, {message}) =>
        (await invokeUnlessDenied(caller, searchConversations, {query: message.body, cursor: null}))?.items.length > 0,
};

async function createConversationInState({status, assigneeName, hasMentions}) {
    const conversation = await createConversation(context, {
        status,
        assignee_agent_id: assigneeName === 'nobody' ? null : context[assigneeName].id,
        mentioned_agent_ids: hasMentions ? MEMBER_NAMES.map((name) => context.callers[name].id) : [],
    });
    const attachment = await createDocument(context, 'attachments', {
        ...buildAttachment(),
        conversation_id: conversation.id,
        storage_key: randomUUID(),
        state: 'stored',
    });
    const message = buildMessage({conversation_id: conversation.id, body: `x${conversation.id.slice(0, 8)}`});
    const batch = context.firestore.batch();
    indexMessage(batch, context, message);
    await batch.commit();
    return {conversation, attachment, message};
}

async function getReadersByCheck(fixture) {
    const entries = Object.entries(ACCESS_CHECKS).map(async ([checkName, hasAccess]) => {
        const results = await Promise.all(MEMBER_NAMES.map((name) => hasAccess(context.callers[name], fixture)));
        return [checkName, MEMBER_NAMES.filter((name, index) => results[index])];
    });
    return Object.fromEntries(await Promise.all(entries));
}

it.each(STATES)(
    'rules and callables follow canReadConversation: $status, assigned to $assigneeName, mentions $hasMentions',
    async (state) => {
        const fixture = await createConversationInState(state);
        const expectedReaders = MEMBER_NAMES.filter((name) =>
            canReadConversation(context.callers[name], fixture.conversation),
        );

        const readersByCheck = await getReadersByCheck(fixture);

        expect(readersByCheck).toEqual(
            Object.fromEntries(Object.keys(ACCESS_CHECKS).map((checkName) => [checkName, expectedReaders])),
        );
    },
);
