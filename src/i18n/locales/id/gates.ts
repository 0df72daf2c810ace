import type {Translation} from '../../translation';
import type {gates as english} from '../en/gates';

export const gates: Translation<typeof english, 'id'> = {
  mosque: {
    makkah: 'Masjidil Haram',
    madinah: 'Masjid Nabawi',
  },
  city: {
    makkah: 'Makkah',
    madinah: 'Madinah',
  },
  properName: '{{nameEn}}',
  numberedName_other: 'Pintu {{numbers}}',
  womenEntrance: 'Pintu wanita',
  wheelchairAccess: 'Akses kursi roda',
  yourGate: 'Pintu Anda',
  dialTitle: 'Jalan ke pintu',
  emptyTitle: 'Belum ada pintu tersimpan',
  emptyMessage:
    'Simpan pintu tempat Anda masuk. Kami memandu Anda kembali tanpa internet.',
  savedGateUnreadable:
    'Pintu tersimpan Anda tidak terbaca. Silakan simpan lagi.',
  scanAction: 'Pindai papan',
  pickAction: 'Pilih pintu',
  saveGate: 'Pintu baru',
  saveNumber: 'Simpan pintu {{number}}',
  pickFromList: 'Pilih dari daftar',
  pickTitle: 'Pilih pintu Anda',
  searchLabel: 'Nomor atau nama pintu',
  noResultsTitle: 'Pintu tidak ditemukan',
  noResultsMessage: 'Periksa masjidnya, atau ketik nomor pada papan saja.',
  positionUnknown: 'Posisi tidak diketahui',
  requestLocation: 'Gunakan lokasi saya',
  locationAdvice: {
    granted: 'Mencari GPS. Sinyal terbaik di tempat terbuka.',
    requestable:
      'Lokasi hanya dipakai di ponsel ini, untuk mencari pintu terdekat.',
    blocked: 'Izinkan lokasi untuk aplikasi ini di setelan ponsel.',
    approximate: 'Pintu saling berdekatan. Aktifkan lokasi akurat di setelan.',
    unavailable: 'Tidak ada sinyal GPS. Pastikan lokasi ponsel aktif.',
  },
  notOnMap: 'Tidak ada di peta kami',
  unmappedTitle: 'Pintu {{number}} tidak ada di peta kami',
  unmappedTryAnother:
    'Pintu {{number}} tidak ada di peta kami. Gunakan nomor pintu lain di dekatnya.',
  tieByDistance:
    'Kami akan memandu Anda ke pintu di dekatnya. Pintu ini paling dekat dengan Anda sekarang. Konfirmasi atau pilih yang lain.',
  tieByNumber:
    'Kami akan memandu Anda ke pintu di dekatnya. Pintu ini hanya dekat nomornya, jadi periksa papan di sekitar sebelum konfirmasi.',
  confirmNear: 'Letaknya dekat {{name}}',
  nearDoorway: 'Dekat {{name}}',
  replaceTitle: 'Ganti pintu tersimpan?',
  replaceMessage: '{{newGate}} akan menggantikan {{oldGate}}.',
  replace: 'Ganti',
  keepBoth: 'Simpan keduanya dengan Pro',
  chooseReplacementTitle: 'Pintu mana yang diganti?',
  chooseReplacementMessage:
    'Anda dapat menyimpan {{limit}} pintu. Ketuk satu untuk menggantinya dengan {{newGate}}.',
  savedGatesTitle: 'Pintu tersimpan',
  savedGatesHint:
    'Ketuk pintu untuk dipandu ke sana. {{used}} dari {{limit}} tersimpan.',
  switchGate: 'Beralih pintu',
  addGate: 'Tambah pintu',
  active: 'Aktif',
  deleteGate: 'Hapus pintu ini',
  deleteNamed: 'Hapus {{name}}',
  deleteTitle: 'Hapus {{name}}?',
  deleteMessage: 'Catatan, foto, dan pengingatnya ikut terhapus.',
  detailsTitle: 'Detail pintu',
  detailsPrivacy:
    'Catatan ini opsional, tersimpan otomatis, dan tidak keluar dari ponsel.',
  floorLabel: 'Lantai',
  floor: {
    basement: 'Bawah tanah',
    ground: 'Lantai dasar',
    first: 'Lantai 1',
    second: 'Lantai 2',
    roof: 'Atap',
  },
  shoeRackLabel: 'Nomor rak sandal',
  shoeRackValue: 'Rak sandal\u00a0{{shoeRack}}',
  shoeRackTooLong: 'Terlalu panjang. Maksimal {{limit}} karakter.',
  photoLabel: 'Foto pribadi',
  photoDescription: 'Foto pintu yang Anda ambil',
  removePhoto: 'Hapus foto',
  scan: {
    title: 'Pindai papan pintu',
    hint: 'Arahkan kamera ke nomor pintu.',
    read: 'Baca papan',
    reading: 'Membaca…',
    again: 'Pindai lagi',
    matchTitle: 'Apakah papan bertuliskan {{number}}?',
    noMatchTitle: 'Papan pintu tidak dikenali',
    noMatchMessage:
      'Mendekatlah hingga hanya satu nomor pintu terlihat, atau pilih dari daftar.',
    failedTitle: 'Papan tidak terbaca',
    failedMessage:
      'Kamera atau pembaca teks tidak berfungsi. Pindai lagi atau pilih dari daftar.',
    mosqueTitle: 'Anda di masjid mana?',
    mosqueMessage: 'Banyak nomor pintu yang sama di kedua masjid.',
    unmappedCanSave: 'Jika itu nomor pada papan, Anda tetap bisa menyimpannya.',
    unmappedRescan: 'Pindai papan pintu lain di dekatnya.',
    cameraTitle: 'Kamera diperlukan untuk memindai',
    cameraReason:
      'Kamera membaca nomor pada papan pintu. Gambar dibaca di ponsel ini, lalu dihapus.',
  },
  manualPosition: {
    title: 'Saya di…',
    explanation:
      'Masukkan nomor pada papan terdekat. Izin lokasi tidak diperlukan, dan pintu tersimpan Anda tidak berubah.',
    scan: 'Pindai papan terdekat',
    confirm: 'Saya di pintu ini',
    marwah: 'Marwah',
    marwahDescription: 'Tempat sai umrah berakhir',
  },
  share: {
    title: 'Bagikan pintu ini',
    send: 'Kirim sebagai pesan',
    message: 'Kita bertemu di {{gate}}, {{mosque}}, {{city}}.',
    codeLabel: 'Kode QR pintu ini',
    explanation:
      'Pengguna aplikasi ini cukup mengarahkan kamera ponsel ke kode untuk menyimpan pintu ini. Tanpa internet.',
    failed: 'Menu berbagi tidak terbuka. Tunjukkan kodenya saja.',
  },
  link: {
    saveTitle: 'Simpan pintu yang dibagikan ini?',
    failedTitle: 'Tautan ini tidak dapat dibuka',
    malformed:
      'Tautan tidak lengkap atau rusak. Tanyakan nomor pintu kepada pengirim.',
    unknownGate:
      'Tautan menyebut pintu yang tidak dikenal aplikasi ini. Tanyakan nomor pintu kepada pengirim.',
  },
};
