import type {PageText} from '../pageText';

export const id: PageText = {
  direction: 'ltr',
  appName: 'Pilgrim Gate Finder',
  contactHeading: 'Hubungi kami',
  contactFallback:
    'Kirim pesan ke alamat pengembang yang tercantum di halaman aplikasi di toko aplikasi Anda.',
  pages: {
    privacy: {
      title: 'Kebijakan privasi',
      sections: [
        [
          'Yang tetap di ponsel Anda',
          'Lokasi, pintu tersimpan, pengingat, dan Kartu Tersesat Anda tidak pernah dikirim kepada kami. Pembacaan papan pintu dan pemeriksaan wajah pada foto dilakukan di ponsel.',
        ],
        [
          'Yang kami simpan',
          'Kami tidak meminta nama, nomor telepon, atau email Anda. Akun Anda berupa pengenal acak. Bersamanya kami menyimpan bahasa, kiriman barang temuan dan barang hilang beserta fotonya, pemberitahuan kecocokan, laporan dan daftar blokir, serta bukti pembelian Anda. Data lokasi dan kamera dihapus dari setiap foto. Untuk membatasi penyalahgunaan, kami menyimpan kode yang dibuat dari alamat jaringan Anda selama kurang dari satu jam.',
        ],
        [
          'Yang dilihat orang lain',
          'Kiriman barang temuan bersifat publik: foto, kategori, warna, catatan, pintu, dan waktunya. Pengirimnya tidak ditampilkan. Pengguna lain tidak dapat melihat kiriman barang hilang atau pemberitahuan Anda. Kami tidak menampilkan iklan dan tidak menjual data Anda.',
        ],
        [
          'Perusahaan lain',
          'Aplikasi ini memakai Google ML Kit untuk membaca papan dan mendeteksi wajah. ML Kit mengirim metrik penggunaan dan kinerja ke Google, beserta informasi perangkat dan pengenal pemasangan. Gambar Anda tidak dikirim. Pembayaran ditangani Apple atau Google, dan kami tidak pernah melihat kartu Anda.',
        ],
        [
          'Lama penyimpanan',
          'Setelah 14 hari, kiriman barang temuan tidak lagi ditampilkan kepada orang lain dan fotonya dihapus. Foto yang tidak jadi diterbitkan dihapus setelah 24 jam. Kiriman barang hilang ditutup setelah 30 hari. Menghapus kiriman akan menghapus teks dan fotonya. Data lainnya disimpan sampai Anda menghapus akun di Pengaturan.',
        ],
      ],
    },
    terms: {
      title: 'Ketentuan penggunaan',
      sections: [
        [
          'Panduan memiliki batas',
          'Petunjuk arah berasal dari data peta komunitas dan posisi ponsel Anda, dan keduanya bisa keliru. Bacalah papan pintu, ikuti arahan petugas masjid, dan jangan pernah berjalan melawan arus jemaah. Aplikasi ini bukan layanan resmi dua masjid suci dan bukan layanan darurat.',
        ],
        [
          'Barang temuan',
          'Titipkan barang yang Anda temukan kepada penjaga pintu. Kami tidak menyimpan barang, dan tidak menjamin bahwa kiriman akurat atau barang akan kembali. Dengan mengirim, Anda mengizinkan kami menampilkan foto dan catatan itu kepada pengguna lain.',
        ],
        [
          'Yang tidak boleh dikirim',
          'Foto hanya boleh menampilkan benda. Jangan mengirim foto orang, data pribadi, tautan, nomor telepon, iklan, atau apa pun yang palsu, menyinggung, atau melanggar hukum. Konten tidak pantas dan perilaku kasar tidak ditoleransi.',
        ],
        [
          'Laporan dan penghapusan',
          'Anda dapat melaporkan kiriman atau memblokir pengirimnya dari halaman kiriman. Kami meninjau laporan, dan dapat menghapus kiriman serta melarang pengirimnya tanpa pemberitahuan.',
        ],
        [
          'Pembelian Anda',
          'Fitur berbayar dibeli satu kali dan tidak kedaluwarsa. Pembayaran dan pengembalian dana ditangani toko aplikasi Anda. Pemberitahuan kecocokan memerlukan jaringan, dan bisa terlambat saat aplikasi ditutup.',
        ],
      ],
    },
    accountDeletion: {
      title: 'Hapus akun Anda',
      sections: [
        [
          'Cara menghapus',
          'Saat tersambung ke internet, buka Pilgrim Gate Finder, masuk ke Pengaturan, pilih hapus akun, lalu konfirmasi. Akun Anda tidak memiliki nama atau email, sehingga hanya aplikasi di ponsel Anda yang dapat mengenalinya.',
        ],
        [
          'Yang dihapus',
          'Pengenal, kiriman, foto, pemberitahuan, laporan, daftar blokir, dan bukti pembelian Anda langsung dihapus dari server kami. Salinan cadangan hilang dalam 30 hari. Setelah itu Anda dapat memulihkan pembelian dari toko aplikasi.',
        ],
        [
          'Yang tetap kami simpan',
          'Jika akun pernah dilarang atau dana pembelian dikembalikan, kami menyimpan kode untuk mengenali pemasangan atau pembelian itu, beserta tanggalnya.',
        ],
        [
          'Jika aplikasinya sudah tidak ada',
          'Kiriman barang temuan Anda hilang dan fotonya dihapus setelah 14 hari. Untuk menghapus kiriman lebih cepat, kirimkan pintu, tanggal, dan keterangannya kepada kami.',
        ],
      ],
    },
  },
};
