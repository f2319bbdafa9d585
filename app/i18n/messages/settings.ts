import type {MessageCatalog} from '../message_catalog';

export const settings = {
    language: {en: 'Language', ar: 'اللغة'},
    appearance: {en: 'Appearance', ar: 'المظهر'},
    system: {en: 'System', ar: 'حسب النظام'},
    light: {en: 'Light', ar: 'فاتح'},
    dark: {en: 'Dark', ar: 'داكن'},
    version: {en: 'Jawab %{version}', ar: 'جواب %{version}'},
    switchAccount: {en: 'Switch account', ar: 'تبديل الحساب'},
    signOut: {en: 'Sign out', ar: 'تسجيل الخروج'},
    signingOut: {en: 'Signing out…', ar: 'جارٍ تسجيل الخروج…'},
    signOutTitle: {en: 'Sign out of %{workspace}?', ar: 'تسجيل الخروج من %{workspace}؟'},
    signOutBody: {
        en: "This account's drafts and saved conversations will be removed from this phone, and its notifications will stop.",
        ar: 'ستُحذف مسودات هذا الحساب ومحادثاته المحفوظة من هذا الهاتف، وتتوقف إشعاراته.',
    },
    signOutOffline: {
        en: "There's no connection, so your team won't see you go offline.",
        ar: 'لا يوجد اتصال، لذا ستبقى حالتك عند فريقك كما هي.',
    },
    signOutUnsent: {
        en: {
            one: "1 message hasn't been sent and will be deleted.",
            other: "%{count} messages haven't been sent and will be deleted.",
        },
        ar: {
            zero: 'لا توجد رسائل غير مرسلة.',
            one: 'لديك رسالة لم تُرسل بعد، وستُحذف.',
            two: 'لديك رسالتان لم تُرسلا بعد، وستُحذفان.',
            few: 'لديك %{count} رسائل لم تُرسل بعد، وستُحذف.',
            many: 'لديك %{count} رسالة لم تُرسل بعد، وستُحذف.',
            other: 'لديك %{count} رسالة لم تُرسل بعد، وستُحذف.',
        },
    },
    confirmSignOut: {en: 'Yes, sign out', ar: 'تأكيد تسجيل الخروج'},
    deleteAndSignOut: {en: 'Delete and sign out', ar: 'حذف الرسائل وتسجيل الخروج'},
} satisfies MessageCatalog;

export const accounts = {
    title: {en: 'Accounts', ar: 'الحسابات'},
    hint: {
        en: 'Each account keeps its own drafts and unsent messages. You get notifications for all of them.',
        ar: 'لكل حساب مسوداته ورسائله غير المرسلة، وتصلك إشعارات الحسابات كلها.',
    },
    offline: {en: "You're offline. Reconnect to switch accounts.", ar: 'لا يوجد اتصال. اتصل بالإنترنت لتبديل الحساب.'},
    add: {en: 'Add account', ar: 'إضافة حساب'},
    addBody: {
        en: 'Sign in to another account or workspace. You stay signed in as %{name}.',
        ar: 'سجّل الدخول إلى حساب آخر أو مساحة عمل أخرى، وسيبقى حساب %{name} محفوظًا.',
    },
    signInAgain: {en: 'Sign in again', ar: 'تسجيل الدخول من جديد'},
    sessionEnded: {en: 'Session ended. Sign in again', ar: 'انتهت الجلسة. سجّل الدخول من جديد'},
    switchFailed: {en: "Couldn't switch to %{name}. %{reason}", ar: 'تعذّر التبديل إلى %{name}. %{reason}'},
    remove: {en: 'Remove account', ar: 'إزالة الحساب'},
    removeNamed: {en: 'Remove %{name}', ar: 'إزالة %{name}'},
    removeTitle: {en: 'Remove %{name}?', ar: 'إزالة حساب %{name}؟'},
    removeBody: {
        en: "This account's drafts and unsent messages will be deleted from this phone, and its notifications will stop.",
        ar: 'ستُحذف مسودات هذا الحساب ورسائله غير المرسلة من هذا الهاتف، وتتوقف إشعاراته.',
    },
} satisfies MessageCatalog;
