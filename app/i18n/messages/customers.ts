import type {MessageCatalog} from '../message_catalog';
import {common} from './common';

export const customers = {
    // List
    searchPlaceholder: {en: 'Search customers', ar: 'ابحث عن عميل'},
    searchHint: {
        en: 'Search by name, phone, email or company.',
        ar: 'ابحث بالاسم أو الهاتف أو البريد الإلكتروني أو الشركة.',
    },
    addCustomer: {en: 'Add customer', ar: 'إضافة عميل'},
    emptyTitle: {en: 'No customers yet', ar: 'لا يوجد عملاء بعد'},
    emptyBody: {
        en: 'Customers appear here when they first write to you.',
        ar: 'يظهر العملاء هنا عند وصول أول رسالة منهم.',
    },
    noDetails: {en: 'No phone or email', ar: 'بلا هاتف أو بريد إلكتروني'},
    // Profile
    profileTitle: {en: 'Customer', ar: 'ملف العميل'},
    editCustomer: {en: 'Edit customer', ar: 'تعديل بيانات العميل'},
    messageAction: {en: 'Message', ar: 'مراسلة'},
    emailAction: {en: 'Email', ar: 'بريد'},
    add: {en: 'Add', ar: 'إضافة'},
    messageNeedsPhone: {
        en: 'Add a phone number to start a WhatsApp conversation',
        ar: 'أضف رقم هاتف لبدء محادثة واتساب',
    },
    callNeedsPhone: {en: 'Add a phone number to call this customer', ar: 'أضف رقم هاتف للاتصال بهذا العميل'},
    emailNeedsAddress: {
        en: 'Add an email address to write to this customer',
        ar: 'أضف بريدًا إلكترونيًا لمراسلة هذا العميل',
    },
    noEmailApp: {
        en: 'This phone has no email app. Tap the address to copy it.',
        ar: 'لا يوجد تطبيق بريد على هذا الهاتف. اضغط على البريد لنسخه.',
    },
    pastConversations: {en: 'Past conversations', ar: 'المحادثات السابقة'},
    noConversations: {en: 'No conversations to show', ar: 'لا توجد محادثات لعرضها'},
    conversationsLoading: {
        en: 'Conversations are still loading. Try again in a moment.',
        ar: 'ما زالت المحادثات قيد التحميل. حاول بعد لحظات.',
    },
    unavailableTitle: {en: 'This customer is no longer available', ar: 'لم يعد ملف العميل متاحًا'},
    unavailableBody: {
        en: 'The profile was removed. Go back to find another customer.',
        ar: 'حُذف هذا الملف. ارجع للبحث عن عميل آخر.',
    },
    // Fields
    name: {en: 'Name', ar: 'الاسم'},
    phone: {en: 'Phone', ar: 'الهاتف'},
    email: common.email,
    company: {en: 'Company', ar: 'الشركة'},
    location: {en: 'Location', ar: 'العنوان'},
    // Form
    newCustomer: {en: 'New customer', ar: 'عميل جديد'},
    nameRequired: {en: "Enter the customer's name", ar: 'أدخل اسم العميل'},
    tooLong: {en: 'Shorten this to %{limit} characters', ar: 'اختصر النص، فالحد الأقصى لعدد الأحرف %{limit}'},
    phoneOwner: {en: 'That number belongs to this customer', ar: 'الرقم الذي أدخلته مسجّل في هذا الملف'},
    discardTitle: {en: 'Discard changes?', ar: 'تجاهل التغييرات؟'},
    discardBody: {en: "What you've entered won't be saved.", ar: 'لن يُحفظ ما أدخلته.'},
    discard: {en: 'Discard', ar: 'تجاهل'},
} satisfies MessageCatalog;
