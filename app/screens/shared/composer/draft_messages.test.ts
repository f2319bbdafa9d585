import {EMPTY_CONTENT} from '@outbox/drafts';
import {buildAttachment} from '@test/factories/documents';

import {buildOutgoingContents, removeSentContent, validateText} from './draft_messages';

const PHOTO = buildAttachment({id: 'photo'});
const SECOND_PHOTO = buildAttachment({id: 'second_photo'});
const AUDIO = buildAttachment({id: 'audio', type: 'audio'});
const QUOTE = {message_id: 'quoted'};
const LONG_TEXT = 'a'.repeat(1025);

function buildContents(content, options = {}) {
    const defaultOptions = {kind: 'reply', destination: 'whatsapp', mentionedAgentIds: []};
    return buildOutgoingContents({...EMPTY_CONTENT, ...content}, {...defaultOptions, ...options});
}

describe('buildOutgoingContents', () => {
    it.each([
        ['text alone, trimmed', 'whatsapp', ' Hi\n', [], ['Hi']],
        ['a caption on the last photo', 'whatsapp', 'Hi', [PHOTO, SECOND_PHOTO], ['photo', 'second_photo+Hi']],
        ['text after a photo where there are no captions', 'messenger', 'Hi', [PHOTO], ['photo', 'Hi']],
        ['text after audio', 'whatsapp', 'Hi', [AUDIO], ['audio', 'Hi']],
        ['text that is too long for a caption after it', 'whatsapp', LONG_TEXT, [PHOTO], ['photo', LONG_TEXT]],
        ['no message for blank text', 'messenger', ' ', [PHOTO], ['photo']],
    ])('sends %s', (_description, destination, text, attachments, expectedMessages) => {
        const contents = buildContents({text, attachments}, {destination});

        const messages = contents.map(({attachment, body}) => [attachment?.id, body].filter(Boolean).join('+'));
        expect(messages).toEqual(expectedMessages);
    });

    it('quotes in the first message only', () => {
        const contents = buildContents({attachments: [PHOTO, SECOND_PHOTO], quote: QUOTE});

        expect(contents.map(({quote}) => quote)).toEqual([QUOTE, null]);
    });

    it('mentions only in the message that has the text', () => {
        const contents = buildContents(
            {text: '@Omar Farouk', attachments: [PHOTO, SECOND_PHOTO]},
            {kind: 'note', destination: 'internal', mentionedAgentIds: ['omar']},
        );

        expect(contents.map((content) => content.mentioned_agent_ids)).toEqual([[], ['omar']]);
    });

    it('keeps every attachment of a note a note', () => {
        const contents = buildContents({attachments: [PHOTO, SECOND_PHOTO]}, {kind: 'note', destination: 'internal'});

        expect(contents.map(({kind}) => kind)).toEqual(['note', 'note']);
    });
});

describe('validateText', () => {
    it.each([
        ['text at the limit', 'a'.repeat(2000), 'messenger', true],
        ['text over the limit', 'a'.repeat(2001), 'messenger', false],
        ['Arabic text over a limit in bytes', 'ب'.repeat(501), 'instagram', false],
        ['an unfilled variable in a reply', 'Hi {{contact.name}}', 'webchat', false],
        ['a variable in a note', 'Use {{contact.name}}', 'internal', true],
    ])('validates %s', (_description, text, destination, expectedIsValid) => {
        expect(validateText(text, destination).isValid).toBe(expectedIsValid);
    });
});

describe('removeSentContent', () => {
    const sent = {text: 'Hello', attachments: [PHOTO], quote: QUOTE};

    it.each([
        [{}, {}],
        [{text: 'Hello again'}, {text: 'again'}],
        [{text: 'Help'}, {text: 'Help'}],
        [{attachments: [PHOTO, AUDIO]}, {attachments: [AUDIO]}],
        [{quote: {message_id: 'other'}}, {quote: {message_id: 'other'}}],
    ])('keeps only what changed during the send (%#)', (changes, expectedContent) => {
        expect(removeSentContent({...sent, ...changes}, sent)).toEqual({...EMPTY_CONTENT, ...expectedContent});
    });
});
