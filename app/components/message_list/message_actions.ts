import type {MessageKey} from '@i18n/catalogs';

import type {IconName} from '../icon';
import type {MessageAction} from './thread_message';

export const MESSAGE_ACTIONS: Record<MessageAction, {labelKey: MessageKey; icon: IconName}> = {
    retry: {labelKey: 'common.retry', icon: 'refresh'},
    quote: {labelKey: 'thread.quote', icon: 'reply-outline'},
    copy: {labelKey: 'common.copy', icon: 'content-copy'},
    delete: {labelKey: 'common.delete', icon: 'trash-can-outline'},
};
