import type {Translation} from '../../translation';
import type {help as english} from '../en/help';

export const help: Translation<typeof english, 'ur'> = {
  title: 'مدد',
  stopTitle: 'راستہ نہیں مل رہا؟ ایک طرف ہو جائیں',
  stopMessage:
    'ہجوم کے ساتھ چلتے ہوئے کسی پرسکون جگہ پہنچیں۔ الٹی سمت میں ہرگز نہ چلیں۔',
  askTitle: 'گارڈ یا گائیڈ سے پوچھیں',
  askMessage: 'انہیں اوپر لکھا گیٹ نمبر دکھائیں۔',
  askMessageNoGate: 'انہیں اپنا کلائی بند یا ہوٹل کا کارڈ دکھائیں۔',
  signTitle: 'قریب ترین گیٹ کا بورڈ پڑھیں',
  signMessage:
    'اس کا نمبر اپنے گروپ کو بتائیں، یا واپسی کا راستہ دیکھنے کے لیے ”میرا مقام…“ میں لکھیں۔',
  emergencyTitle: 'بیمار، زخمی یا خطرے میں ہیں؟',
  emergencyMessage:
    'مکہ مکرمہ اور مدینہ منورہ میں ایمرجنسی نمبر {{number}} ہے۔',
  call: '{{number}} پر کال کریں',
};
