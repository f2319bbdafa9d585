import type {ChannelType} from '@domain/channel';
import type {Priority, Status} from '@domain/conversation';
import type {MessagePreview} from '@domain/message';
import type {ColorName} from '@theme/themes';

import type {IconName} from './icon';

export const CHANNEL_ICONS: Record<ChannelType, IconName> = {
    whatsapp: 'whatsapp',
    messenger: 'facebook-messenger',
    instagram: 'instagram',
    webchat: 'web',
};

export const STATUS_ICONS: Record<Status, IconName> = {
    open: 'circle-outline',
    pending: 'progress-clock',
    snoozed: 'alarm-snooze',
    resolved: 'check-circle-outline',
};

export const STATUS_COLORS: Record<Status, ColorName> = {
    open: 'online',
    pending: 'warning',
    snoozed: 'link',
    resolved: 'secondaryText',
};

export const PRIORITY_COLORS: Record<Priority, ColorName> = {
    urgent: 'error',
    high: 'warning',
    medium: 'link',
    low: 'secondaryText',
    none: 'secondaryText',
};

export const CONTENT_TYPE_ICONS: Record<NonNullable<MessagePreview['content_type']>, IconName> = {
    image: 'image-outline',
    video: 'video-outline',
    audio: 'microphone',
    file: 'file-document-outline',
    location: 'map-marker-outline',
    contact_card: 'card-account-phone-outline',
    sticker: 'sticker-emoji',
    template: 'text-box-outline',
    unsupported: 'help-circle-outline',
};
