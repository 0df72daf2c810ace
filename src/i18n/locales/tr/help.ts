import type {Translation} from '../../translation';
import type {help as english} from '../en/help';

export const help: Translation<typeof english, 'tr'> = {
  title: 'Yardım',
  stopTitle: 'Kayboldunuz mu? Kenara geçin',
  stopMessage:
    'Sakin bir yere varana kadar kalabalıkla ilerleyin. Akışa karşı yürümeyin.',
  askTitle: 'Bir görevliye veya rehbere sorun',
  askMessage: 'Yukarıdaki kapı numarasını gösterin.',
  askMessageNoGate: 'Bilekliğinizi veya otel kartınızı gösterin.',
  signTitle: 'En yakın kapı tabelasını okuyun',
  signMessage:
    'Numarasını kafilenize söyleyin veya dönüş yolunu görmek için “Yerim…” bölümüne girin.',
  emergencyTitle: 'Hasta, yaralı veya tehlikede misiniz?',
  emergencyMessage: 'Mekke ve Medine’de acil durum numarası: {{number}}.',
  call: 'Acil ara: {{number}}',
};
