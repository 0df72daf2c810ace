import type {Translation} from '../../translation';
import type {settings as english} from '../en/settings';

export const settings: Translation<typeof english, 'ar'> = {
  language: 'اللغة',
  languageRestart:
    'يُعاد تشغيل التطبيق إذا تغيّر اتجاه الكتابة، ويبقى بابك محفوظًا.',
  datasetVersion: 'بيانات الأبواب {{version}}، برخصة ODbL',
  limits: {
    title: 'ما لا يعرفه هذا التطبيق',
    unmappedTitle: 'أبواب ليست في الخريطة',
    unmappedMessage:
      'نعرف {{gateNumberCount}} من أرقام الأبواب، من خريطة تطوعية لم نتحقق منها ميدانيًا. في المسجدين أبواب أخرى، ويمكنك حفظ أي رقم.',
    closuresTitle: 'الإغلاقات',
    closuresMessage:
      'تُغلق الأبواب والممرات عند الزحام والصلاة وأعمال البناء. اتبع دائمًا توجيهات رجال الأمن.',
    floorsTitle: 'الطوابق',
    floorsMessage:
      'لا نعرف في أي طابق أنت. المسارات تمر خارج المبنى، في مستوى الأرض.',
    gpsTitle: 'تحديد الموقع تحت السقف',
    gpsMessage:
      'في الداخل قد يكون موقعك خاطئًا وإن بدا دقيقًا. اعتمد على اللافتات واستخدم «أنا عند باب…».',
  },
};
