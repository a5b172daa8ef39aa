import type { common as german } from "../de/common";
import type { TranslationOf } from "../types";

export const common: TranslationOf<typeof german> = {
  back: "Geri",
  close: "Kapat",
  cancel: "Vazgeç",
  save: "Kaydet",
  saved: "Kaydedildi",
  edit: "Düzenle",
  delete: "Sil",
  retry: "Tekrar dene",
  copy: "Kopyala",
  copied: "Kopyalandı",
  notCopied: "Kopyalanamadı",
  loading: "Yükleniyor…",
  decrease: "%{label}: azalt",
  increase: "%{label}: artır",
  offline: "Çevrimdışı",
  offlineDetail: "Şu an değişiklik yapılamıyor",
  crashTitle: "Bir şeyler ters gitti",
  crashDetail: "Kayıtlı rezervasyonlar bundan etkilenmedi.",

  dashboard: "Genel bakış",
  calendar: "Takvim",
  settings: "Ayarlar",
  team: "Ekip",
  reservation: "Rezervasyon",
  reservations: "Rezervasyonlar",
};
