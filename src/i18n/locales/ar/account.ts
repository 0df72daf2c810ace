import type {Translation} from '../../translation';
import type {account as english} from '../en/account';

export const account: Translation<typeof english, 'ar'> = {
  privacy: 'سياسة الخصوصية',
  terms: 'شروط الاستخدام والتواصل',
  delete: 'حذف الحساب',
  deleteTitle: 'هل تريد حذف حسابك؟',
  deleteMessage:
    'تُحذف منشوراتك وصورك وتنبيهاتك من خادمنا، وتُحذف أيضًا أبوابك المحفوظة وتذكيراتك وبطاقة التائه من هذا الهاتف. تبقى لك النسخة الكاملة إن اشتريتها. لا يمكن التراجع عن ذلك.',
  deleteConfirm: 'احذف كل شيء',
  deletion: {
    deleted: 'حُذف حسابك وبياناته.',
    serverFailed:
      'تعذّر الوصول إلى الخادم، فلم يُحذف شيء من هذا الهاتف. تحقق من اتصالك ثم حاول مرة أخرى.',
    phoneFailed:
      'حُذف حسابك من الخادم، لكن بعض البيانات ما زالت في هذا الهاتف. حاول مرة أخرى.',
  },
};
