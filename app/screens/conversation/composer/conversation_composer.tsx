import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';

import {useIsAttachingFiles} from '@actions/use_draft_attachments';
import {Composer} from '@components/composer/composer';
import {InputRow} from '@components/composer/input_row';
import {ModeRow} from '@components/composer/mode_row';
import {TextStatus} from '@components/composer/text_status';
import {TriggerKey} from '@components/composer/trigger_key';
import type {Conversation} from '@domain/conversation';
import {getReplyWindowRemainingMs} from '@domain/reply_window';
import {useLocale} from '@i18n/locale_context';
import {hasContent} from '@outbox/drafts';
import type {ThreadReference} from '@outbox/outbox_message';
import {useDraft, useDrafts} from '@outbox/use_drafts';
import {useWorkspaceList, useWorkspaceListState} from '@queries/workspace_lists';
import {validateText} from '@screens/shared/composer/draft_messages';
import {getMentionableAgents} from '@screens/shared/composer/mentions';
import {useSendDraft} from '@screens/shared/composer/use_send_draft';
import {AttachButton} from '@screens/shared/media/attach_button';
import {DraftAttachments} from '@screens/shared/media/draft_attachments';
import {VoiceRecordButton} from '@screens/shared/media/voice_record_button';
import {useSession} from '@session/session_context';
import {useCurrentTime} from '@utils/use_current_time';

import {ClosedReplyWindow} from './closed_reply_window';
import {getModeHint, getPlaceholder} from './composer_wording';
import {DraftQuote} from './draft_quote';
import {MentionSuggestions} from './mention_suggestions';
import {SavedReplySuggestions} from './saved_reply_suggestions';
import {useComposerInput} from './use_composer_input';

type Props = {conversation: Conversation; onTyping: () => void};

/** Must be the last child of the view that holds the thread; see `Composer`. */
export function ConversationComposer({conversation, onTyping}: Props) {
    const locale = useLocale();
    const isScreenFocused = useIsFocused();
    const {agentId} = useSession();
    const {id, channel, contact_name: contactName} = conversation;
    const remainingMs = getReplyWindowRemainingMs(conversation, useCurrentTime());

    const thread = useMemo<ThreadReference>(() => ({type: 'conversation', id}), [id]);
    const drafts = useDrafts();
    const draft = useDraft(thread);
    const {mode} = draft;
    const content = draft[mode];
    const isNote = mode === 'note';
    const destination = isNote ? 'internal' : channel;
    const {isValid, ...textStatus} = validateText(content.text, destination);
    const isAttachingFiles = useIsAttachingFiles(thread);

    // Read here and not in the suggestion lists, so that both are loaded before they are first opened.
    const savedReplies = useWorkspaceListState('savedReplies').data;
    const agents = useWorkspaceList('agents');
    const mentionableAgents = useMemo(() => getMentionableAgents(agents, agentId), [agents, agentId]);

    const {sendDraft, sendVoiceNote} = useSendDraft({thread, mode, destination, mentionableAgents});
    const {inputProps, token, toggleTrigger, insertSuggestion} = useComposerInput({
        text: content.text,
        mode,
        quotedMessageId: content.quote?.message_id,
        onChangeText: (text) => {
            drafts.updateContent(thread, mode, {text});
            onTyping();
        },
    });

    const modeRow = (
        <ModeRow
            mode={mode}
            hint={getModeHint(mode, remainingMs, locale)}
            onChangeMode={(newMode) => drafts.setMode(thread, newMode)}
        />
    );
    if (!isNote && remainingMs === 0) {
        return (
            <Composer isScreenFocused={isScreenFocused} modeRow={modeRow}>
                <ClosedReplyWindow
                    conversation={conversation}
                    draftText={content.text}
                    onWriteNote={() => drafts.setMode(thread, 'note')}
                />
            </Composer>
        );
    }

    const previews = (
        <>
            {content.quote ? (
                <DraftQuote
                    quote={content.quote}
                    contactName={contactName}
                    onRemove={() => drafts.updateContent(thread, mode, {quote: null})}
                />
            ) : null}
            <DraftAttachments thread={thread} mode={mode} />
        </>
    );
    const suggestions =
        token?.trigger === '/' ? (
            <SavedReplySuggestions
                savedReplies={savedReplies}
                query={token.query}
                contactName={contactName}
                onSelect={insertSuggestion}
            />
        ) : (
            token && <MentionSuggestions agents={mentionableAgents} query={token.query} onSelect={insertSuggestion} />
        );
    // Once there is text, a second key would leave it too little width; typing @ still works.
    const isMentioning = token?.trigger === '@';
    const hasMentionKey = isNote && (content.text === '' || isMentioning);
    const triggerKeys = (
        <>
            {hasMentionKey ? <TriggerKey trigger='@' isActive={isMentioning} onPress={toggleTrigger} /> : null}
            <TriggerKey trigger='/' isActive={token?.trigger === '/'} onPress={toggleTrigger} />
        </>
    );
    return (
        <Composer
            isNote={isNote}
            isScreenFocused={isScreenFocused}
            modeRow={modeRow}
            previews={previews}
            suggestions={suggestions}
        >
            <TextStatus {...textStatus} />
            <InputRow
                inputProps={{...inputProps, placeholder: getPlaceholder(mode, channel, locale)}}
                hasAttachments={content.attachments.length > 0}
                leadingButton={<AttachButton thread={thread} mode={mode} destination={destination} />}
                triggerKeys={triggerKeys}
                recordButton={
                    hasContent(content) ? null : (
                        // The key ends a recording when the mode changes, so that a note never becomes a reply.
                        <VoiceRecordButton key={mode} destination={destination} onRecorded={sendVoiceNote} />
                    )
                }
                canSend={isValid && !isAttachingFiles}
                onSend={sendDraft}
            />
        </Composer>
    );
}
