import type {Translation} from '../../translation';
import type {help as english} from '../en/help';

export const help: Translation<typeof english, 'ar'> = {
  title: 'مساعدة',
  stopTitle: 'ضللت الطريق؟ تنحَّ جانبًا',
  stopMessage: 'سِر مع الناس حتى تصل إلى مكان هادئ، ولا تمشِ عكس الزحام.',
  askTitle: 'اسأل رجل أمن أو مرشدًا',
  askMessage: 'أرِه رقم الباب الظاهر في الأعلى.',
  askMessageNoGate: 'أرِه سوار معصمك أو بطاقة فندقك.',
  signTitle: 'اقرأ أقرب لافتة باب',
  signMessage:
    'أخبر مجموعتك برقمه، أو أدخله في «أنا عند باب…» لترى طريق العودة.',
  emergencyTitle: 'مرض أو إصابة أو خطر؟',
  emergencyMessage:
    'رقم الطوارئ في مكة المكرمة والمدينة المنورة هو {{number}}.',
  call: 'اتصل بالطوارئ {{number}}',
};
