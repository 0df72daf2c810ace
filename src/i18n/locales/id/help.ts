import type {Translation} from '../../translation';
import type {help as english} from '../en/help';

export const help: Translation<typeof english, 'id'> = {
  title: 'Bantuan',
  stopTitle: 'Tersesat? Menepilah',
  stopMessage: 'Ikuti arus sampai tempat yang lengang. Jangan melawan arus.',
  askTitle: 'Tanya petugas atau pemandu',
  askMessage: 'Tunjukkan nomor pintu di atas.',
  askMessageNoGate: 'Tunjukkan gelang identitas atau kartu hotel Anda.',
  signTitle: 'Baca papan pintu terdekat',
  signMessage:
    'Beri tahu nomornya kepada rombongan, atau masukkan di “Saya di…” untuk melihat jalan kembali.',
  emergencyTitle: 'Sakit, terluka, atau dalam bahaya?',
  emergencyMessage: '{{number}} adalah nomor darurat di Makkah dan Madinah.',
  call: 'Telepon {{number}}',
};
