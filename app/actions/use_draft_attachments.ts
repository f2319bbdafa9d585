import {useIsMutating, useMutation} from '@tanstack/react-query';

import type {AttachmentMetadata} from '@domain/attachment';
import {DomainError} from '@domain/errors';
import {MAX_ATTACHMENTS_PER_DRAFT} from '@domain/limits';
import type {MessageKind} from '@domain/message';
import {assertAttachmentFits, type Destination} from '@domain/message_limits';
import {getThreadKey, type ThreadReference} from '@outbox/outbox_message';
import {useDrafts} from '@outbox/use_drafts';
import type {LocalFile, PickSource} from '@services/media';
import {useSession} from '@session/session_context';

export type RefusedFile = {attachment: AttachmentMetadata; error: unknown};

type AttachRequest = {source: PickSource; mode: MessageKind; destination: Destination};

function getMutationKey(thread: ThreadReference) {
    return ['attachFiles', getThreadKey(thread)];
}

/** Returns a function that checks a file against the destination's limits and saves it for sending. */
export function useSaveAttachment(): (file: LocalFile, destination: Destination) => Promise<AttachmentMetadata> {
    const {accountId, services} = useSession();
    return async (file, destination) => {
        assertAttachmentFits(file, destination);
        await services.media.queuedFiles.saveFile(accountId, file);
        const {uri, ...attachment} = file;
        return attachment;
    };
}

/** Opens a picker and adds its files to the draft. One refused file does not keep the others out. */
export function useAttachFiles(thread: ThreadReference) {
    const {media} = useSession().services;
    const drafts = useDrafts();
    const saveAttachment = useSaveAttachment();

    async function attachFile(file: LocalFile, {mode, destination}: AttachRequest): Promise<void> {
        const getAttachments = () => drafts.getDraft(thread)[mode].attachments;
        if (getAttachments().length >= MAX_ATTACHMENTS_PER_DRAFT) {
            throw new DomainError('too_many_attachments', `draft holds ${MAX_ATTACHMENTS_PER_DRAFT} attachments`, {
                limit: MAX_ATTACHMENTS_PER_DRAFT,
            });
        }
        const attachment = await saveAttachment(file, destination);
        drafts.updateContent(thread, mode, {attachments: [...getAttachments(), attachment]});
    }

    return useMutation({
        mutationKey: getMutationKey(thread),
        async mutationFn(request: AttachRequest) {
            const result = await media.pickFiles(request.source);
            const refusedFiles: RefusedFile[] = [];
            for (const file of result.outcome === 'picked' ? result.files : []) {
                await attachFile(file, request).catch((error: unknown) => refusedFiles.push({attachment: file, error}));
            }
            return {isPermissionDenied: result.outcome === 'permission_denied', refusedFiles};
        },
    });
}

export function useIsAttachingFiles(thread: ThreadReference): boolean {
    return useIsMutating({mutationKey: getMutationKey(thread)}) > 0;
}

export function useRemoveAttachment(thread: ThreadReference, mode: MessageKind): (attachmentId: string) => void {
    const {accountId, services, reportError} = useSession();
    const drafts = useDrafts();
    return (attachmentId) => {
        const attachments = drafts.getDraft(thread)[mode].attachments.filter(({id}) => id !== attachmentId);
        drafts.updateContent(thread, mode, {attachments});
        services.media.queuedFiles.deleteFile(accountId, attachmentId).catch(reportError);
    };
}
