import type {AlertKind} from '@domain/notification';

import type {MessageCatalog, MessageEntry} from '../message_catalog';

export const notifications = {
    title: {en: 'Notifications', ar: 'الإشعارات'},
    channelName: {en: 'Conversations and team messages', ar: 'المحادثات ورسائل الفريق'},
    assigned: {en: 'Assigned to me', ar: 'المحادثات المسندة إليّ'},
    new_message: {en: 'New message in my conversations', ar: 'رسالة جديدة في محادثاتي'},
    unassigned: {en: 'New unassigned conversation', ar: 'محادثة جديدة غير مسندة'},
    mentions: {en: 'Mentions in notes', ar: 'الإشارات في الملاحظات'},
    teamMessages: {en: 'Team messages', ar: 'رسائل الفريق'},
    alwaysOn: {en: 'Always on', ar: 'مفعّلة دائمًا'},
    permissionDenied: {en: 'Notifications are off for Jawab', ar: 'إشعارات جواب متوقفة'},
    warningBody: {
        en: 'You get alerts only while the app is open.',
        ar: 'تصلك التنبيهات أثناء استخدام التطبيق فقط.',
    },
    registrationFailed: {en: "Couldn't set up notifications", ar: 'تعذّر إعداد الإشعارات'},
    openAlert: {en: 'Tap to open', ar: 'اضغط للفتح'},
    switchAndOpen: {en: 'Tap to switch account and open', ar: 'اضغط لتبديل الحساب والفتح'},
    dismiss: {en: 'Dismiss alert', ar: 'إغلاق التنبيه'},
    unknownAccount: {
        en: "That notification's account is no longer on this phone. Add it again in Settings.",
        ar: 'هذا الإشعار لحساب لم يعد موجودًا على هذا الهاتف. أضفه من الإعدادات.',
    },
} satisfies MessageCatalog;

export const alertKind = {
    assigned: {en: 'Assigned to you', ar: 'أُسندت إليك'},
    snooze_ended: {en: 'Snooze ended', ar: 'انتهى التأجيل'},
    new_message: {en: 'New message', ar: 'رسالة جديدة'},
    unassigned: notifications.unassigned,
    mention: {en: 'You were mentioned in a note', ar: 'أُشير إليك في ملاحظة'},
    member_message: {en: 'Team message', ar: 'رسالة من الفريق'},
} satisfies Record<AlertKind, MessageEntry>;
