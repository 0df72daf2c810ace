import type {PageText} from '../pageText';

export const tr: PageText = {
  direction: 'ltr',
  appName: 'Pilgrim Gate Finder',
  contactHeading: 'Bize ulaşın',
  contactFallback:
    'Uygulamanın mağaza sayfasındaki geliştirici adresine yazın.',
  pages: {
    privacy: {
      title: 'Gizlilik politikası',
      sections: [
        [
          'Telefonunuzda kalanlar',
          'Konumunuz, kayıtlı kapılarınız, hatırlatıcılarınız ve Kayıp Kartınız bize hiçbir zaman gönderilmez. Kapı tabelaları telefonda okunur, fotoğraflardaki yüz denetimi de telefonda yapılır.',
        ],
        [
          'Sakladıklarımız',
          'Adınızı, telefon numaranızı veya e-posta adresinizi istemeyiz. Hesabınız rastgele bir tanımlayıcıdır. Bununla birlikte dilinizi, bulunan ve kayıp eşya ilanlarınızı, bunların fotoğraflarını, eşleşme bildirimlerinizi, şikâyet ve engellemelerinizi ve satın alma makbuzunuzu saklarız. Konum ve kamera bilgileri her fotoğraftan silinir. Kötüye kullanımı sınırlamak için ağ adresinizden üretilen bir kodu bir saatten kısa süre tutarız.',
        ],
        [
          'Başkalarının gördükleri',
          'Bulunan eşya ilanı herkese açıktır: fotoğrafı, kategorisi, rengi, notu, kapısı ve zamanı. İlanı kimin verdiği gösterilmez. Diğer kullanıcılar kayıp ilanlarınızı ve bildirimlerinizi göremez. Reklam göstermeyiz ve verilerinizi satmayız.',
        ],
        [
          'Diğer şirketler',
          'Uygulama, tabelaları okumak ve yüzleri algılamak için Google ML Kit kullanır. ML Kit, Google’a cihaz bilgileri ve bir kurulum tanımlayıcısıyla birlikte kullanım ve performans ölçümleri gönderir. Görüntülerinizi göndermez. Ödemeyi Apple veya Google alır; kartınızı hiçbir zaman görmeyiz.',
        ],
        [
          'Saklama süresi',
          'Bulunan eşya ilanı 14 gün sonra başkalarına gösterilmez ve fotoğrafı silinir. Yayımlanmayan fotoğraf 24 saat sonra silinir. Kayıp ilanı 30 gün sonra kapanır. Bir ilanı silmek, metnini ve fotoğrafını siler. Diğer her şey, Ayarlar’dan hesabınızı silene kadar saklanır.',
        ],
      ],
    },
    terms: {
      title: 'Kullanım koşulları',
      sections: [
        [
          'Yönlendirmenin sınırları',
          'Yol tarifi, topluluk harita verilerine ve telefonunuzun konumuna dayanır; ikisi de hatalı olabilir. Kapının tabelasını okuyun, mescit görevlilerinin talimatlarına uyun ve asla kalabalığın tersine yürümeyin. Bu uygulama Haremeyn’in resmî bir hizmeti veya bir acil durum hizmeti değildir.',
        ],
        [
          'Bulunan eşyalar',
          'Bulduğunuz eşyayı kapıdaki görevliye bırakın. Eşyaları biz saklamayız; bir ilanın doğru olduğunu veya eşyanın geri verileceğini garanti edemeyiz. İlan vererek fotoğrafı ve notu diğer kullanıcılara göstermemize izin vermiş olursunuz.',
        ],
        [
          'Paylaşılması yasak olanlar',
          'Fotoğraflarda yalnızca eşya bulunmalıdır. İnsan fotoğrafı, kişisel bilgi, bağlantı, telefon numarası, reklam ya da yanlış, saldırgan veya yasa dışı içerik paylaşmayın. Sakıncalı içeriğe ve tacize izin verilmez.',
        ],
        [
          'Şikâyet ve kaldırma',
          'İlanın sayfasından ilanı şikâyet edebilir veya ilan sahibini engelleyebilirsiniz. Şikâyetleri inceleriz; haber vermeden ilanı kaldırabilir ve sahibini yasaklayabiliriz.',
        ],
        [
          'Satın alma',
          'Ücretli özellikler bir kez satın alınır ve süresi dolmaz. Ödeme ve iadeleri uygulama mağazanız yürütür. Eşleşme bildirimleri ağ bağlantısı gerektirir ve uygulama kapalıyken gecikebilir.',
        ],
      ],
    },
    accountDeletion: {
      title: 'Hesabınızı silin',
      sections: [
        [
          'Nasıl silinir',
          'İnternete bağlıyken Pilgrim Gate Finder’ı açın, Ayarlar’a gidin, hesabı silmeyi seçin ve onaylayın. Hesabınızda ad veya e-posta adresi bulunmadığından onu yalnızca telefonunuzdaki uygulama tanıyabilir.',
        ],
        [
          'Neler silinir',
          'Tanımlayıcınız, ilanlarınız, fotoğraflarınız, bildirimleriniz, şikâyetleriniz, engellemeleriniz ve satın alma makbuzunuz sunucumuzdan hemen silinir. Yedeklerdeki kopyalar 30 gün içinde yok olur. Satın alımınızı daha sonra mağazadan geri yükleyebilirsiniz.',
        ],
        [
          'Neleri tutarız',
          'Bir hesap yasaklandıysa veya bir satın alma iade edildiyse, o kurulumu ya da satın almayı tanıyan bir kodu ve tarihi tutarız.',
        ],
        [
          'Uygulama artık sizde yoksa',
          'Bulunan eşya ilanlarınız 14 gün sonra kalkar ve fotoğrafları silinir. Bir ilanın daha erken kaldırılması için kapısını, tarihini ve açıklamasını bize gönderin.',
        ],
      ],
    },
  },
};
