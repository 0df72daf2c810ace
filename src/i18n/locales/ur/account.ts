import type {Translation} from '../../translation';
import type {account as english} from '../en/account';

export const account: Translation<typeof english, 'ur'> = {
  privacy: 'رازداری کی پالیسی',
  terms: 'استعمال کی شرائط اور رابطہ',
  delete: 'اکاؤنٹ حذف کریں',
  deleteTitle: 'اپنا اکاؤنٹ حذف کریں؟',
  deleteMessage:
    'آپ کی پوسٹس، تصاویر اور اطلاعات ہمارے سرور سے حذف ہو جائیں گی۔ محفوظ گیٹ، یاد دہانیاں اور گمشدگی کارڈ بھی اس فون سے حذف ہوں گے۔ پرو خریدا ہے تو وہ باقی رہے گا۔ یہ عمل واپس نہیں ہو سکتا۔',
  deleteConfirm: 'سب کچھ حذف کریں',
  deletion: {
    deleted: 'آپ کا اکاؤنٹ اور اس کا ڈیٹا حذف ہو گیا۔',
    serverFailed:
      'سرور سے رابطہ نہیں ہو سکا، اس لیے اس فون سے کچھ حذف نہیں ہوا۔ انٹرنیٹ دیکھ کر دوبارہ کوشش کریں۔',
    phoneFailed:
      'اکاؤنٹ سرور سے حذف ہو گیا، مگر کچھ ڈیٹا ابھی اس فون میں ہے۔ دوبارہ کوشش کریں۔',
  },
};
