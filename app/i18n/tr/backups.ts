import type { backups as german } from "../de/backups";
import type { TranslationOf } from "../types";

export const backups: TranslationOf<typeof german> = {
  backupsTitle: "Yedekleme",
  backupJustNow: "Son yedek: az önce",
  backupMinutesAgo: { one: "Son yedek: 1 dakika önce", other: "Son yedek: %{count} dakika önce" },
  backupHoursAgo: { one: "Son yedek: 1 saat önce", other: "Son yedek: %{count} saat önce" },
  backupDaysAgo: { one: "Son yedek: 1 gün önce", other: "Son yedek: %{count} gün önce" },
  backupNoneYet: "Henüz yedek yok",
  backupsOff: "Bu sunucu kendi yedeğini almıyor. Bu iş sunucuyu işletene ait.",
  backupsFailing:
    "Yedekleme başarısız oluyor. Lütfen sunucuyu kontrol ettir: “lounge doctor” nedenini söyler.",
  backupsSecondFolderFailing:
    "İkinci klasöre kopyalama başarısız oluyor. Lütfen sunucuyu kontrol ettir: “lounge doctor” nedenini söyler.",
  backupsDamaged:
    "Veritabanı hasarlı. Yeni kayıtlar artık yedeklenmiyor. Lütfen sunucuyu hemen kontrol ettir: “lounge doctor” ne yapılacağını söyler.",
};
