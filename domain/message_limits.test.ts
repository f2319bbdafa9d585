import {buildAttachment} from '@test/factories/documents';

import {BYTES_PER_MEGABYTE} from './limits';
import {assertAttachmentFits, assertTextFits, canSendAsCaption} from './message_limits';

const VOICE_NOTE = {type: 'audio', mime: 'audio/mp4', waveform: [0.5]};

describe.each([
    ['whatsapp', '😀', 4096, 4096],
    ['messenger', 'a', 2000, 2000],
    ['instagram', 'ب', 500, 1000],
    ['internal', 'a', 10_000, 10_000],
])('text on %s', (destination, character, maxCount, limit) => {
    it(`accepts ${maxCount} × ${character}`, () => {
        expect(() => assertTextFits(character.repeat(maxCount), destination)).not.toThrow();
    });

    it('refuses one more and names the limit', () => {
        expect(() => assertTextFits(character.repeat(maxCount + 1), destination)).toThrow(
            expect.objectContaining({code: 'message_too_long', params: {limit}}),
        );
    });
});

it.each([
    ['whatsapp', 'image', 1024, true],
    ['whatsapp', 'image', 1025, false],
    ['whatsapp', 'audio', 1, false],
    ['whatsapp', 'audio', 0, true],
    ['messenger', 'image', 1, false],
    ['internal', 'audio', 2000, true],
])('on %s, whether %s takes a caption of %i characters is %s', (destination, type, length, expected) => {
    expect(canSendAsCaption('a'.repeat(length), type, destination)).toBe(expected);
});

it.each([
    ['whatsapp', {size_bytes: 5 * BYTES_PER_MEGABYTE}],
    ['internal', {type: 'file', mime: 'application/zip', size_bytes: 25 * BYTES_PER_MEGABYTE}],
    ['whatsapp', {...VOICE_NOTE, duration_s: 300}],
    ['whatsapp', {...VOICE_NOTE, waveform: null, duration_s: 600}],
])('%s accepts the attachment %j', (destination, fields) => {
    expect(() => assertAttachmentFits(buildAttachment(fields), destination)).not.toThrow();
});

it.each([
    ['whatsapp', {size_bytes: 5 * BYTES_PER_MEGABYTE + 1}, {code: 'attachment_too_large', params: {limit: 5}}],
    ['internal', {size_bytes: 25 * BYTES_PER_MEGABYTE + 1}, {code: 'attachment_too_large', params: {limit: 25}}],
    ['webchat', {size_bytes: 0}, {code: 'attachment_empty'}],
    ['instagram', {type: 'file', mime: 'text/plain'}, {code: 'attachment_type_refused'}],
    ['internal', {...VOICE_NOTE, duration_s: 301}, {code: 'voice_note_too_long'}],
])('%s refuses the attachment %j with %j', (destination, fields, expectedError) => {
    expect(() => assertAttachmentFits(buildAttachment(fields), destination)).toThrow(
        expect.objectContaining(expectedError),
    );
});
