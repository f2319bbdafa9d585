import type {MessageKind} from '@domain/message';
import {canSendAsCaption, measureText, type Destination} from '@domain/message_limits';
import {findVariables} from '@domain/saved_reply_variables';
import type {DraftContent} from '@outbox/drafts';
import type {OutgoingContent} from '@outbox/outbox_message';

type SendOptions = {kind: MessageKind; destination: Destination; mentionedAgentIds: string[]};

export const EMPTY_REPLY: OutgoingContent = {
    kind: 'reply',
    body: '',
    attachment: null,
    quote: null,
    mentioned_agent_ids: [],
    template: null,
};

/** Applies the checks that the server applies to the text. */
export function validateText(text: string, destination: Destination) {
    const {length, limit} = measureText(text.trim(), destination);
    const unfilledVariable = destination === 'internal' ? undefined : findVariables(text)[0];
    return {length, limit, unfilledVariable, isValid: length <= limit && unfilledVariable === undefined};
}

/** One message for each attachment. The text comes last, as a caption where it can; the first message has the quote. */
export function buildOutgoingContents(content: DraftContent, options: SendOptions): OutgoingContent[] {
    const {kind, destination, mentionedAgentIds} = options;
    const body = content.text.trim();
    const lastAttachment = content.attachments.at(-1);
    const isCaption = lastAttachment !== undefined && canSendAsCaption(body, lastAttachment.type, destination);
    const attachments = isCaption || body === '' ? content.attachments : [...content.attachments, null];
    return attachments.map((attachment, index) => ({
        ...EMPTY_REPLY,
        kind,
        attachment,
        ...(index === 0 && {quote: content.quote}),
        ...(index === attachments.length - 1 && {body, mentioned_agent_ids: mentionedAgentIds}),
    }));
}

/** What the user has added to the draft since `sent` was taken from it. Text that was edited meanwhile stays whole. */
export function removeSentContent(current: DraftContent, sent: DraftContent): DraftContent {
    return {
        text: current.text.startsWith(sent.text) ? current.text.slice(sent.text.length).trimStart() : current.text,
        attachments: current.attachments.filter(({id}) => !sent.attachments.some((attachment) => attachment.id === id)),
        quote: current.quote?.message_id === sent.quote?.message_id ? null : current.quote,
    };
}
