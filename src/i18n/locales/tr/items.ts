import type {Translation} from '../../translation';
import type {items as english} from '../en/items';

export const items: Translation<typeof english, 'tr'> = {
  category: {
    shoes: 'Ayakkabı',
    bag: 'Çanta',
    phone: 'Telefon',
    wallet: 'Cüzdan',
    keys: 'Anahtar',
    document: 'Belge',
    clothing: 'Giysi',
    other: 'Başka eşya',
  },
  colour: {
    black: 'Siyah',
    white: 'Beyaz',
    grey: 'Gri',
    brown: 'Kahverengi',
    beige: 'Bej',
    red: 'Kırmızı',
    orange: 'Turuncu',
    yellow: 'Sarı',
    green: 'Yeşil',
    blue: 'Mavi',
    purple: 'Mor',
    pink: 'Pembe',
    gold: 'Altın',
    silver: 'Gümüş',
    other: 'Başka renk',
  },
  status: {
    queued: 'Sırada',
    refused: 'Gönderilmedi',
    waiting: 'Sahibini bekliyor',
    returned: 'Teslim edildi',
    removed: 'Yayından kalktı',
    open: 'Aranıyor',
    found: 'Bulundu',
    closed: '30 gün sonra kapandı',
    newMatch: 'Yeni',
    nearbyMatch: 'Kaybolduğu yere yakın',
  },
  feed: {
    title: 'Bulunanlar',
    reportFound: 'Bulunan eşya bildir',
    reportLost: 'Eşyam kayboldu',
    anyGate: 'Tüm kapılar',
    anyCategory: 'Tüm eşyalar',
    emptyTitle: 'Burada henüz eşya yok',
    emptyMessage: 'Kapıdaki görevliye de sorun. Her eşya için ilan verilmez.',
    clearFilters: 'Tümünü göster',
    refusedNotice: 'Bir ilanda sorun var',
    refusedAdvice: 'Nedenini görün ve düzeltin',
  },
  list: {
    lastUpdated: 'Son güncelleme: {{time}}',
    failedTitle: 'Sunucuyla bağlantı yok',
    failedMessage: 'İnterneti kontrol edip tekrar deneyin.',
    retryHint: 'Liste eski. Yenilemek için dokunun.',
    loadMore: 'Devamını yükle',
  },
  item: {
    title: 'Bulunan eşya',
    photo: 'Fotoğraf: {{title}}',
    posted: 'İlan: {{time}}',
    askGuard: 'Bu kapıdaki görevliye sorun ve fotoğrafı gösterin.',
    guide: 'Yolu göster',
    unknownGate:
      'Bu kapı henüz haritanızda yok. Görmek için uygulamayı güncelleyin.',
    returnedMessage: 'Bu eşya sahibine teslim edildi.',
    staleMessage: 'Sunucuyla bağlantı yok. Bu ilan değişmiş olabilir.',
    goneTitle: 'Bu ilan artık yayında değil',
    goneMessage: 'Silinmiş ya da üzerinden 14 günden fazla geçmiş.',
  },
  moderation: {
    report: 'Şikâyet et',
    reportTitle: 'Bu ilanda sorun ne?',
    reason: {
      showsPerson: 'Bir kişi görünüyor',
      personalData: 'Kişisel bilgi görünüyor',
      offensive: 'Uygunsuz içerik',
      spam: 'Asılsız ya da reklam',
      other: 'Başka bir neden',
    },
    reported:
      'Teşekkürler. İlanı inceleyeceğiz; size bir daha gösterilmeyecek.',
    block: 'İlan vereni engelle',
    blockTitle: 'Bu kişi engellensin mi?',
    blockMessage:
      'Kaybettiğiniz eşyayla eşleşse bile ilanlarını bir daha görmezsiniz. Bu işlem geri alınamaz.',
    blockConfirm: 'Engelle',
    blocked: 'İlan veren engellendi.',
    failed: 'Gönderilemedi. Bağlantınızı kontrol edip tekrar deneyin.',
  },
  form: {
    foundTitle: 'Bulunan eşya bildir',
    lostTitle: 'Kayıp eşya bildir',
    editTitle: 'İlanı düzenle',
    submit: 'Gönder',
    guardAdvice: 'Eşyayı yanınıza almayın. Kapıdaki görevliye bırakın.',
    photoLabel: 'Fotoğraf',
    photoHint:
      'Yalnızca eşya görünsün, insan olmasın. Cüzdan, telefon ve belge kapalı ya da ters dursun.',
    keepPhoto: 'Önceki fotoğraf kalsın',
    privacyAdvice:
      'Ad, numara veya kart görünmesin diye kapalı ya da ters çevrilmiş hâlde çekin.',
    categoryLabel: 'Eşya nedir?',
    colourLabel: 'Renk',
    foundGateLabel: 'Bırakıldığı kapı',
    nearestGateHint: 'Size en yakın kapı bu. Tabeladaki numarayı kontrol edin.',
    chooseGate: 'Kapı seçin',
    noteLabel: 'Not (isteğe bağlı)',
    noteHint: 'Herkes okuyabilir. Bağlantı veya telefon numarası yazmayın.',
    lostAdvice:
      'Bu tür ve renkte bir eşya bildirilince size haber veririz. Arama 30 gün sonra kapanır; yeniden açabilirsiniz.',
    lostSaved: 'Kaydedildi. “İlanlarım” sayfasından izleyebilirsiniz.',
    lostAtLabel: 'Ne zaman kayboldu?',
    lostAtHint:
      'Yalnızca bu zamandan sonraki ilanlar eşleşir. Emin değilseniz daha erken bir zaman seçin.',
    lostAt: {hourAgo: '1 saat önce', today: 'Bugün', yesterday: 'Dün'},
    mosqueLabel: 'Nerede kayboldu?',
    lostGateLabel: 'En yakın kapı (isteğe bağlı)',
    noGate: 'Emin değilim',
    descriptionLabel: 'Açıklama (isteğe bağlı)',
    descriptionHint: 'Yalnızca siz görürsünüz.',
  },
  terms: {
    title: 'İlk ilanınızdan önce',
    message:
      'Yalnızca eşya paylaşın: insan, kişisel bilgi, reklam veya uygunsuz içerik olmasın. Kullanım koşullarına uymayan ilanlar kaldırılır, ilanı veren yasaklanabilir.',
    read: 'Kullanım koşullarını oku',
    accept: 'Kabul et ve devam et',
  },
  myPosts: {
    title: 'İlanlarım',
    kind: {found: 'Bulunan eşya', lost: 'Kayıp eşya'},
    emptyTitle: 'Henüz ilanınız yok',
    emptyMessage: 'Bulunan ve kayıp eşya ilanlarınız burada görünür.',
    queuedMessage:
      'Bu telefona kaydedildi. Uygulama açıkken internet gelince gönderilir.',
    markReturned: 'Sahibi aldı',
    markWaiting: 'Henüz alınmadı',
    markResolved: 'Buldum',
    reopen: 'Yeniden ara',
    discardChanges: 'Değişikliği geri al',
    deleteTitle: 'Bu ilan silinsin mi?',
    deleteMessage: '{{title}}. Bu işlem geri alınamaz.',
    deleteConfirm: 'İlanı sil',
  },
  matches: {
    title: 'Olası eşleşmeler',
    show: 'Olası eşleşme: {{matchCount}}',
    newCount_one: '{{count}} yeni eşleşme',
    newCount_other: '{{count}} yeni eşleşme',
    notificationTitle: 'Kaybettiğiniz eşya bu olabilir',
    channelName: 'Kayıp eşya eşleşmeleri',
    emptyTitle: 'Henüz eşleşme yok',
    emptyMessage:
      'Aramayı sürdürüyoruz. Mescidin kayıp eşya bürosuna da sorun.',
    endedTitle: 'Bu arama sona erdi',
    notificationsOffMessage:
      'Yeni eşleşmeleri yalnızca uygulamayı açınca görürsünüz.',
  },
  errors: {
    photoRequired: 'Eşyanın fotoğrafını ekleyin.',
    photoChecking: 'Fotoğraf kontrol ediliyor…',
    photoShowsFace: 'Fotoğrafta yalnızca eşya olmalı',
    photoCheckFailed:
      'Fotoğraf kontrol edilemedi, bu yüzden gönderilemez. Tekrar deneyin veya başka fotoğraf kullanın.',
    photoMissing:
      'Fotoğraf artık bu telefonda yok. İlanı düzenleyip yeniden ekleyin.',
    photoInvalid:
      'Fotoğraf okunamadı. İlanı düzenleyip başka fotoğraf kullanın.',
    photoTooLarge:
      'Fotoğraf çok büyük. İlanı düzenleyip başka fotoğraf kullanın.',
    requestTooLarge: 'İlan çok büyük. Düzenleyip başka fotoğraf kullanın.',
    categoryRequired: 'Eşyanın türünü seçin.',
    colourRequired: 'Bir renk seçin.',
    gateRequired: 'Eşyanın bırakıldığı kapıyı seçin.',
    lostAtRequired: 'Ne zaman kaybolduğunu seçin.',
    lostAtInFuture:
      'Bu zaman henüz gelmedi. Telefonun saatini kontrol edip daha erken bir zaman seçin.',
    textTooLong: 'Metin çok uzun. Kısaltın.',
    textContainsLink:
      'Bağlantıyı veya e-posta adresini silin. Notlar herkese açıktır ve bağlantılar dolandırıcılıkta kullanılır.',
    textContainsPhoneNumber:
      'Telefon numarasını veya uzun numarayı silin. Bu notu herkes okuyabilir.',
    textContainsInvalidCharacter:
      'Metinde geçersiz bir karakter var. Yeniden yazın.',
    doorwayNotInMosque:
      'Sunucu bu kapıyı tanımıyor. Yakındaki başka bir kapıyı seçin.',
    entitlementRequired:
      'Kayıp eşya bildirimleri Pro’ya dâhildir. Ayarlar’dan satın alımı geri yükleyip tekrar deneyin.',
    receiptUnverifiable:
      'Satın alım doğrulanamadı. Ayarlar’dan geri yükleyip tekrar deneyin.',
    purchasePending: 'Mağaza ödemenizi henüz tamamlamadı. Daha sonra deneyin.',
    tooManyLostItems:
      'Çok fazla açık kayıp ilanınız var. Birini kapatın veya silin, sonra tekrar deneyin.',
    accountBanned: 'Bu hesap artık ilan veremez.',
    itemRemoved:
      'Bu ilanın süresi dolmuş veya ilan kaldırılmış; değiştirilemez.',
    notFound: 'Bu ilan artık sunucuda yok. Silebilirsiniz.',
    unknown:
      'Sunucu bunu kabul etmedi. Bilgileri kontrol edin veya uygulamayı güncelleyin.',
  },
};
