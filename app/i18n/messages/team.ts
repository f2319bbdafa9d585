import type {MessageCatalog} from '../message_catalog';

export const team = {
    title: {en: 'Members', ar: 'الأعضاء'},
    onlineCount: {en: '%{online} of %{total} online', ar: '%{online} من %{total} على اتصال'},
    searchPlaceholder: {en: 'Search members', ar: 'ابحث عن عضو'},
    ownMessage: {en: 'You: %{text}', ar: 'أنت: %{text}'},
    emptyTitle: {en: 'No colleagues yet', ar: 'لا يوجد زملاء بعد'},
    emptyBody: {
        en: 'They appear here when your workspace admin adds them.',
        ar: 'سيظهرون هنا عندما يضيفهم مدير مساحة العمل.',
    },
    noMatchTitle: {en: 'No members match', ar: 'لا توجد نتائج'},
    noMatchBody: {en: 'Search by name, team or extension.', ar: 'ابحث بالاسم أو الفريق أو التحويلة.'},
} satisfies MessageCatalog;
