import type {MessageCatalog} from '../message_catalog';

export const search = {
    hint: {
        en: 'Search by a name, a phone number or a word from a message.',
        ar: 'ابحث باسم أو رقم هاتف أو كلمة من رسالة.',
    },
    messages: {en: 'Messages', ar: 'الرسائل'},
    noResults: {en: 'No results', ar: 'لا توجد نتائج'},
    noResultsBody: {en: 'Check the spelling, or try fewer words.', ar: 'تحقّق من الإملاء، أو جرّب كلمات أقل.'},
    offlineBody: {en: 'Your search runs as soon as you reconnect.', ar: 'سيبدأ البحث فور عودة الاتصال.'},
} satisfies MessageCatalog;
