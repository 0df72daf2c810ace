import type {Translation} from '../../translation';
import type {account as english} from '../en/account';

export const account: Translation<typeof english, 'id'> = {
  privacy: 'Kebijakan privasi',
  terms: 'Ketentuan penggunaan dan kontak',
  delete: 'Hapus akun',
  deleteTitle: 'Hapus akun Anda?',
  deleteMessage:
    'Kiriman, foto, dan notifikasi Anda dihapus dari server kami. Pintu tersimpan, pengingat, dan Kartu Tersesat juga dihapus dari ponsel ini. Pro yang sudah dibeli tetap berlaku. Ini tidak dapat dibatalkan.',
  deleteConfirm: 'Hapus semuanya',
  deletion: {
    deleted: 'Akun dan data Anda sudah dihapus.',
    serverFailed:
      'Server tidak dapat dihubungi, jadi tidak ada yang dihapus dari ponsel ini. Periksa koneksi, lalu coba lagi.',
    phoneFailed:
      'Akun sudah dihapus dari server, tetapi sebagian data masih ada di ponsel ini. Coba lagi.',
  },
};
