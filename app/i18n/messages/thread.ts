import type {MessageCatalog} from '../message_catalog';

// The Arabic system lines use verbal nouns, because a conjugated verb would need the actor's gender.
export const thread = {
    private: {en: 'Private', ar: 'خاص'},
    formerColleague: {en: 'Former colleague', ar: 'حساب سابق'},
    template: {en: 'Template · %{name}', ar: 'قالب · %{name}'},
    unsupported: {
        en: "This kind of message can't be shown here. Ask the customer to send it another way.",
        ar: 'لا يمكن عرض هذا النوع من الرسائل هنا. اطلب من العميل إرساله بطريقة أخرى.',
    },
    openInMaps: {en: 'Open in Maps', ar: 'فتح في الخرائط'},
    reaction: {en: 'Reacted with %{emoji}', ar: 'تفاعل: %{emoji}'},
    goToQuoted: {en: 'Go to the quoted message: %{text}', ar: 'الانتقال إلى الرسالة المقتبسة: %{text}'},
    jumpToLatest: {en: 'Jump to latest', ar: 'الانتقال إلى الأحدث'},
    newMessages: {
        en: {one: '1 new message', other: '%{count} new messages'},
        ar: {
            zero: 'لا رسائل جديدة',
            one: 'رسالة جديدة',
            two: 'رسالتان جديدتان',
            few: '%{count} رسائل جديدة',
            many: '%{count} رسالة جديدة',
            other: '%{count} رسالة جديدة',
        },
    },

    queued: {en: 'Waiting', ar: 'بالانتظار'},
    sending: {en: 'Sending', ar: 'تُرسَل الآن'},
    sent: {en: 'Sent', ar: 'أُرسلت'},
    delivered: {en: 'Delivered', ar: 'وصلت'},
    read: {en: 'Read', ar: 'قُرئت'},
    failed: {en: 'Not sent', ar: 'لم تُرسل'},
    tooLargeForChannel: {
        en: 'This file is too large for the channel. Send a smaller one.',
        ar: 'حجم الملف أكبر مما تقبله القناة. أرسل ملفًا أصغر.',
    },
    unconfirmed: {en: 'Not confirmed', ar: 'لم يتأكد الإرسال'},
    unconfirmedExplanation: {
        en: 'It may have arrived. A retry could send it twice.',
        ar: 'ربما وصلت، وقد تصل مرتين إن أعدت المحاولة.',
    },

    messageOptions: {en: 'Message', ar: 'الرسالة'},
    noteOptions: {en: 'Private note', ar: 'ملاحظة خاصة'},
    quote: {en: 'Quote', ar: 'اقتباس'},
    linkFailed: {
        en: 'No app on this phone can open this. Copy it instead.',
        ar: 'لا يوجد على هذا الهاتف تطبيق يفتح هذا الرابط. يمكنك نسخه.',
    },

    loadingMore: {en: 'Loading more messages', ar: 'جارٍ تحميل مزيد من الرسائل'},
    moreWhenOnline: {en: 'More messages load when you reconnect', ar: 'تُحمَّل بقية الرسائل عند عودة الاتصال'},
    emptyTitle: {en: 'No messages yet', ar: 'لا توجد رسائل بعد'},
    emptyConversationBody: {en: 'Messages and notes appear here.', ar: 'تظهر هنا الرسائل والملاحظات.'},
    emptyMemberChatBody: {
        en: 'Say hello to %{name}. Only the two of you see this chat.',
        ar: 'ابدأ المحادثة مع %{name}. لا يراها أحد غيركما.',
    },
    deactivated: {en: 'Deactivated', ar: 'حساب معطّل'},

    byActor: {en: '%{actor} %{action}', ar: '%{action} بواسطة %{actor}'},
    byYou: {en: 'You %{action}', ar: 'قمت ب%{action}'},
    statusOpen: {en: 'reopened the conversation', ar: 'إعادة فتح المحادثة'},
    statusPending: {en: 'marked the conversation as pending', ar: 'تعليق المحادثة'},
    statusSnoozed: {en: 'snoozed the conversation until %{time}', ar: 'تأجيل المحادثة حتى %{time}'},
    statusResolved: {en: 'resolved the conversation', ar: 'حلّ المحادثة'},
    prioritySet: {en: 'set priority to %{name}', ar: 'تغيير الأولوية إلى «%{name}»'},
    priorityCleared: {en: 'cleared the priority', ar: 'إزالة الأولوية'},
    selfAssigned: {en: 'took the conversation', ar: 'استلام المحادثة'},
    assignedToYou: {en: 'assigned the conversation to you', ar: 'إسناد المحادثة إليك'},
    assigned: {en: 'assigned the conversation to %{name}', ar: 'إسناد المحادثة إلى %{name}'},
    unassigned: {en: 'unassigned the conversation', ar: 'إلغاء إسناد المحادثة'},
    teamRemoved: {en: 'removed the team', ar: 'إزالة الفريق'},
    labelAdded: {en: 'added the label %{name}', ar: 'إضافة التصنيف «%{name}»'},
    labelRemoved: {en: 'removed the label %{name}', ar: 'إزالة التصنيف «%{name}»'},
    deletedName: {en: '(deleted)', ar: '(محذوف)'},
    automaticallyReopened: {en: 'Conversation reopened', ar: 'أُعيد فتح المحادثة'},
    automaticallyAssigned: {en: 'Automatically assigned to %{name}', ar: 'أُسندت تلقائيًا إلى %{name}'},
    automaticallyAssignedToYou: {en: 'Automatically assigned to you', ar: 'أُسندت إليك تلقائيًا'},
    automaticallyUnassigned: {en: 'Automatically unassigned', ar: 'أُلغي الإسناد تلقائيًا'},
    automation: {en: 'Automation', ar: 'النظام'},
} satisfies MessageCatalog;
