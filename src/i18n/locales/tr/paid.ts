import type {Translation} from '../../translation';
import type {paid as english} from '../en/paid';

export const paid: Translation<typeof english, 'tr'> = {
  tierName: 'Pro',
  getPro: 'Pro’ya geç',
  needsPro: 'Pro’ya dâhil',
  payOnce: 'Bir kez ödeyin, hep kullanın',
  noSubscription: 'Abonelik yok. Süresi dolmaz.',
  priceUnavailable:
    'Mağazadan fiyat alınamadı. İnternet bağlantınızı kontrol edin.',
  alwaysFree:
    'Kapınızı bulmak, Yardım, bulunan eşyalar ve takvim her zaman ücretsizdir.',
  buy: 'Satın al',
  restore: 'Satın alımı geri yükle',
  restoreHint: 'Yeniden kurunca veya yeni telefonda',
  restoring: 'Mağazaya soruluyor…',
  continue: 'Devam et',
  unlockedTitle: 'Pro etkin',
  unlockedMessage:
    'Teşekkürler. Yeni telefonda aynı mağaza hesabıyla geri yükleyebilirsiniz.',
  textTooLong: 'Çok uzun. En fazla {{limit}} karakter yazın.',
  feature: {
    gates: {
      title: '{{limit}} kapıya kadar kayıt',
      message: 'Dilediğinizde aralarında geçin.',
    },
    reminders: {
      title: 'Hatırlatıcılar',
      message: 'Kapıya dönme vaktini kaçırmayın.',
    },
    lostCard: {
      title: 'Kayıp Kartı',
      message: 'Gönüllülerden beş dilde yardım isteyin.',
    },
    alerts: {
      title: 'Kayıp eşya bildirimleri',
      message:
        'Kaybınızı bildirin. İnternet varsa eşleşme, uygulama açıkken saniyeler içinde gelir. Kapalıyken 15 dakika veya daha uzun sürer.',
    },
  },
  outcome: {
    restored: 'Satın alımınız geri yüklendi.',
    alreadyOwned: 'Pro zaten sizin. Yeniden ücret alınmadı.',
    cancelled: 'Satın alma iptal edildi. Ücret alınmadı.',
  },
  problem: {
    pending: {
      title: 'Ödeme beklemede',
      message:
        'Mağaza ödemeyi veya onayı bekliyor. Ardından Pro kendiliğinden açılır; yeniden satın almayın.',
    },
    nothingToRestore: {
      title: 'Satın alım yok',
      message:
        'Bu mağaza hesabında Pro yok. Ödeme yaptığınız hesapla mağazaya girip tekrar deneyin.',
    },
    ownedWithoutReceipt: {
      title: 'Sipariş zaten var',
      message:
        'Pro siparişiniz mağazada, ancak ödeme onaylanmadı. Siparişe mağazadan bakın, sonra “Satın alımı geri yükle”ye dokunun.',
    },
    refused: {
      title: 'Satın alım geçersiz',
      message:
        'Mağaza makbuzuna göre ücret iade edilmiş veya alım Pro için değil. Kayıtlı kapılarınız duruyor.',
    },
    storeUnreachable: {
      title: 'Mağazaya ulaşılamadı',
      message:
        'İnternet bağlantınızı ve mağaza oturumunuzu kontrol edip tekrar deneyin. İki kez ücret alınmaz.',
    },
  },
  reminders: {
    title: 'Hatırlatıcılar',
    emptyTitle: 'Henüz hatırlatıcı yok',
    emptyMessage:
      'Kafilenizle bir kapıda mı buluşacaksınız? Saati seçin, telefonunuz internetsiz hatırlatsın.',
    needsGate:
      'Her hatırlatıcı kayıtlı bir kapıya bağlıdır. Önce bir kapı kaydedin.',
    add: 'Hatırlatıcı ekle',
    limitReached:
      'En fazla {{limit}} hatırlatıcı saklanır. Yenisi için birini silin.',
    newTitle: 'Yeni hatırlatıcı',
    editTitle: 'Hatırlatıcıyı düzenle',
    time: 'Zaman',
    inHalfHour: '30 dk sonra',
    inOneHour: '1 saat sonra',
    inTwoHours: '2 saat sonra',
    timeMissing: 'Hatırlatma zamanını seçin.',
    timeInPast: 'Bu saat geçti. İleri bir zaman seçin.',
    label: 'Başlık',
    labelHint: 'İsteğe bağlı. Örnek: Yatsıdan sonra kafileyle buluşma',
    gate: 'Kapı',
    defaultLabel: 'Kapınıza gitme vakti',
    notificationBody: '{{gate}}. Yolu görmek için dokunun.',
    on: 'Açık',
    off: 'Kapalı',
    passed: 'Zamanı geçti',
    deleteTitle: 'Hatırlatıcı silinsin mi?',
    exactAlarmsOff:
      '“Alarmlar ve hatırlatıcılar” iznini vermezseniz hatırlatıcılar bir saate kadar gecikebilir.',
    allowExactAlarms: 'Zamanında hatırlatmaya izin ver',
    deliveryNote:
      'Bazı telefonlar pil tasarrufu için hatırlatmayı geciktirir. Pay bırakın.',
    notificationsOff: 'Bildirimler kapalı',
    notificationsOffMessage: 'Bildirim izni olmadan hatırlatma gelmez.',
    requestNotifications: 'Bildirimleri ayarla',
    scheduleFailed: 'Hatırlatıcılar kayıtlı, ancak telefon bunları kuramadı.',
  },
  lostCard: {
    title: 'Kayıp Kartı',
    tile: 'Kayıp Kartı',
    line: 'Kayboldum. Lütfen beni bu kapıya götürün.',
    lineWithoutGate: 'Kayboldum. Lütfen yardım edin.',
    needsGate: 'Bir kapı kaydedin, bu kartta görünsün.',
    addDetails: 'Kafile başkanı ve otel ekle',
    editDetails: 'Kafile başkanını ve oteli düzenle',
    formTitle: 'Kart bilgileri',
    leaderContact: 'Kafile başkanı',
    leaderContactHint: 'Adı ve ülke koduyla telefon numarası.',
    willDial: 'Karttan aranacak numara: {{phoneNumbers}}',
    noPhoneNumber:
      'Aranacak tam bir numara yok. + ve ülke koduyla başlayın; başka sayılardan virgülle ayırın.',
    call: 'Kafile başkanını ara: {{phoneNumber}}',
    hotel: 'Otel',
    hotelHint: 'Adı, caddesi veya semti.',
    privacy:
      'İkisi de isteğe bağlıdır. Kartınızda görünür ve bu telefondan çıkmaz.',
  },
};
