import type {Conversation} from '@domain/conversation';

export type ConversationSheetPage = 'menu' | 'assign' | 'priority' | 'labels' | 'snooze' | 'customSnooze' | 'macros';

export type PageProps = {conversation: Conversation; onClose: () => void};
