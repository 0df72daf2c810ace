import type {Translation} from '../../translation';
import type {settings as english} from '../en/settings';

export const settings: Translation<typeof english, 'id'> = {
  language: 'Bahasa',
  languageRestart:
    'Aplikasi dimulai ulang saat arah tulisan berubah. Pintu Anda tetap tersimpan.',
  datasetVersion: 'Data pintu {{version}}, lisensi ODbL',
  limits: {
    title: 'Batasan aplikasi',
    unmappedTitle: 'Pintu yang belum dipetakan',
    unmappedMessage:
      'Kami mengenal {{gateNumberCount}} nomor pintu dari peta relawan yang belum kami periksa di lokasi. Pintunya lebih banyak dari itu. Nomor apa pun tetap bisa disimpan.',
    closuresTitle: 'Penutupan',
    closuresMessage:
      'Pintu dan jalur ditutup saat padat, salat, dan pembangunan. Selalu ikuti petugas.',
    floorsTitle: 'Lantai',
    floorsMessage:
      'Kami tidak tahu Anda di lantai berapa. Rute berada di luar gedung, di lantai dasar.',
    gpsTitle: 'GPS di bawah atap',
    gpsMessage:
      'Di dalam gedung, posisi bisa meleset jauh meski tampak akurat. Percayai papan dan gunakan “Saya di…”.',
  },
};
