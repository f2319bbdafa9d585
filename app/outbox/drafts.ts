import {array, object, string} from 'yup';
import {createStore} from 'zustand/vanilla';

import type {AttachmentMetadata} from '@domain/attachment';
import {MESSAGE_KINDS, type MessageKind, type MessagePreview} from '@domain/message';
import {defineFormat, type DeviceStorage} from '@storage/device_storage';
import {createServerDataSchema} from '@storage/server_data_schema';

import {getThreadKey, threadReferenceSchema, type ThreadReference} from './outbox_message';

export type DraftContent = {
    text: string;
    /** Their files have already been saved in `queuedFiles`. */
    attachments: AttachmentMetadata[];
    quote: MessagePreview | null;
};

/** Each mode has content of its own, so a note can never become a reply. A member chat uses only `reply`. */
export type Draft = {mode: MessageKind} & Record<MessageKind, DraftContent>;

export const EMPTY_CONTENT: DraftContent = {text: '', attachments: [], quote: null};
export const EMPTY_DRAFT: Draft = {mode: 'reply', reply: EMPTY_CONTENT, note: EMPTY_CONTENT};

const STORAGE_PREFIX = 'drafts/';

const contentSchema = object({
    text: string().defined(),
    attachments: array(createServerDataSchema<AttachmentMetadata>().required()).required(),
    quote: createServerDataSchema<MessagePreview>().nullable().defined(),
}).required();

const FORMAT = defineFormat<Draft & {thread: ThreadReference}>(
    object({
        thread: threadReferenceSchema,
        mode: string().oneOf(MESSAGE_KINDS).required(),
        reply: contentSchema,
        note: contentSchema,
    }),
);

export function hasContent({text, attachments}: DraftContent): boolean {
    return text.trim() !== '' || attachments.length > 0;
}

function shouldStoreDraft(draft: Draft): boolean {
    return MESSAGE_KINDS.some((mode) => hasContent(draft[mode]) || draft[mode].quote !== null);
}

/** One account's drafts, by thread key. Each change writes that one draft to the device. */
export function createDrafts(storage: DeviceStorage, onError: (error: unknown) => void) {
    const store = createStore<Record<string, Draft>>(() => ({}));
    let hasReportedWriteFailure = false;

    async function restoreDrafts(): Promise<void> {
        const storedDrafts = await storage.readValues(STORAGE_PREFIX, FORMAT, onError);
        const entries = storedDrafts.map(({thread, ...draft}) => [getThreadKey(thread), draft] as const);
        store.setState((editedDrafts) => ({...Object.fromEntries(entries), ...editedDrafts}));
    }

    async function writeDraft(thread: ThreadReference, draft: Draft): Promise<void> {
        const name = STORAGE_PREFIX + getThreadKey(thread);
        try {
            await (shouldStoreDraft(draft)
                ? storage.writeValue(name, FORMAT, {...draft, thread})
                : storage.removeValues([name]));
            hasReportedWriteFailure = false;
        } catch (error) {
            // On a full disk every keystroke fails; one report is enough.
            if (!hasReportedWriteFailure) {
                onError(error);
            }
            hasReportedWriteFailure = true;
        }
    }

    function getDraft(thread: ThreadReference): Draft {
        return store.getState()[getThreadKey(thread)] ?? EMPTY_DRAFT;
    }

    function setDraft(thread: ThreadReference, draft: Draft): void {
        store.setState({[getThreadKey(thread)]: draft});
        void writeDraft(thread, draft);
    }

    restoreDrafts().catch(onError);

    return {
        store,
        getDraft,

        setMode(thread: ThreadReference, mode: MessageKind): void {
            setDraft(thread, {...getDraft(thread), mode});
        },

        updateContent(thread: ThreadReference, mode: MessageKind, changes: Partial<DraftContent>): void {
            const draft = getDraft(thread);
            setDraft(thread, {...draft, [mode]: {...draft[mode], ...changes}});
        },
    };
}
