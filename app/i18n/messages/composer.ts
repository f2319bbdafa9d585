import type {MessageCatalog} from '../message_catalog';

export const composer = {
    inputLabel: {en: 'Message', ar: 'الرسالة'},
    send: {en: 'Send', ar: 'إرسال'},
    reply: {en: 'Reply', ar: 'رد'},
    note: {en: 'Note', ar: 'ملاحظة'},
    replyPlaceholder: {en: 'Reply on %{channel}', ar: 'اكتب ردًا عبر %{channel}'},
    webchatPlaceholder: {en: 'Reply in website chat', ar: 'اكتب ردًا في محادثة الموقع'},
    notePlaceholder: {en: 'Write a private note', ar: 'اكتب ملاحظة خاصة'},
    memberPlaceholder: {en: 'Message %{name}', ar: 'اكتب إلى %{name}'},
    noteAudience: {en: 'Only your team sees this', ar: 'لا يراها إلا فريقك'},
    replyingTo: {en: 'Replying to %{name}', ar: 'رد على %{name}'},
    replyingToSelf: {en: 'Replying to your message', ar: 'رد على رسالتك'},
    replyingToTeam: {en: 'Replying to your team', ar: 'رد على رسالة فريقك'},
    removeQuote: {en: 'Remove quote', ar: 'إزالة الاقتباس'},

    savedReplies: {en: 'Saved replies', ar: 'الردود المحفوظة'},
    noSavedReplies: {
        en: 'No saved replies yet. Your workspace admin can add them.',
        ar: 'لا توجد ردود محفوظة بعد. يمكن لمدير مساحة العمل إضافتها.',
    },
    noMatchingSavedReply: {en: 'No saved reply starts with %{query}', ar: 'لا يوجد رد محفوظ يبدأ بـ %{query}'},
    mention: {en: 'Mention a colleague', ar: 'الإشارة إلى زميل'},
    noColleagues: {en: 'No colleague has access to customers', ar: 'لا أحد من زملائك لديه صلاحية الوصول إلى العملاء'},
    noMatchingColleague: {en: 'No colleague matches %{query}', ar: 'لا يوجد اسم يطابق %{query}'},
    suggestionsLoading: {en: 'Loading…', ar: 'جارٍ التحميل…'},

    nearLimit: {en: 'Close to the length limit', ar: 'اقتربت من الحد الأقصى للطول'},
    overLimit: {en: 'Too long. Shorten it to send.', ar: 'الرسالة طويلة. اختصرها لإرسالها.'},
    unfilledVariable: {en: 'Replace %{variable} before sending', ar: 'أكمل %{variable} قبل الإرسال'},

    hoursLeft: {
        en: {one: '1h left to reply', other: '%{count}h left to reply'},
        ar: {
            zero: 'بقي أقل من ساعة للرد',
            one: 'بقيت ساعة للرد',
            two: 'بقيت ساعتان للرد',
            few: 'بقيت %{count} ساعات للرد',
            many: 'بقيت %{count} ساعة للرد',
            other: 'بقيت %{count} ساعة للرد',
        },
    },
    minutesLeft: {
        en: {one: '1 min left to reply', other: '%{count} min left to reply'},
        ar: {
            zero: 'بقي أقل من دقيقة للرد',
            one: 'بقيت دقيقة للرد',
            two: 'بقيت دقيقتان للرد',
            few: 'بقيت %{count} دقائق للرد',
            many: 'بقيت %{count} دقيقة للرد',
            other: 'بقيت %{count} دقيقة للرد',
        },
    },
    windowClosed: {en: 'Reply window closed', ar: 'انتهت مهلة الرد'},
    windowClosedWithTemplates: {
        en: 'The customer has not written for 24 hours, so WhatsApp allows only templates.',
        ar: 'لم تصل رسالة من العميل منذ 24 ساعة، فلا يسمح واتساب إلا بالقوالب.',
    },
    windowClosedWithoutTemplates: {
        en: '%{channel} allows replies for 24 hours. You can reply once the customer writes again.',
        ar: 'يتيح %{channel} الرد خلال 24 ساعة فقط. يمكنك الرد عند وصول رسالة جديدة من العميل.',
    },
    draftKept: {en: 'Your draft is kept', ar: 'مسودتك محفوظة'},
    writeNote: {en: 'Write a note', ar: 'كتابة ملاحظة'},

    chooseTemplate: {en: 'Choose a template', ar: 'اختيار قالب'},
    templatesTitle: {en: 'WhatsApp templates', ar: 'قوالب واتساب'},
    noTemplates: {en: 'No templates yet', ar: 'لا توجد قوالب بعد'},
    noTemplatesBody: {
        en: 'Ask your workspace admin to add the templates that WhatsApp has approved.',
        ar: 'اطلب من مدير مساحة العمل إضافة القوالب التي اعتمدها واتساب.',
    },
    templatePreview: {en: '%{name} will see', ar: 'ما سيصل إلى %{name}'},
    templateVariable: {en: 'Text for %{variable}', ar: 'نص الحقل %{variable}'},
    templateVariableRequired: {en: 'Fill this in', ar: 'أكمل هذا الحقل'},
    sendTemplate: {en: 'Send template', ar: 'إرسال القالب'},
} satisfies MessageCatalog;
