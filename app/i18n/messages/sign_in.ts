import type {MessageCatalog} from '../message_catalog';
import {common} from './common';

export const signIn = {
    title: {en: 'Sign in to Jawab', ar: 'تسجيل الدخول إلى جواب'},
    subtitle: {
        en: 'Use the account your workspace admin created for you.',
        ar: 'استخدم الحساب الذي أنشأه لك مدير مساحة العمل.',
    },
    expiredSubtitle: {
        en: 'Your session has ended. Sign in again. Your drafts and unsent messages are safe.',
        ar: 'انتهت جلستك. سجّل الدخول من جديد، فمسوداتك ورسائلك غير المرسلة محفوظة.',
    },
    address: {en: 'Workspace address', ar: 'عنوان مساحة العمل'},
    exampleAddress: {en: 'chat.company.com', ar: 'chat.company.com'},
    email: common.email,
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
        ar: 'إن وُجد حساب بالبريد %{email}، فسيصلك رابط لتعيين كلمة مرور جديدة.',
    },
    savedAccounts: {en: 'Or continue as', ar: 'أو المتابعة بحساب'},
} satisfies MessageCatalog;
