import type {MessageCatalog} from '../message_catalog';

export const signIn = {
    title: {en: 'Sign in to Jawab', ar: 'تسجيل الدخول إلى جواب'},
    subtitle: {
        en: 'Use the account your workspace admin created for you.',
        ar: 'استخدم الحساب الذي أنشأه لك مدير مساحة العمل.',
    },
    expiredSubtitle: {
        en: 'Your session has ended. Sign in again: your drafts and unsent messages are kept.',
        ar: 'انتهت جلستك. سجّل الدخول من جديد، فمسوداتك ورسائلك غير المرسلة محفوظة.',
    },
    address: {en: 'Workspace address', ar: 'عنوان مساحة العمل'},
    email: {en: 'Email', ar: 'البريد الإلكتروني'},
    password: {en: 'Password', ar: 'كلمة المرور'},
    showPassword: {en: 'Show password', ar: 'إظهار كلمة المرور'},
    hidePassword: {en: 'Hide password', ar: 'إخفاء كلمة المرور'},
    submit: {en: 'Sign in', ar: 'تسجيل الدخول'},
    invalidAddress: {en: 'Enter an address like chat.company.com', ar: 'أدخل عنوانًا مثل chat.company.com'},
    invalidEmail: {en: 'Enter an email like name@company.com', ar: 'أدخل بريدًا مثل name@company.com'},
    missingPassword: {en: 'Enter your password', ar: 'أدخل كلمة المرور'},
    forgotPassword: {en: 'Forgot password?', ar: 'نسيت كلمة المرور؟'},
    resetSent: {
        en: 'If %{email} has an account, a link to set a new password is on its way.',
        ar: 'إن كان للبريد %{email} حساب، فسيصله رابط لتعيين كلمة مرور جديدة.',
    },
    savedAccounts: {en: 'Or continue as', ar: 'أو تابع باسم'},
} satisfies MessageCatalog;
