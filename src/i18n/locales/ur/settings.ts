import type {Translation} from '../../translation';
import type {settings as english} from '../en/settings';

export const settings: Translation<typeof english, 'ur'> = {
  language: 'زبان',
  languageRestart:
    'لکھائی کی سمت بدلنے پر ایپ دوبارہ کھلتی ہے۔ آپ کا گیٹ محفوظ رہتا ہے۔',
  datasetVersion: 'گیٹوں کا ڈیٹا {{version}}، لائسنس ODbL',
  limits: {
    title: 'یہ ایپ کیا نہیں جانتی',
    unmappedTitle: 'جو گیٹ نقشے پر نہیں',
    unmappedMessage:
      'ہمیں رضاکاروں کے نقشے سے {{gateNumberCount}} گیٹ نمبر معلوم ہیں، جن کی موقع پر جانچ نہیں ہوئی۔ گیٹ اس سے زیادہ ہیں۔ آپ کوئی بھی نمبر محفوظ کر سکتے ہیں۔',
    closuresTitle: 'بند راستے',
    closuresMessage:
      'رش، نماز اور تعمیراتی کام کے وقت گیٹ اور راستے بند ہو جاتے ہیں۔ ہمیشہ گارڈز کی ہدایت مانیں۔',
    floorsTitle: 'منزلیں',
    floorsMessage:
      'ہمیں معلوم نہیں ہوتا کہ آپ کس منزل پر ہیں۔ راستے عمارت کے باہر، زمینی سطح کے ہیں۔',
    gpsTitle: 'چھت کے نیچے جی پی ایس',
    gpsMessage:
      'اندر آپ کا مقام درست لگتے ہوئے بھی بہت غلط ہو سکتا ہے۔ بورڈ پر بھروسا کریں اور ”میرا مقام…“ استعمال کریں۔',
  },
};
