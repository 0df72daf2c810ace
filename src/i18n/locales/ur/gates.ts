import type {Translation} from '../../translation';
import type {gates as english} from '../en/gates';

export const gates: Translation<typeof english, 'ur'> = {
  mosque: {
    makkah: 'مسجد الحرام',
    madinah: 'مسجد نبوی',
  },
  city: {
    makkah: 'مکہ مکرمہ',
    madinah: 'مدینہ منورہ',
  },
  properName: '{{nameAr}}',
  numberedName_one: 'گیٹ {{numbers}}',
  numberedName_other: 'گیٹ {{numbers}}',
  womenEntrance: 'خواتین کا گیٹ',
  wheelchairAccess: 'وہیل چیئر کا راستہ',
  yourGate: 'آپ کا گیٹ',
  dialTitle: 'گیٹ کا راستہ',
  emptyTitle: 'ابھی کوئی گیٹ محفوظ نہیں',
  emptyMessage:
    'جس گیٹ سے داخل ہوں اسے محفوظ کر لیں۔ ہم انٹرنیٹ کے بغیر واپسی کا راستہ بتائیں گے۔',
  savedGateUnreadable:
    'آپ کا محفوظ گیٹ نہیں پڑھا جا سکا۔ اسے دوبارہ محفوظ کریں۔',
  scanAction: 'بورڈ اسکین کریں',
  pickAction: 'گیٹ چنیں',
  saveGate: 'نیا گیٹ',
  saveNumber: 'گیٹ {{number}} محفوظ کریں',
  pickFromList: 'فہرست سے چنیں',
  pickTitle: 'اپنا گیٹ چنیں',
  searchLabel: 'گیٹ کا نمبر یا نام',
  noResultsTitle: 'کوئی گیٹ نہیں ملا',
  noResultsMessage: 'دیکھ لیں کہ مسجد درست ہے، یا صرف بورڈ پر لکھا نمبر لکھیں۔',
  positionUnknown: 'مقام معلوم نہیں',
  requestLocation: 'میری لوکیشن استعمال کریں',
  locationAdvice: {
    granted: 'جی پی ایس کی تلاش جاری ہے۔ یہ کھلی جگہ پر بہتر چلتا ہے۔',
    requestable: 'لوکیشن سے قریبی گیٹ ملتے ہیں۔ یہ فون سے باہر نہیں جاتی۔',
    blocked: 'فون کی ترتیبات میں اس ایپ کو لوکیشن کی اجازت دیں۔',
    approximate: 'فون کی ترتیبات میں درست لوکیشن آن کریں۔',
    unavailable: 'جی پی ایس سگنل نہیں۔ دیکھ لیں کہ فون کی لوکیشن آن ہے۔',
  },
  notOnMap: 'ہمارے نقشے پر نہیں',
  unmappedTitle: 'گیٹ {{number}} ہمارے نقشے پر نہیں',
  unmappedTryAnother:
    'گیٹ {{number}} ہمارے نقشے پر نہیں۔ کسی اور قریبی گیٹ کا نمبر لکھیں۔',
  tieByDistance:
    'ہم آپ کو اس کے قریبی گیٹ تک لے جائیں گے۔ یہ گیٹ ابھی آپ کے سب سے قریب ہے۔ تصدیق کریں یا کوئی اور چنیں۔',
  tieByNumber:
    'ہم آپ کو اس کے قریبی گیٹ تک لے جائیں گے۔ یہ گیٹ صرف نمبر میں قریب ہے، اس لیے تصدیق سے پہلے آس پاس کے بورڈ دیکھ لیں۔',
  confirmNear: 'یہ {{name}} کے قریب ہے',
  nearDoorway: '{{name}} کے قریب',
  replaceTitle: 'محفوظ گیٹ بدل دیں؟',
  replaceMessage: '{{oldGate}} کی جگہ {{newGate}} محفوظ ہو جائے گا۔',
  replace: 'بدل دیں',
  keepBoth: 'پرو کے ساتھ دونوں رکھیں',
  chooseReplacementTitle: 'کون سا گیٹ بدلنا ہے؟',
  chooseReplacementMessage:
    'آپ {{limit}} گیٹ رکھ سکتے ہیں۔ جس کی جگہ {{newGate}} رکھنا ہو اسے دبائیں۔',
  savedGatesTitle: 'محفوظ گیٹ',
  savedGatesHint:
    'راستہ دیکھنے کے لیے گیٹ دبائیں۔ {{limit}} میں سے {{used}} محفوظ۔',
  switchGate: 'گیٹ تبدیل کریں',
  addGate: 'گیٹ شامل کریں',
  active: 'موجودہ گیٹ',
  deleteGate: 'یہ گیٹ حذف کریں',
  deleteNamed: '{{name}} حذف کریں',
  deleteTitle: '{{name}} حذف کر دیں؟',
  deleteMessage: 'اس کی تفصیل، تصویر اور یاد دہانیاں بھی حذف ہو جائیں گی۔',
  detailsTitle: 'گیٹ کی تفصیل',
  detailsPrivacy:
    'یہ تفصیل اختیاری ہے۔ خود بخود محفوظ ہوتی ہے اور فون سے باہر نہیں جاتی۔',
  floorLabel: 'منزل',
  floor: {
    basement: 'تہ خانہ',
    ground: 'زمینی منزل',
    first: 'پہلی منزل',
    second: 'دوسری منزل',
    roof: 'چھت',
  },
  shoeRackLabel: 'جوتوں کے ریک کا نمبر',
  // Without the isolates, "12-3" is displayed as "3-12".
  shoeRackValue: 'جوتوں کا ریک\u00a0\u2068{{shoeRack}}\u2069',
  shoeRackTooLong: 'یہ بہت لمبا ہے۔ زیادہ سے زیادہ {{limit}} حروف لکھیں۔',
  photoLabel: 'ذاتی تصویر',
  photoDescription: 'اس گیٹ کی آپ کی لی ہوئی تصویر',
  removePhoto: 'تصویر ہٹائیں',
  scan: {
    title: 'بورڈ اسکین کریں',
    hint: 'کیمرا گیٹ کے نمبر کی طرف کریں۔',
    read: 'بورڈ پڑھیں',
    reading: 'پڑھا جا رہا ہے…',
    again: 'دوبارہ اسکین کریں',
    matchTitle: 'کیا بورڈ پر {{number}} لکھا ہے؟',
    noMatchTitle: 'گیٹ کا بورڈ نہیں پہچانا جا سکا',
    noMatchMessage:
      'قریب جائیں تاکہ صرف ایک گیٹ کا نمبر نظر آئے، یا فہرست سے چنیں۔',
    failedTitle: 'بورڈ نہیں پڑھا جا سکا',
    failedMessage:
      'کیمرا نہیں چلا یا تحریر نہیں پڑھی گئی۔ دوبارہ اسکین کریں یا فہرست سے چنیں۔',
    mosqueTitle: 'آپ کس مسجد میں ہیں؟',
    mosqueMessage: 'دونوں مساجد میں کئی گیٹوں کے نمبر ایک جیسے ہیں۔',
    unmappedCanSave:
      'اگر بورڈ پر یہی نمبر ہے تو آپ اسے پھر بھی محفوظ کر سکتے ہیں۔',
    unmappedRescan: 'کسی اور قریبی گیٹ کا بورڈ اسکین کریں۔',
    cameraTitle: 'اسکین کے لیے کیمرا درکار ہے',
    cameraReason:
      'یہ گیٹ کے بورڈ کا نمبر پڑھتا ہے۔ تصویر اسی فون پر پڑھی جاتی ہے اور پھر حذف ہو جاتی ہے۔',
  },
  manualPosition: {
    title: 'میرا مقام…',
    explanation:
      'اپنے قریب ترین بورڈ کا نمبر بتائیں۔ لوکیشن کی اجازت درکار نہیں، اور محفوظ گیٹ نہیں بدلے گا۔',
    scan: 'قریب ترین بورڈ اسکین کریں',
    confirm: 'میں اس گیٹ پر ہوں',
    marwah: 'مروہ',
    marwahDescription: 'جہاں عمرے کی سعی ختم ہوتی ہے',
  },
  share: {
    title: 'یہ گیٹ شیئر کریں',
    send: 'پیغام میں بھیجیں',
    message: 'ملنے کی جگہ: {{gate}}، {{mosque}}، {{city}}۔',
    codeLabel: 'اس گیٹ کا QR کوڈ',
    explanation:
      'جس کے پاس یہ ایپ ہو وہ فون کا کیمرا کوڈ کی طرف کر کے یہ گیٹ محفوظ کر لے۔ انٹرنیٹ درکار نہیں۔',
    failed: 'شیئرنگ نہیں کھل سکی۔ اس کے بجائے کوڈ دکھائیں۔',
  },
  link: {
    saveTitle: 'بھیجا گیا گیٹ محفوظ کریں؟',
    failedTitle: 'یہ لنک نہیں کھل سکتا',
    malformed: 'لنک ادھورا یا خراب ہے۔ بھیجنے والے سے گیٹ کا نمبر پوچھیں۔',
    unknownGate:
      'لنک والا گیٹ اس ایپ میں نہیں۔ بھیجنے والے سے گیٹ کا نمبر پوچھیں۔',
  },
};
