import type {Translation} from '../../translation';
import type {gates as english} from '../en/gates';

export const gates: Translation<typeof english, 'tr'> = {
  mosque: {
    makkah: 'Mescid-i Haram',
    madinah: 'Mescid-i Nebevi',
  },
  city: {
    makkah: 'Mekke',
    madinah: 'Medine',
  },
  properName: '{{nameEn}}',
  numberedName_one: 'Kapı\u00a0{{numbers}}',
  numberedName_other: 'Kapı\u00a0{{numbers}}',
  womenEntrance: 'Kadın girişi',
  wheelchairAccess: 'Tekerlekli sandalyeye uygun',
  yourGate: 'Kapınız',
  dialTitle: 'Kapıya giden yol',
  emptyTitle: 'Henüz kayıtlı kapı yok',
  emptyMessage:
    'Girdiğiniz kapıyı kaydedin. Dönüş yolunu internet olmadan gösterelim.',
  savedGateUnreadable: 'Kayıtlı kapınız okunamadı. Lütfen yeniden kaydedin.',
  scanAction: 'Tabelayı tara',
  pickAction: 'Kapı seç',
  saveGate: 'Yeni kapı',
  saveNumber: '{{number}} numaralı kapıyı kaydet',
  pickFromList: 'Listeden seç',
  pickTitle: 'Kapınızı seçin',
  searchLabel: 'Kapı numarası veya adı',
  noResultsTitle: 'Kapı bulunamadı',
  noResultsMessage:
    'Mescidi kontrol edin veya yalnızca tabeladaki numarayı yazın.',
  positionUnknown: 'Konum bilinmiyor',
  requestLocation: 'Konumumu kullan',
  locationAdvice: {
    granted: 'GPS aranıyor. Açık havada daha iyi çalışır.',
    requestable: 'Konum, yakındaki kapıları bulur ve bu telefondan çıkmaz.',
    blocked: 'Telefon ayarlarından bu uygulamaya konum izni verin.',
    approximate: 'Kapılar birbirine yakın. Ayarlardan tam konumu açın.',
    unavailable: 'GPS sinyali yok. Telefonda konum açık mı, kontrol edin.',
  },
  notOnMap: 'Haritamızda yok',
  unmappedTitle: 'Kapı {{number}} haritamızda yok',
  unmappedTryAnother:
    'Kapı {{number}} haritamızda yok. Yakındaki başka bir kapının numarasını yazın.',
  tieByDistance:
    'Sizi yakınındaki bir kapıya götüreceğiz. Şu an size en yakın kapı bu. Onaylayın veya başka birini seçin.',
  tieByNumber:
    'Sizi yakınındaki bir kapıya götüreceğiz. Bu kapının yalnızca numarası yakın; onaylamadan önce çevredeki tabelalara bakın.',
  confirmNear: '{{name}} yakınında',
  nearDoorway: '{{name}} yakınında',
  replaceTitle: 'Kayıtlı kapınız değişsin mi?',
  replaceMessage: '{{oldGate}} yerine {{newGate}} kaydedilecek.',
  replace: 'Değiştir',
  keepBoth: 'Pro ile ikisini de sakla',
  chooseReplacementTitle: 'Hangi kapının yerine geçsin?',
  chooseReplacementMessage:
    'En fazla {{limit}} kapı saklanır. {{newGate}} ile değiştirmek için birine dokunun.',
  savedGatesTitle: 'Kayıtlı kapılar',
  savedGatesHint:
    'Yolunu görmek için bir kapıya dokunun. Kayıtlı: {{used}} / {{limit}}.',
  switchGate: 'Başka kapıya geç',
  addGate: 'Kapı ekle',
  active: 'Etkin',
  deleteGate: 'Bu kapıyı sil',
  deleteNamed: 'Sil: {{name}}',
  deleteTitle: '{{name}} silinsin mi?',
  deleteMessage: 'Notları, fotoğrafı ve hatırlatıcıları da silinir.',
  detailsTitle: 'Kapı ayrıntıları',
  detailsPrivacy:
    'Bu notlar isteğe bağlıdır, kendiliğinden kaydedilir ve bu telefondan çıkmaz.',
  floorLabel: 'Kat',
  floor: {
    basement: 'Bodrum',
    ground: 'Zemin kat',
    first: '1. kat',
    second: '2. kat',
    roof: 'Teras',
  },
  shoeRackLabel: 'Ayakkabı rafı numarası',
  shoeRackValue: 'Ayakkabı rafı\u00a0{{shoeRack}}',
  shoeRackTooLong: 'Çok uzun. En fazla {{limit}} karakter yazın.',
  photoLabel: 'Özel fotoğraf',
  photoDescription: 'Bu kapı için çektiğiniz fotoğraf',
  removePhoto: 'Fotoğrafı kaldır',
  scan: {
    title: 'Kapı tabelasını tarayın',
    hint: 'Kamerayı kapı numarasına doğrultun.',
    read: 'Tabelayı oku',
    reading: 'Okunuyor…',
    again: 'Yeniden tara',
    matchTitle: 'Tabeladaki numara bu mu: {{number}}?',
    noMatchTitle: 'Kapı tabelası tanınmadı',
    noMatchMessage:
      'Yalnızca bir kapı numarası görünecek kadar yaklaşın veya listeden seçin.',
    failedTitle: 'Tabela okunamadı',
    failedMessage:
      'Kamera veya metin okuyucu çalışmadı. Yeniden tarayın veya listeden seçin.',
    mosqueTitle: 'Hangi mescittesiniz?',
    mosqueMessage: 'İki mescitte birçok kapı numarası aynıdır.',
    unmappedCanSave: 'Tabeladaki numara buysa yine de kaydedebilirsiniz.',
    unmappedRescan: 'Yakındaki başka bir kapının tabelasını tarayın.',
    cameraTitle: 'Tarama için kamera gerekli',
    cameraReason:
      'Kamera, tabeladaki kapı numarasını okur. Görüntü bu telefonda okunur ve ardından silinir.',
  },
  manualPosition: {
    title: 'Yerim…',
    explanation:
      'Size en yakın tabeladaki numarayı girin. Konum izni gerekmez, kayıtlı kapınız değişmez.',
    scan: 'En yakın tabelayı tara',
    confirm: 'Bu kapıdayım',
    marwah: 'Merve',
    marwahDescription: 'Umre sa’yinin bittiği yer',
  },
  share: {
    title: 'Bu kapıyı paylaş',
    send: 'Mesaj olarak gönder',
    message: 'Buluşma yeri: {{gate}}, {{mosque}}, {{city}}.',
    codeLabel: 'Bu kapının QR kodu',
    explanation:
      'Bu uygulamayı kullanan herkes telefon kamerasını koda tutarak kapıyı kaydedebilir. İnternet gerekmez.',
    failed: 'Paylaşım açılamadı. Bunun yerine kodu gösterin.',
  },
  link: {
    saveTitle: 'Paylaşılan kapı kaydedilsin mi?',
    failedTitle: 'Bu bağlantı açılamıyor',
    malformed: 'Bağlantı eksik veya bozuk. Kapı numarasını gönderene sorun.',
    unknownGate:
      'Bağlantıdaki kapıyı bu uygulama tanımıyor. Kapı numarasını gönderene sorun.',
  },
};
