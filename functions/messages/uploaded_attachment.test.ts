import {BYTES_PER_MEGABYTE} from '@domain/limits';
import {buildAttachment} from '@test/factories/documents';
import {sendAgentMessage, uploadAttachment} from '@test/factories/messaging';
import {createConversationFixture} from '@test/factories/server_context';
import {getDocuments} from '@test/factories/workspace';

let context;
let conversation;

beforeEach(async () => {
    ({context, conversation} = await createConversationFixture());
});

it('attaches an upload and records which conversation governs it', async () => {
    const attachment = await uploadAttachment(context, context.agent, {file_name: 'مصباح.jpg'});

    const reply = await sendAgentMessage(context, conversation, {attachment});

    expect(reply).toMatchObject({attachment_ids: [attachment.id], attachments: [{...attachment, state: 'stored'}]});
    expect(await getDocuments(context, 'attachments')).toEqual([
        {...reply.attachments[0], conversation_id: conversation.id, message_id: reply.id, source: null},
    ]);
});

it("refuses another agent's upload, even when the request names its storage_key", async () => {
    const upload = await uploadAttachment(context, context.colleague);
    const [storageKey] = context.objectStore.objects.keys();

    const call = sendAgentMessage(context, conversation, {attachment: {...upload, storage_key: storageKey}});

    await expect(call).rejects.toMatchObject({code: 'attachment_missing'});
});

it('refuses an upload that already belongs to a message', async () => {
    const attachment = await uploadAttachment(context, context.agent);
    await sendAgentMessage(context, conversation, {attachment});

    await expect(sendAgentMessage(context, conversation, {attachment})).rejects.toMatchObject({
        code: 'invalid_request',
    });
});

it.each([
    ['attachment_too_large', {size_bytes: 6 * BYTES_PER_MEGABYTE}],
    ['attachment_type_refused', {mime: 'image/heic'}],
    ['attachment_empty', {size_bytes: 0}],
])('judges the stored object and not the declared one: %s', async (code, storedFields) => {
    const {id} = await uploadAttachment(context, context.agent, storedFields);

    const call = sendAgentMessage(context, conversation, {attachment: buildAttachment({id})});

    await expect(call).rejects.toMatchObject({code});
});

it("accepts in a note a file that the channel's limits exclude", async () => {
    const attachment = await uploadAttachment(context, context.agent, {mime: 'image/heic'});

    const note = await sendAgentMessage(context, conversation, {kind: 'note', attachment});

    expect(note.attachment_ids).toEqual([attachment.id]);
});

it('refuses text that the channel cannot send as a caption', async () => {
    const attachment = await uploadAttachment(context, context.agent);

    const call = sendAgentMessage(context, conversation, {attachment, body: 'a'.repeat(1025)});

    await expect(call).rejects.toMatchObject({code: 'message_too_long', params: {limit: 1024}});
});
