import type {ErrorCode} from '@domain/errors';

import type {MessageEntry} from '../message_catalog';

export const errors = {
    unknown: {en: 'Something went wrong. Try again.', ar: 'حدث خطأ. حاول مرة أخرى.'},
    network_unavailable: {
        en: 'No connection. Check your network and try again.',
        ar: 'لا يوجد اتصال. تحقّق من الشبكة وحاول مرة أخرى.',
    },
    invalid_request: {
        en: "The server didn't accept this. Update the app and try again.",
        ar: 'لم يقبل الخادم هذا الطلب. حدّث التطبيق وحاول مرة أخرى.',
    },
    permission_denied: {
        en: "Your role doesn't allow this. Ask your workspace admin.",
        ar: 'صلاحياتك لا تسمح بهذا الإجراء. تواصل مع مدير مساحة العمل.',
    },
    not_found: {en: 'This no longer exists. Choose another.', ar: 'لم يعد هذا العنصر موجودًا. اختر غيره.'},
    server_busy: {en: 'The server is busy. Try again in a moment.', ar: 'الخادم مشغول. حاول بعد لحظات.'},
    unknown_workspace: {
        en: 'No workspace at this address. Check it with your admin.',
        ar: 'لا توجد مساحة عمل بهذا العنوان. تأكّد منه لدى المدير.',
    },
    workspace_unreachable: {
        en: "Can't reach this address. Check it and your network.",
        ar: 'تعذّر الوصول إلى هذا العنوان. تحقّق منه ومن الشبكة.',
    },
    wrong_credentials: {en: 'Wrong email or password', ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة'},
    account_disabled: {
        en: 'This account is disabled. Ask your workspace admin.',
        ar: 'هذا الحساب معطّل. تواصل مع مدير مساحة العمل.',
    },
    too_many_attempts: {
        en: 'Too many attempts. Wait a few minutes or reset your password.',
        ar: 'تجاوزت عدد المحاولات المسموح به. انتظر بضع دقائق أو أعد تعيين كلمة المرور.',
    },
    session_expired: {en: 'The session has ended. Sign in again.', ar: 'انتهت الجلسة. سجّل الدخول من جديد.'},
    storage_write_failed: {
        en: "Couldn't save on this phone. Free some space and try again.",
        ar: 'تعذّر الحفظ على هذا الهاتف. وفّر بعض المساحة وحاول مرة أخرى.',
    },
    stored_value_unreadable: {
        en: "Something saved on this phone couldn't be read. Check your recent drafts and messages.",
        ar: 'تعذّرت قراءة بيانات محفوظة على هذا الهاتف. راجع مسوداتك ورسائلك الأخيرة.',
    },
    conversation_unavailable: {en: 'This conversation is no longer available', ar: 'لم تعد هذه المحادثة متاحة'},
    assignment_denied: {
        en: 'You can assign only to yourself or to your own team',
        ar: 'يمكنك الإسناد إلى نفسك أو إلى فريقك فقط',
    },
    already_assigned: {
        en: 'A colleague has already taken this conversation',
        ar: 'سبقك أحد زملائك إلى استلام هذه المحادثة',
    },
    invalid_snooze_time: {en: 'Choose a time in the future', ar: 'اختر وقتًا في المستقبل'},
    too_many_labels: {
        en: 'The limit is %{limit} labels. Remove one first.',
        ar: 'الحد الأقصى لعدد التصنيفات %{limit}. أزل أحدها أولًا.',
    },
    macro_denied: {
        en: 'Only a supervisor can run this macro. Nothing was changed.',
        ar: 'تشغيل هذا الماكرو متاح للمشرفين فقط. لم يتغيّر شيء.',
    },
    message_empty: {en: 'Write something or attach a file', ar: 'اكتب رسالة أو أرفق ملفًا'},
    message_too_long: {
        en: 'This message is too long. Shorten it or send it in parts.',
        ar: 'الرسالة طويلة جدًا. اختصرها أو أرسلها على أجزاء.',
    },
    message_cancelled: {en: 'This message was deleted', ar: 'حُذفت هذه الرسالة'},
    message_already_sent: {
        en: 'Too late to delete: the message had already been sent',
        ar: 'تعذّر الحذف لأن الرسالة أُرسلت بالفعل',
    },
    reply_window_closed: {
        en: "Over 24 hours have passed since the customer's last message. Reply when they write again.",
        ar: 'مضى أكثر من 24 ساعة على آخر رسالة من العميل. يمكنك الرد عند وصول رسالة جديدة.',
    },
    unfilled_variable: {en: 'Fill in every {{…}} before sending', ar: 'أكمل كل حقل {{…}} قبل الإرسال'},
    member_unavailable: {en: 'This colleague is no longer in the workspace', ar: 'لم يعد هذا الحساب في مساحة العمل'},
    attachment_empty: {en: 'This file is empty. Choose another.', ar: 'هذا الملف فارغ. اختر ملفًا آخر.'},
    attachment_too_large: {
        en: 'This file is over the %{limit} MB limit. Choose a smaller one.',
        ar: 'حجم الملف يتجاوز الحد الأقصى (%{limit} ميغابايت). اختر ملفًا أصغر.',
    },
    attachment_type_refused: {
        en: "This channel doesn't accept this type of file. Try another format.",
        ar: 'هذه القناة لا تقبل هذا النوع من الملفات. جرّب صيغة أخرى.',
    },
    attachment_missing: {en: 'The file is missing. Attach it again.', ar: 'الملف غير موجود. أرفقه من جديد.'},
    too_many_attachments: {
        en: 'Attach up to %{limit} files at a time',
        ar: 'الحد الأقصى لعدد الملفات في المرة الواحدة %{limit}',
    },
    voice_note_too_long: {en: 'A voice note can be up to 5 minutes', ar: 'أقصى مدة للرسالة الصوتية 5 دقائق'},
    upload_failed: {en: 'Upload failed', ar: 'تعذّر رفع الملف'},
    channel_unauthorized: {
        en: 'The channel is disconnected. Ask your workspace admin.',
        ar: 'القناة غير متصلة. تواصل مع مدير مساحة العمل.',
    },
    channel_rate_limited: {en: 'The channel is busy. Try again shortly.', ar: 'القناة مشغولة. حاول بعد قليل.'},
    channel_refused: {
        en: 'The channel refused this message. Change it and send it again.',
        ar: 'رفضت القناة هذه الرسالة. عدّلها وأرسلها من جديد.',
    },
    customer_unreachable: {
        en: "The customer can't be reached on this channel. Try another way.",
        ar: 'يتعذّر الوصول إلى العميل عبر هذه القناة. جرّب وسيلة أخرى.',
    },
    template_refused: {
        en: 'WhatsApp refused this template. Ask your workspace admin.',
        ar: 'رفض واتساب هذا القالب. تواصل مع مدير مساحة العمل.',
    },
    invalid_phone_number: {en: 'Enter a valid phone number', ar: 'أدخل رقم هاتف صحيحًا'},
    phone_number_taken: {
        en: 'Another customer has this number. Enter a different one.',
        ar: 'هذا الرقم مسجّل لعميل آخر. أدخل رقمًا مختلفًا.',
    },
    search_query_too_short: {en: 'Type at least 2 characters', ar: 'اكتب حرفين على الأقل'},
    search_query_too_long: {en: 'This search is too long. Use fewer words.', ar: 'نص البحث طويل. استخدم كلمات أقل.'},
    no_extension: {en: 'No extension is set on your account', ar: 'لا توجد تحويلة مسجّلة لحسابك'},
    line_not_configured: {
        en: "Your phone line isn't set up. Ask your workspace admin.",
        ar: 'لم يُجهَّز خط هاتفك بعد. تواصل مع مدير مساحة العمل.',
    },
} satisfies Record<ErrorCode, MessageEntry>;
