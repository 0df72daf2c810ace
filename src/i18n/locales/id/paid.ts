import type {Translation} from '../../translation';
import type {paid as english} from '../en/paid';

export const paid: Translation<typeof english, 'id'> = {
  tierName: 'Pro',
  getPro: 'Dapatkan Pro',
  needsPro: 'Tersedia di Pro',
  payOnce: 'Sekali bayar, untuk selamanya',
  noSubscription: 'Tanpa langganan dan tanpa batas waktu.',
  priceUnavailable:
    'Harga dari toko belum diterima. Periksa koneksi internet Anda.',
  alwaysFree:
    'Panduan ke pintu, Bantuan, barang temuan, dan kalender selalu gratis.',
  buy: 'Beli Pro',
  restore: 'Pulihkan pembelian',
  restoreHint: 'Setelah instal ulang atau ganti ponsel',
  restoring: 'Memeriksa ke toko…',
  continue: 'Lanjutkan',
  unlockedTitle: 'Pro sudah aktif',
  unlockedMessage:
    'Terima kasih. Di ponsel baru, pulihkan dengan akun toko yang sama.',
  textTooLong: 'Terlalu panjang. Maksimal {{limit}} karakter.',
  feature: {
    gates: {
      title: 'Simpan hingga {{limit}} pintu',
      message: 'Beralih antarpintu kapan saja.',
    },
    reminders: {
      title: 'Pengingat',
      message: 'Tahu kapan harus kembali ke pintu.',
    },
    lostCard: {
      title: 'Kartu Tersesat',
      message: 'Minta bantuan relawan dalam lima bahasa.',
    },
    alerts: {
      title: 'Notifikasi barang hilang',
      message:
        'Laporkan barang Anda. Dengan internet, kabar kecocokan tiba dalam hitungan detik saat aplikasi terbuka, dan 15 menit atau lebih saat tertutup.',
    },
  },
  outcome: {
    restored: 'Pembelian Anda sudah dipulihkan.',
    alreadyOwned: 'Anda sudah memiliki Pro dan tidak ditagih lagi.',
    cancelled: 'Pembelian dibatalkan. Anda tidak ditagih.',
  },
  problem: {
    pending: {
      title: 'Pembayaran tertunda',
      message:
        'Toko menunggu pembayaran atau persetujuan. Setelah itu Pro aktif sendiri, jadi tidak perlu membeli lagi.',
    },
    nothingToRestore: {
      title: 'Tidak ada pembelian',
      message:
        'Akun toko ini belum memiliki Pro. Masuk ke toko dengan akun yang dipakai membayar, lalu coba lagi.',
    },
    ownedWithoutReceipt: {
      title: 'Sudah dipesan',
      message:
        'Pesanan Pro Anda ada di toko, tetapi pembayarannya belum dikonfirmasi. Periksa di toko, lalu ketuk “Pulihkan pembelian”.',
    },
    refused: {
      title: 'Pembelian tidak berlaku',
      message:
        'Menurut bukti dari toko, dananya sudah dikembalikan atau bukan untuk Pro. Pintu tersimpan Anda tetap ada.',
    },
    storeUnreachable: {
      title: 'Toko tidak terhubung',
      message:
        'Pastikan internet aktif dan Anda sudah masuk ke toko, lalu coba lagi. Anda tidak akan membayar dua kali.',
    },
  },
  reminders: {
    title: 'Pengingat',
    emptyTitle: 'Belum ada pengingat',
    emptyMessage:
      'Janji bertemu rombongan di pintu? Atur waktunya, ponsel akan mengingatkan tanpa internet.',
    needsGate:
      'Setiap pengingat menuju pintu tersimpan, jadi simpan pintu dahulu.',
    add: 'Tambah pengingat',
    limitReached:
      'Anda dapat menyimpan {{limit}} pengingat. Hapus satu untuk menambah.',
    newTitle: 'Pengingat baru',
    editTitle: 'Ubah pengingat',
    time: 'Waktu',
    inHalfHour: '30 menit lagi',
    inOneHour: '1 jam lagi',
    inTwoHours: '2 jam lagi',
    timeMissing: 'Pilih waktu pengingat.',
    timeInPast: 'Waktu itu sudah lewat. Pilih yang akan datang.',
    label: 'Judul',
    labelHint: 'Opsional. Contoh: Kumpul rombongan setelah Isya',
    gate: 'Pintu',
    defaultLabel: 'Saatnya menuju pintu Anda',
    notificationBody: '{{gate}}. Ketuk untuk melihat jalannya.',
    on: 'Aktif',
    off: 'Mati',
    passed: 'Sudah lewat',
    deleteTitle: 'Hapus pengingat ini?',
    exactAlarmsOff:
      'Pengingat di ponsel ini bisa terlambat hingga satu jam sebelum Anda mengizinkan “Alarm & pengingat”.',
    allowExactAlarms: 'Izinkan pengingat tepat waktu',
    deliveryNote:
      'Sebagian ponsel menunda pengingat demi hemat baterai. Atur lebih awal.',
    notificationsOff: 'Notifikasi mati',
    notificationsOffMessage:
      'Pengingat tidak muncul sebelum notifikasi diizinkan.',
    requestNotifications: 'Atur notifikasi',
    scheduleFailed:
      'Pengingat tersimpan, tetapi ponsel ini gagal menjadwalkannya.',
  },
  lostCard: {
    title: 'Kartu Tersesat',
    tile: 'Tersesat',
    line: 'Saya tersesat. Tolong antar saya ke pintu ini.',
    lineWithoutGate: 'Saya tersesat. Tolong bantu saya.',
    needsGate: 'Simpan pintu agar tampil di kartu ini.',
    addDetails: 'Tambah ketua dan hotel',
    editDetails: 'Ubah ketua rombongan dan hotel',
    formTitle: 'Detail kartu',
    leaderContact: 'Ketua rombongan',
    leaderContactHint: 'Nama dan nomor telepon, dengan kode negara.',
    willDial: 'Kartu akan menelepon {{phoneNumbers}}',
    noPhoneNumber:
      'Belum ada nomor lengkap untuk ditelepon. Awali dengan + dan kode negara, dan pisahkan dari angka lain dengan koma.',
    call: 'Telepon ketua rombongan di {{phoneNumber}}',
    hotel: 'Hotel',
    hotelHint: 'Namanya, serta jalan atau kawasannya.',
    privacy:
      'Keduanya opsional, tampil di kartu Anda, dan tidak keluar dari ponsel.',
  },
};
