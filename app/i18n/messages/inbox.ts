import type {MessageCatalog} from '../message_catalog';

export const inbox = {
    search: {en: 'Search messages and customers', ar: 'ابحث في الرسائل والعملاء'},
    mine: {en: 'Mine', ar: 'محادثاتي'},
    unassigned: {en: 'Unassigned', ar: 'غير مسندة'},
    all: {en: 'All', ar: 'الكل'},

    sort: {en: 'Sort', ar: 'الترتيب'},
    latest: {en: 'Latest first', ar: 'الأحدث أولًا'},
    latestDescription: {en: 'The newest message is at the top', ar: 'أحدث رسالة في أعلى القائمة'},
    waiting: {en: 'Longest waiting', ar: 'الأطول انتظارًا'},
    waitingDescription: {en: 'Unanswered customers come first', ar: 'العملاء الذين ينتظرون الرد أولًا'},

    filter: {en: 'Filter', ar: 'تصفية'},
    reset: {en: 'Reset', ar: 'إعادة ضبط'},
    status: {en: 'Status', ar: 'الحالة'},
    anyStatus: {en: 'Any status', ar: 'كل الحالات'},
    channel: {en: 'Channel', ar: 'القناة'},
    noPriority: {en: 'No priority', ar: 'بلا أولوية'},
    label: {en: 'Label', ar: 'التصنيف'},
    anyLabel: {en: 'Any', ar: 'الكل'},
    assignee: {en: 'Assignee', ar: 'المسؤول'},
    anyAssignee: {en: 'Anyone', ar: 'الجميع'},
    mentionsMe: {en: 'Mentions me', ar: 'الإشارات إليّ'},
    mentionsMeDescription: {en: 'Whoever is assigned', ar: 'أيًّا كان المسؤول عن المحادثة'},
    showConversations: {en: 'Show conversations', ar: 'عرض المحادثات'},
    removeFilter: {en: 'Remove filter: %{name}', ar: 'إزالة عامل التصفية: %{name}'},
    clearFilters: {en: 'Clear filters', ar: 'مسح التصفية'},

    emptyTitle: {en: 'No conversations match', ar: 'لا توجد محادثات مطابقة'},
    emptyBody: {
        en: 'New customer messages appear here as soon as they arrive.',
        ar: 'تظهر رسائل العملاء الجديدة هنا فور وصولها.',
    },
    emptyFilteredBody: {en: 'Remove a filter to see more.', ar: 'أزل أحد عوامل التصفية لعرض المزيد.'},
    emptyMineBody: {
        en: 'Nothing open is assigned to you. Other customers still need someone.',
        ar: 'لا توجد محادثات مفتوحة مسندة إليك. هناك عملاء آخرون بانتظار من يتولاهم.',
    },
    showUnassigned: {en: 'Go to Unassigned', ar: 'عرض غير المسندة'},
    moreWhenOnline: {en: 'The rest loads when you reconnect.', ar: 'يُحمَّل الباقي عند عودة الاتصال.'},
    limitReached: {
        en: 'The list stops at the first %{limit} conversations. Narrow the filters or search to find the rest.',
        ar: 'تتوقف القائمة عند أول %{limit} محادثة. أضف عوامل تصفية أو استخدم البحث للوصول إلى الباقي.',
    },

    draft: {en: 'Draft:', ar: 'مسودة:'},
    noteDraft: {en: 'Draft note:', ar: 'مسودة ملاحظة:'},
    messageFailed: {en: 'Message not sent', ar: 'رسالة لم تُرسل'},
    waitingNow: {en: 'now', ar: 'الآن'},
    waitingMinutes: {en: '%{value}m', ar: '%{value} د'},
    waitingHours: {en: '%{value}h', ar: '%{value} س'},
    waitingDays: {en: '%{value}d', ar: '%{value} ي'},
    waitingSince: {en: 'Waiting since %{time}', ar: 'بانتظار الرد منذ %{time}'},
    assignedTo: {en: 'Assigned to %{name}', ar: 'مسندة إلى %{name}'},

    take: {en: 'Take', ar: 'استلام'},
    takeDone: {en: 'Assigned to you: %{name}', ar: 'أُسندت إليك محادثة %{name}'},
} satisfies MessageCatalog;
