import {readFileSync} from 'node:fs';

import {DomainError} from '@domain/errors';
import {buildInboundMessage} from '@test/factories/documents';
import {createServerContext} from '@test/factories/server_context';
import {getDocument, getMessages} from '@test/factories/workspace';

import {buildInboundAttachment} from '../channels/event_fields';
import {receiveMessage} from '../messages/receive_message';
import {copyInboundMedia} from './copy_inbound_media';

/** Stereo Opus: one second of silence, then one second of a 440 Hz tone. */
const VOICE_NOTE = readFileSync(require.resolve('@test/server/silence_then_tone.ogg'));
const GIF_3_BY_2 = Buffer.from('GIF89a\x03\x00\x02\x00\x00\x00\x00;', 'latin1');
const TRANSIENT_ERROR = new Error('status (503)');

async function receiveAttachments({type = 'image', bytes = GIF_3_BY_2, mime = 'image/gif', sources = ['4471']} = {}) {
    const context = await createServerContext();
    context.connector.downloadMedia.mockResolvedValue({bytes, mime});
    const attachments = sources.map((source) => buildInboundAttachment({type, source, mime: 'image/png'}));
    const channel = await getDocument(context, 'channels', 'whatsapp');
    const conversationId = await receiveMessage(context, channel, buildInboundMessage({attachments}));
    const readMessage = async () => (await getMessages(context, conversationId))[0];
    const message = await readMessage();
    return {context, message, attachmentId: message.attachment_ids[0], readMessage};
}

it('stores the file and describes it in the message and in the record', async () => {
    const {context, message, attachmentId, readMessage} = await receiveAttachments();
    const [{storage_key: storageKey}] = message.attachments;

    await copyInboundMedia(context, attachmentId);

    const expected = {state: 'stored', mime: 'image/gif', size_bytes: GIF_3_BY_2.length, width: 3, height: 2};
    expect(context.objectStore.objects.get(storageKey)).toEqual({bytes: GIF_3_BY_2, mime: 'image/gif'});
    expect((await readMessage()).attachments).toMatchObject([expected]);
    expect(await getDocument(context, 'attachments', attachmentId)).toMatchObject(expected);
});

it('keeps the announced type when the download names none', async () => {
    const {context, attachmentId, readMessage} = await receiveAttachments({mime: 'application/octet-stream'});

    await copyInboundMedia(context, attachmentId);

    expect((await readMessage()).attachments).toMatchObject([{mime: 'image/png'}]);
});

it('downloads nothing when the trigger is repeated', async () => {
    const {context, attachmentId} = await receiveAttachments();

    await copyInboundMedia(context, attachmentId);
    await copyInboundMedia(context, attachmentId);

    expect(context.connector.downloadMedia).toHaveBeenCalledTimes(1);
});

it('downloads again at once after a transient error', async () => {
    const {context, attachmentId, readMessage} = await receiveAttachments();
    context.connector.downloadMedia.mockRejectedValueOnce(TRANSIENT_ERROR);

    await copyInboundMedia(context, attachmentId);

    expect((await readMessage()).attachments).toMatchObject([{state: 'stored'}]);
});

describe('after three transient errors', () => {
    async function receiveDuringOutage() {
        const received = await receiveAttachments();
        for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
            received.context.connector.downloadMedia.mockRejectedValueOnce(TRANSIENT_ERROR);
        }
        return received;
    }

    it('marks the attachment failed and rejects, so that the trigger is retried', async () => {
        const {context, attachmentId, readMessage} = await receiveDuringOutage();

        await expect(copyInboundMedia(context, attachmentId)).rejects.toBe(TRANSIENT_ERROR);

        expect((await readMessage()).attachments).toMatchObject([{state: 'failed'}]);
    });

    it('stores the file when the trigger is retried', async () => {
        const {context, attachmentId, readMessage} = await receiveDuringOutage();
        await Promise.allSettled([copyInboundMedia(context, attachmentId)]);

        await copyInboundMedia(context, attachmentId);

        expect((await readMessage()).attachments).toMatchObject([{state: 'stored'}]);
        expect(await getDocument(context, 'attachments', attachmentId)).toMatchObject({state: 'stored'});
    });
});

it('marks a refused file failed and requests no retry', async () => {
    const {context, attachmentId, readMessage} = await receiveAttachments();
    context.connector.downloadMedia.mockRejectedValueOnce(new DomainError('attachment_too_large', 'too large'));

    await copyInboundMedia(context, attachmentId);

    expect((await readMessage()).attachments).toMatchObject([{state: 'failed'}]);
});

it('stores every file of one message when their triggers run simultaneously', async () => {
    const {context, message, readMessage} = await receiveAttachments({sources: ['1', '2', '3']});

    await Promise.all(message.attachment_ids.map((id) => copyInboundMedia(context, id)));

    expect((await readMessage()).attachments.map(({state}) => state)).toEqual(['stored', 'stored', 'stored']);
});

it.each([
    ['image', 'image/jpeg'],
    ['audio', 'audio/ogg'],
])('stores an undecodable %s unchanged', async (type, mime) => {
    const {context, attachmentId, readMessage} = await receiveAttachments({
        type,
        mime,
        bytes: Buffer.from('OggS damaged'),
    });

    await copyInboundMedia(context, attachmentId);

    expect((await readMessage()).attachments).toMatchObject([{state: 'stored', mime, size_bytes: 12}]);
});

describe('an Ogg/Opus voice note', () => {
    async function copyVoiceNote() {
        const {context, message, attachmentId, readMessage} = await receiveAttachments({
            type: 'audio',
            bytes: VOICE_NOTE,
        });
        await copyInboundMedia(context, attachmentId);
        return {context, message, attachment: (await readMessage()).attachments[0]};
    }

    it('is stored as WAV at its original pitch', async () => {
        const {context, attachment} = await copyVoiceNote();

        const {bytes, mime} = context.objectStore.objects.get(attachment.storage_key);
        const sampleRate = bytes.readUInt32LE(24);
        const readSample = (index) => bytes.readInt16LE(44 + 2 * index);
        const halfSecondOfTone = Array.from({length: sampleRate / 2}, (_, index) => 1.25 * sampleRate + index);
        const cycleCount = halfSecondOfTone.filter(
            (index) => readSample(index) < 0 && readSample(index + 1) >= 0,
        ).length;
        expect([mime, bytes.toString('latin1', 8, 12), cycleCount]).toEqual(['audio/wav', 'WAVE', 220]);
    });

    it('gets a waveform that follows its loudness', async () => {
        const {waveform} = (await copyVoiceNote()).attachment;

        expect([waveform[5], waveform[30]]).toEqual([0, expect.closeTo(1, 0)]);
    });

    it('shows its duration in the thread and in the Inbox', async () => {
        const {context, message, attachment} = await copyVoiceNote();

        const conversation = await getDocument(context, 'conversations', message.conversation_id);
        expect([attachment.duration_s, conversation.last_message.duration_s]).toEqual([2, 2]);
    });
});
