import {useMemo, useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';

import {EmptyState, OfflineState} from '@components/empty_state';
import type {MessageContextValue} from '@components/message_list/message_context';
import {MessageList} from '@components/message_list/message_list';
import type {Participant} from '@components/message_list/thread_directory';
import type {ThreadMessage} from '@components/message_list/thread_message';
import {buildThreadRows, type ThreadRow, type UnreadRow} from '@components/message_list/thread_rows';
import {ThreadSkeleton} from '@components/message_list/thread_skeleton';
import {useShowToast} from '@components/toast/toast_store';
import {useLocale} from '@i18n/locale_context';
import type {ThreadReference} from '@outbox/outbox_message';
import {useOutboxMessages} from '@outbox/use_outbox';
import type {ThreadMessages} from '@queries/thread/use_thread_messages';
import {AttachmentView} from '@screens/shared/media/attachment_view';
import {useSession} from '@session/session_context';

import {MessageSheet} from './message_sheet';
import {PhoneNumberSheet} from './phone_number_sheet';
import {createOutboxMessageConverter} from './thread_messages';
import {useMessageAction} from './use_message_action';
import {useThreadDirectory} from './use_thread_directory';
import {useThreadPosition} from './use_thread_position';
import {useUnreadPages} from './use_unread_pages';

type Props = {
    thread: ThreadReference;
    contact: Participant;
    pages: ThreadMessages<ThreadMessage>;
    unreadRow: UnreadRow | null;
    canReply: boolean;
    focusedSequence?: number;
    emptyBody: string | undefined;
};

/** A closed sheet keeps its subject, which it still shows while it slides away. */
type SheetState = {isOpen: boolean} & ({message: ThreadMessage} | {phoneNumber: string});

const styles = StyleSheet.create({fill: {flex: 1}});

/** A message can be sent or fail while its sheet is open, which changes what the sheet offers. */
function getCurrentMessage(rows: ThreadRow[], message: ThreadMessage): ThreadMessage {
    const row = rows.find(({key}) => key === message.id);
    return row?.type === 'message' ? row.message : message;
}

function useThreadRows({thread, pages: {messages, hasNewer}, unreadRow}: Props) {
    const {agentId} = useSession();
    const convertMessage = useMemo(() => createOutboxMessageConverter(agentId), [agentId]);
    const outboxMessages = useOutboxMessages(thread);
    return useMemo(
        () =>
            buildThreadRows({
                serverMessages: messages ?? [],
                outboxMessages: hasNewer ? [] : outboxMessages.map(convertMessage),
                unreadRow,
            }),
        [messages, hasNewer, outboxMessages, convertMessage, unreadRow],
    );
}

/** The messages of a customer conversation or a member chat, with the outbox's, and all that can be done with them. */
export function Thread(props: Props) {
    const {thread, contact, pages, unreadRow, canReply, focusedSequence, emptyBody} = props;
    const {translate} = useLocale();
    const showToast = useShowToast();
    const rows = useThreadRows(props);
    const directory = useThreadDirectory(contact);
    const runAction = useMessageAction(thread, canReply);
    const {scrollTarget, listKey, jumpTo} = useThreadPosition(thread, pages, focusedSequence);
    const [sheet, setSheet] = useState<SheetState | null>(null);
    const capabilities = useMemo(() => ({canQuote: thread.type === 'conversation', canReply}), [thread.type, canReply]);
    const unreadPages = useUnreadPages(pages, scrollTarget.type === 'unread' ? unreadRow : null);

    const context = useMemo((): MessageContextValue => {
        const showOptions = (message: ThreadMessage) => setSheet({isOpen: true, message});
        return {
            directory,
            capabilities,
            onAction: runAction,
            onLongPress: showOptions,
            onPressQuote: jumpTo,
            onPressLink: ({type, target}) => {
                if (type === 'phone') {
                    setSheet({isOpen: true, phoneNumber: target});
                } else {
                    Linking.openURL(target).catch(() =>
                        showToast({icon: 'alert-circle-outline', message: translate('thread.linkFailed')}),
                    );
                }
            },
            renderAttachment: (message, attachment) => (
                <AttachmentView
                    attachment={attachment}
                    clientId={message.id}
                    isOutgoing={message.sender_type === 'agent'}
                    isSticker={message.content?.type === 'sticker'}
                    onLongPress={() => showOptions(message)}
                />
            ),
        };
    }, [capabilities, directory, jumpTo, runAction, showToast, translate]);

    if ((!pages.messages && !pages.isOffline) || unreadPages.isLoading) {
        return <ThreadSkeleton />;
    }
    if (rows.length === 0) {
        // Without the wrapper, the state's own height would squeeze the composer while the keyboard is open.
        return (
            <View style={styles.fill}>
                {pages.messages ? (
                    <EmptyState icon='message-text-outline' title={translate('thread.emptyTitle')} body={emptyBody} />
                ) : (
                    <OfflineState />
                )}
            </View>
        );
    }

    const closeSheet = () => setSheet((current) => current && {...current, isOpen: false});
    return (
        <>
            <MessageList
                key={listKey}
                rows={rows}
                context={context}
                scrollTarget={scrollTarget}
                lastSequence={pages.lastSequence}
                hasOlder={pages.hasOlder || !pages.messages}
                hasNewer={pages.hasNewer}
                isOffline={pages.isOffline}
                onLoadOlder={pages.loadOlder}
                onLoadNewer={pages.loadNewer}
                onJumpToLatest={() => jumpTo(null)}
            />
            {sheet && 'message' in sheet ? (
                <MessageSheet
                    isOpen={sheet.isOpen}
                    message={getCurrentMessage(rows, sheet.message)}
                    capabilities={capabilities}
                    onAction={runAction}
                    onClose={closeSheet}
                />
            ) : null}
            {sheet && 'phoneNumber' in sheet ? <PhoneNumberSheet {...sheet} onClose={closeSheet} /> : null}
        </>
    );
}
