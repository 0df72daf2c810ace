import type {Translation} from '../../translation';
import type {items as english} from '../en/items';

export const items: Translation<typeof english, 'id'> = {
  category: {
    shoes: 'Alas kaki',
    bag: 'Tas',
    phone: 'Ponsel',
    wallet: 'Dompet',
    keys: 'Kunci',
    document: 'Dokumen',
    clothing: 'Pakaian',
    other: 'Barang lain',
  },
  colour: {
    black: 'Hitam',
    white: 'Putih',
    grey: 'Abu-abu',
    brown: 'Cokelat',
    beige: 'Krem',
    red: 'Merah',
    orange: 'Oranye',
    yellow: 'Kuning',
    green: 'Hijau',
    blue: 'Biru',
    purple: 'Ungu',
    pink: 'Merah muda',
    gold: 'Emas',
    silver: 'Perak',
    other: 'Warna lain',
  },
  status: {
    queued: 'Dalam antrean',
    refused: 'Tidak terkirim',
    waiting: 'Menunggu pemilik',
    returned: 'Dikembalikan',
    removed: 'Tidak tampil lagi',
    open: 'Sedang dicari',
    found: 'Sudah ketemu',
    closed: 'Ditutup setelah 30 hari',
    newMatch: 'Baru',
    nearbyMatch: 'Dekat tempat hilang',
  },
  feed: {
    title: 'Temuan',
    reportFound: 'Laporkan temuan',
    reportLost: 'Barang saya hilang',
    anyGate: 'Semua pintu',
    anyCategory: 'Semua jenis',
    emptyTitle: 'Belum ada temuan di sini',
    emptyMessage:
      'Tanyakan juga kepada penjaga pintu. Tidak semua temuan dilaporkan.',
    clearFilters: 'Tampilkan semua',
    refusedNotice: 'Ada kiriman yang gagal',
    refusedAdvice: 'Lihat alasannya, lalu perbaiki',
  },
  list: {
    lastUpdated: 'Terakhir diperbarui {{time}}',
    failedTitle: 'Tidak terhubung ke server',
    failedMessage: 'Periksa koneksi internet, lalu coba lagi.',
    retryHint: 'Gagal memperbarui. Ketuk untuk coba lagi.',
    loadMore: 'Muat lagi',
  },
  item: {
    title: 'Barang temuan',
    photo: 'Foto: {{title}}',
    posted: 'Dikirim {{time}}',
    askGuard: 'Tanyakan kepada penjaga pintu ini, dan tunjukkan fotonya.',
    guide: 'Pandu saya ke sana',
    unknownGate:
      'Pintu ini belum ada di peta Anda. Perbarui aplikasi untuk melihatnya.',
    returnedMessage: 'Barang ini sudah dikembalikan kepada pemiliknya.',
    staleMessage:
      'Tidak terhubung ke server. Kiriman ini mungkin sudah berubah.',
    goneTitle: 'Kiriman ini tidak tersedia lagi',
    goneMessage: 'Kiriman sudah dihapus atau berumur lebih dari 14 hari.',
  },
  moderation: {
    report: 'Adukan kiriman',
    reportTitle: 'Apa masalah kiriman ini?',
    reason: {
      showsPerson: 'Ada orang di foto',
      personalData: 'Ada data pribadi',
      offensive: 'Tidak pantas',
      spam: 'Palsu atau iklan',
      other: 'Alasan lain',
    },
    reported:
      'Terima kasih. Kiriman akan kami tinjau dan tidak tampil lagi untuk Anda.',
    block: 'Blokir pengirim',
    blockTitle: 'Blokir pengirim ini?',
    blockMessage:
      'Kirimannya tidak akan tampil lagi, meskipun cocok dengan barang Anda yang hilang. Ini tidak dapat dibatalkan.',
    blockConfirm: 'Blokir',
    blocked: 'Pengirim diblokir.',
    failed: 'Tidak terkirim. Periksa koneksi, lalu coba lagi.',
  },
  form: {
    foundTitle: 'Laporkan temuan',
    lostTitle: 'Laporkan kehilangan',
    editTitle: 'Ubah kiriman',
    submit: 'Kirim',
    guardAdvice: 'Jangan bawa barangnya. Titipkan kepada penjaga pintu.',
    photoLabel: 'Foto',
    photoHint:
      'Barangnya saja, tanpa orang. Dompet, ponsel, dan dokumen harus tertutup atau terbalik.',
    keepPhoto: 'Pakai foto sebelumnya',
    privacyAdvice:
      'Foto dalam keadaan tertutup atau terbalik, agar nama, nomor, dan kartu tidak terlihat.',
    categoryLabel: 'Barang apa?',
    colourLabel: 'Warna',
    foundGateLabel: 'Pintu tempat dititipkan',
    nearestGateHint:
      'Pintu ini paling dekat dengan Anda. Periksa nomor pada papannya.',
    chooseGate: 'Pilih pintu',
    noteLabel: 'Catatan (opsional)',
    noteHint: 'Dapat dibaca semua orang. Tanpa tautan atau nomor telepon.',
    lostAdvice:
      'Kami memberi tahu Anda jika ada temuan dengan jenis dan warna ini. Pencarian ditutup setelah 30 hari dan dapat dibuka lagi.',
    lostSaved: 'Tersimpan. Pantau di “Kiriman saya”.',
    lostAtLabel: 'Kapan hilangnya?',
    lostAtHint:
      'Hanya temuan setelah waktu ini yang dicocokkan. Jika ragu, pilih waktu lebih awal.',
    lostAt: {hourAgo: '1 jam lalu', today: 'Hari ini', yesterday: 'Kemarin'},
    mosqueLabel: 'Di mana hilangnya?',
    lostGateLabel: 'Pintu terdekat (opsional)',
    noGate: 'Saya tidak yakin',
    descriptionLabel: 'Keterangan (opsional)',
    descriptionHint: 'Hanya Anda yang dapat membacanya.',
  },
  terms: {
    title: 'Sebelum kiriman pertama',
    message:
      'Kirim barang saja: tanpa orang, data pribadi, iklan, atau hal yang tidak pantas. Kiriman yang melanggar ketentuan penggunaan kami hapus, dan pengirimnya dapat diblokir.',
    read: 'Baca ketentuan penggunaan',
    accept: 'Setuju dan lanjutkan',
  },
  myPosts: {
    title: 'Kiriman saya',
    kind: {found: 'Temuan', lost: 'Kehilangan'},
    emptyTitle: 'Belum ada kiriman',
    emptyMessage: 'Laporan temuan dan kehilangan Anda tampil di sini.',
    queuedMessage:
      'Tersimpan di ponsel ini. Dikirim saat aplikasi terbuka dan ada internet.',
    markReturned: 'Sudah diambil',
    markWaiting: 'Belum diambil',
    markResolved: 'Tandai ketemu',
    reopen: 'Cari lagi',
    discardChanges: 'Batalkan perubahan',
    deleteTitle: 'Hapus kiriman ini?',
    deleteMessage: '{{title}}. Ini tidak dapat dibatalkan.',
    deleteConfirm: 'Hapus kiriman',
  },
  matches: {
    title: 'Mungkin cocok',
    show: 'Mungkin cocok: {{matchCount}}',
    newCount_other: '{{count}} kecocokan baru',
    notificationTitle: 'Mungkin ini barang Anda yang hilang',
    channelName: 'Kecocokan barang hilang',
    emptyTitle: 'Belum ada yang cocok',
    emptyMessage:
      'Kami terus mencari. Tanyakan juga ke kantor barang hilang di masjid.',
    endedTitle: 'Pencarian ini sudah berakhir',
    notificationsOffMessage:
      'Kecocokan baru hanya terlihat saat Anda membuka aplikasi.',
  },
  errors: {
    photoRequired: 'Tambahkan foto barangnya.',
    photoChecking: 'Memeriksa foto…',
    photoShowsFace: 'Foto hanya boleh menampilkan barang',
    photoCheckFailed:
      'Foto tidak dapat diperiksa, jadi tidak bisa dikirim. Coba lagi atau pakai foto lain.',
    photoMissing:
      'Fotonya tidak ada lagi di ponsel ini. Ubah kiriman dan tambahkan lagi.',
    photoInvalid: 'Foto tidak terbaca. Ubah kiriman dan pakai foto lain.',
    photoTooLarge: 'Foto terlalu besar. Ubah kiriman dan pakai foto lain.',
    requestTooLarge: 'Kiriman terlalu besar. Ubah dan pakai foto lain.',
    categoryRequired: 'Pilih jenis barangnya.',
    colourRequired: 'Pilih warnanya.',
    gateRequired: 'Pilih pintu tempat barang dititipkan.',
    lostAtRequired: 'Pilih waktu hilangnya.',
    lostAtInFuture:
      'Waktu itu belum tiba. Periksa jam ponsel, lalu pilih waktu lebih awal.',
    textTooLong: 'Teks terlalu panjang. Persingkat.',
    textContainsLink:
      'Hapus tautan atau alamat email. Catatan bersifat publik, dan tautan sering dipakai untuk menipu.',
    textContainsPhoneNumber:
      'Hapus nomor telepon atau nomor panjang lainnya. Catatan ini dapat dibaca semua orang.',
    textContainsInvalidCharacter:
      'Ada karakter yang tidak dapat dikirim. Ketik ulang teksnya.',
    doorwayNotInMosque:
      'Server tidak mengenal pintu ini. Pilih pintu lain di dekatnya.',
    entitlementRequired:
      'Notifikasi barang hilang tersedia di Pro. Pulihkan pembelian di Setelan, lalu coba lagi.',
    receiptUnverifiable:
      'Pembelian tidak dapat diverifikasi. Pulihkan di Setelan, lalu coba lagi.',
    purchasePending:
      'Toko belum menyelesaikan pembayaran Anda. Coba lagi nanti.',
    tooManyLostItems:
      'Terlalu banyak barang yang sedang dicari. Selesaikan atau hapus satu, lalu coba lagi.',
    accountBanned: 'Akun ini tidak dapat mengirim lagi.',
    itemRemoved:
      'Kiriman ini kedaluwarsa atau sudah dihapus, jadi tidak dapat diubah.',
    notFound: 'Kiriman ini tidak ada lagi di server. Anda dapat menghapusnya.',
    unknown: 'Server tidak menerimanya. Periksa isinya atau perbarui aplikasi.',
  },
};
