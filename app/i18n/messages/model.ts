import type {Availability, Language, Role} from '@domain/agent';
import type {ChannelType} from '@domain/channel';
import type {Priority, Status} from '@domain/conversation';
import type {MessagePreview} from '@domain/message';

import type {MessageEntry} from '../message_catalog';

export const status = {
    open: {en: 'Open', ar: 'مفتوحة'},
    pending: {en: 'Pending', ar: 'معلّقة'},
    snoozed: {en: 'Snoozed', ar: 'مؤجّلة'},
    resolved: {en: 'Resolved', ar: 'محلولة'},
} satisfies Record<Status, MessageEntry>;

export const priority = {
    urgent: {en: 'Urgent', ar: 'عاجلة'},
    high: {en: 'High', ar: 'عالية'},
    medium: {en: 'Medium', ar: 'متوسطة'},
    low: {en: 'Low', ar: 'منخفضة'},
    none: {en: 'None', ar: 'بلا أولوية'},
} satisfies Record<Priority, MessageEntry>;

export const channel = {
    whatsapp: {en: 'WhatsApp', ar: 'واتساب'},
    messenger: {en: 'Messenger', ar: 'ماسنجر'},
    instagram: {en: 'Instagram', ar: 'إنستغرام'},
    webchat: {en: 'Website', ar: 'الموقع'},
} satisfies Record<ChannelType, MessageEntry>;

// Arabic adjectives and job titles have a gender, and a person's is unknown, so these two catalogs use neither.
export const availability = {
    online: {en: 'Online', ar: 'على اتصال'},
    busy: {en: 'Busy', ar: 'في مهمة'},
    offline: {en: 'Offline', ar: 'دون اتصال'},
} satisfies Record<Availability, MessageEntry>;

export const role = {
    agent: {en: 'Agent', ar: 'خدمة العملاء'},
    supervisor: {en: 'Supervisor', ar: 'الإشراف'},
    restricted: {en: 'Staff', ar: 'فريق العمل'},
} satisfies Record<Role, MessageEntry>;

/** Each language is named in itself. */
export const language = {
    en: {en: 'English', ar: 'English'},
    ar: {en: 'العربية', ar: 'العربية'},
} satisfies Record<Language, MessageEntry>;

export const contentType = {
    image: {en: 'Photo', ar: 'صورة'},
    video: {en: 'Video', ar: 'فيديو'},
    audio: {en: 'Voice note', ar: 'رسالة صوتية'},
    file: {en: 'File', ar: 'ملف'},
    location: {en: 'Location', ar: 'موقع جغرافي'},
    contact_card: {en: 'Contact card', ar: 'جهة اتصال'},
    sticker: {en: 'Sticker', ar: 'ملصق'},
    template: {en: 'Template', ar: 'قالب'},
    unsupported: {en: 'Unsupported message', ar: 'رسالة غير مدعومة'},
} satisfies Record<NonNullable<MessagePreview['content_type']>, MessageEntry>;
