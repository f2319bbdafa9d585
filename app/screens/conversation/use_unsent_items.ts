import type {AttachmentMetadata} from '@domain/attachment';
import {MESSAGE_KINDS, type MessageKind} from '@domain/message';
import {EMPTY_CONTENT, hasContent} from '@outbox/drafts';
import {isUnsent, type ThreadReference} from '@outbox/outbox_message';
import {useDraft, useDrafts} from '@outbox/use_drafts';
import {useOutbox, useOutboxMessages} from '@outbox/use_outbox';
import {useSession} from '@session/session_context';

export type UnsentItem = {
    id: string;
    source: 'draft' | 'outbox';
    kind: MessageKind;
    text: string;
    attachments: AttachmentMetadata[];
    discardItem: () => void;
};

/** The conversation's queued and failed messages, then its drafts. */
export function useUnsentItems(conversationId: string): UnsentItem[] {
    const {accountId, services, reportError} = useSession();
    const thread: ThreadReference = {type: 'conversation', id: conversationId};
    const outbox = useOutbox();
    const drafts = useDrafts();
    const draft = useDraft(thread);

    function discardDraft(mode: MessageKind): void {
        drafts.updateContent(thread, mode, EMPTY_CONTENT);
        for (const {id} of draft[mode].attachments) {
            services.media.queuedFiles.deleteFile(accountId, id).catch(reportError);
        }
    }

    const messageItems = useOutboxMessages(thread)
        .filter(isUnsent)
        .map(({client_id: id, kind, body, attachment}): UnsentItem => ({
            id,
            source: 'outbox',
            kind,
            text: body,
            attachments: attachment ? [attachment] : [],
            discardItem: () => void outbox.deleteMessage(id),
        }));
    const draftItems = MESSAGE_KINDS.filter((mode) => hasContent(draft[mode])).map((mode): UnsentItem => ({
        id: mode,
        source: 'draft',
        kind: mode,
        text: draft[mode].text,
        attachments: draft[mode].attachments,
        discardItem: () => discardDraft(mode),
    }));
    return [...messageItems, ...draftItems];
}
