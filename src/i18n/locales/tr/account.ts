import type {Translation} from '../../translation';
import type {account as english} from '../en/account';

export const account: Translation<typeof english, 'tr'> = {
  privacy: 'Gizlilik politikası',
  terms: 'Kullanım koşulları ve iletişim',
  delete: 'Hesabı sil',
  deleteTitle: 'Hesabınız silinsin mi?',
  deleteMessage:
    'İlanlarınız, fotoğraflarınız ve bildirimleriniz sunucudan silinir. Kayıtlı kapılar, hatırlatıcılar ve Kayıp Kartı da bu telefondan silinir. Pro’yu aldıysanız sizde kalır. Bu işlem geri alınamaz.',
  deleteConfirm: 'Her şeyi sil',
  deletion: {
    deleted: 'Hesabınız ve verileri silindi.',
    serverFailed:
      'Sunucuya ulaşılamadı, bu yüzden telefondan hiçbir şey silinmedi. Bağlantınızı kontrol edip tekrar deneyin.',
    phoneFailed:
      'Hesabınız sunucudan silindi, ancak bazı veriler hâlâ bu telefonda. Tekrar deneyin.',
  },
};
