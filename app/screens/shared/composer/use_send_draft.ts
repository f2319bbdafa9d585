import {useRef} from 'react';

import {useShowError} from '@components/toast/toast_store';
import type {Agent} from '@domain/agent';
import type {AttachmentMetadata} from '@domain/attachment';
import type {MessageKind} from '@domain/message';
import type {Destination} from '@domain/message_limits';
import {hasContent, type DraftContent} from '@outbox/drafts';
import type {ThreadReference} from '@outbox/outbox_message';
import {useDrafts} from '@outbox/use_drafts';
import {useOutbox} from '@outbox/use_outbox';

import {buildOutgoingContents, removeSentContent, validateText} from './draft_messages';
import {findMentionedAgentIds} from './mentions';

type Options = {thread: ThreadReference; mode: MessageKind; destination: Destination; mentionableAgents?: Agent[]};

/** Moves a draft into the outbox. The draft loses its content only once the outbox has stored it. */
export function useSendDraft({thread, mode, destination, mentionableAgents = []}: Options) {
    const drafts = useDrafts();
    const outbox = useOutbox();
    const showError = useShowError();
    const isSendingRef = useRef(false);
    const getContent = () => drafts.getDraft(thread)[mode];

    async function enqueueContent(content: DraftContent): Promise<void> {
        const mentionedAgentIds = mode === 'note' ? findMentionedAgentIds(content.text, mentionableAgents) : [];
        const contents = buildOutgoingContents(content, {kind: mode, destination, mentionedAgentIds});
        await outbox.enqueueMessages(thread, contents);
        drafts.updateContent(thread, mode, removeSentContent(getContent(), content));
    }

    function sendDraft(): void {
        const content = getContent();
        if (isSendingRef.current || !hasContent(content) || !validateText(content.text, destination).isValid) {
            return;
        }
        isSendingRef.current = true;
        void enqueueContent(content)
            .catch(showError)
            .finally(() => {
                isSendingRef.current = false;
            });
    }

    /** A recording that the outbox cannot store becomes an attachment of the draft. */
    async function sendVoiceNote(attachment: AttachmentMetadata): Promise<void> {
        try {
            await enqueueContent({text: '', attachments: [attachment], quote: getContent().quote});
        } catch (error) {
            drafts.updateContent(thread, mode, {attachments: [...getContent().attachments, attachment]});
            showError(error);
        }
    }

    return {sendDraft, sendVoiceNote};
}
