import type {Language} from '@domain/agent';
import type {AlertKind} from '@domain/notification';

import type {PushNotification} from './push_relay';

export const PUSH_WORDING: Record<Language, Record<AlertKind, Pick<PushNotification, 'title' | 'message'>>> = {
    en: {
        assigned: {title: 'Assigned to you', message: 'A conversation was assigned to you.'},
        snooze_ended: {title: 'Snooze ended', message: 'One of your snoozed conversations is open again.'},
        new_message: {title: 'New message', message: 'A customer wrote in one of your conversations.'},
        unassigned: {title: 'Unassigned conversation', message: 'A customer is waiting for someone to reply.'},
        mention: {title: 'New mention', message: 'A colleague mentioned you in a private note.'},
        member_message: {title: 'Team message', message: 'A colleague sent you a message.'},
    },
    ar: {
        assigned: {title: 'محادثة جديدة لك', message: 'أُسندت إليك محادثة.'},
        snooze_ended: {title: 'انتهى التأجيل', message: 'أُعيد فتح إحدى محادثاتك المؤجّلة.'},
        new_message: {title: 'رسالة جديدة', message: 'وصلت رسالة من عميل في إحدى محادثاتك.'},
        unassigned: {title: 'محادثة غير مسندة', message: 'هناك عميل بانتظار الرد.'},
        mention: {title: 'إشارة جديدة', message: 'أشار إليك أحد زملائك في ملاحظة خاصة.'},
        member_message: {title: 'رسالة من الفريق', message: 'وصلتك رسالة من أحد زملائك.'},
    },
};
