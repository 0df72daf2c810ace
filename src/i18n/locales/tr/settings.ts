import type {Translation} from '../../translation';
import type {settings as english} from '../en/settings';

export const settings: Translation<typeof english, 'tr'> = {
  language: 'Dil',
  languageRestart:
    'Yazı yönü değişince uygulama yeniden başlar. Kayıtlı kapınız korunur.',
  datasetVersion: 'Kapı verileri {{version}}, ODbL lisansı',
  limits: {
    title: 'Bu uygulamanın bilmedikleri',
    unmappedTitle: 'Haritada olmayan kapılar',
    unmappedMessage:
      'Yerinde kontrol etmediğimiz bir gönüllü haritasından {{gateNumberCount}} kapı numarası biliyoruz. Mescitlerde daha fazlası var. Yine de her numara kaydedilebilir.',
    closuresTitle: 'Kapalı yollar',
    closuresMessage:
      'Kapılar ve yollar kalabalık, namaz ve inşaat nedeniyle kapanır. Her zaman görevlilere uyun.',
    floorsTitle: 'Katlar',
    floorsMessage:
      'Hangi katta olduğunuzu bilemeyiz. Rotalar binanın dışından, zemin seviyesinden geçer.',
    gpsTitle: 'Kapalı alanda GPS',
    gpsMessage:
      'İçeride konumunuz doğru görünse de çok sapabilir. Tabelalara güvenin ve “Yerim…” düğmesini kullanın.',
  },
};
