import type {ReactNode} from 'react';

import {createRequiredContext} from '@utils/required_context';

import type {TextLink} from './text_segments';
import type {ThreadDirectory} from './thread_directory';
import type {MessageAction, ThreadCapabilities, ThreadMessage} from './thread_message';

/** What every row needs. A new value re-renders all of them, so it must be memoized. */
export type MessageContextValue = {
    directory: ThreadDirectory;
    capabilities: ThreadCapabilities;
    renderAttachment: (message: ThreadMessage, attachment: ThreadMessage['attachments'][number]) => ReactNode;
    onLongPress: (message: ThreadMessage) => void;
    onAction: (action: MessageAction, message: ThreadMessage) => void;
    onPressLink: (link: TextLink) => void;
    onPressQuote: (sequence: number) => void;
};

export const [MessageContext, useMessageContext] = createRequiredContext<MessageContextValue>('MessageContext');
