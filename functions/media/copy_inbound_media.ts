import {backOff} from 'exponential-backoff';
import * as logger from 'firebase-functions/logger';

import type {Attachment, AttachmentRecord} from '@domain/attachment';
import {DomainError} from '@domain/errors';
import {buildMessagePreview} from '@domain/message';

import {UNKNOWN_MIME} from '../channels/event_fields';
import {getCollection, getMessagesCollection} from '../collections';
import {getConversationSnapshot} from '../conversations/conversation_lookup';
import {beginUpdate, saveConversation} from '../conversations/conversation_update';
import {runOptimisticTransaction, writeIfUnchanged} from '../optimistic_transaction';
import type {WorkspaceContext} from '../services';
import {prepareInboundFile} from './prepare_inbound_file';

/** A connector throws `DomainError` for a refusal that a retry cannot change, such as a file past the size limit. */
function isTransientError(error: unknown): boolean {
    return !(error instanceof DomainError);
}

const RETRY_OPTIONS = {numOfAttempts: 3, startingDelay: 250, retry: isTransientError};

async function copyFile(context: WorkspaceContext, record: AttachmentRecord): Promise<Partial<Attachment>> {
    const conversation = (await getConversationSnapshot(context, record.conversation_id)).data();
    const channel =
        conversation && (await getCollection(context, 'channels').doc(conversation.channel_id).get()).data();
    if (!channel || record.source === null) {
        throw new DomainError('not_found', `attachment (${record.id}) has no channel or no source`);
    }
    const download = await context.channelConnectors[channel.type].downloadMedia(channel, record.source);
    const mime = download.mime === UNKNOWN_MIME ? record.mime : download.mime;
    const {bytes, ...metadata} = await prepareInboundFile(record, {...download, mime});
    await context.objectStore.putObject(record.storage_key, bytes, metadata.mime);
    return {...metadata, size_bytes: bytes.length, state: 'stored'};
}

/** A repeated trigger can run at the same time, so a failure never replaces `stored`. */
function saveCopyResult(context: WorkspaceContext, record: AttachmentRecord, result: Partial<Attachment>) {
    return runOptimisticTransaction(context.firestore, async (batch) => {
        const conversationSnapshot = await getConversationSnapshot(context, record.conversation_id);
        const snapshot = await getMessagesCollection(context, record.conversation_id).doc(record.message_id).get();
        const previous = snapshot.data();
        if (!previous?.attachments.some(({id, state}) => id === record.id && state !== 'stored')) {
            return;
        }
        const attachments = previous.attachments.map((entry) =>
            entry.id === record.id ? {...entry, ...result} : entry,
        );
        const message = {...previous, attachments};
        writeIfUnchanged(batch, snapshot, message);
        batch.update(getCollection(context, 'attachments').doc(record.id), result);

        // The Inbox row shows a voice note's duration, which is known only now.
        const conversation = conversationSnapshot.data();
        if (result.duration_s && conversation?.last_message?.message_id === message.id) {
            const update = beginUpdate({...conversation, last_message: buildMessagePreview(message)});
            saveConversation(batch, context, conversationSnapshot, update);
        }
    });
}

/**
 * Copies a customer's file from the channel to the media store. Idempotent. After a transient error it marks the
 * attachment `failed` and rejects, so that Cloud Functions retries the trigger, which can still store the file.
 */
export async function copyInboundMedia(context: WorkspaceContext, attachmentId: string): Promise<void> {
    const record = (await getCollection(context, 'attachments').doc(attachmentId).get()).data();
    if (!record || record.state === 'stored') {
        return;
    }
    let result: Partial<Attachment>;
    try {
        result = await backOff(() => copyFile(context, record), RETRY_OPTIONS);
    } catch (error) {
        await saveCopyResult(context, record, {state: 'failed'});
        if (isTransientError(error)) {
            throw error;
        }
        logger.error(`attachment (${attachmentId}) was not copied: ${String(error)}`);
        return;
    }
    await saveCopyResult(context, record, result);
}
