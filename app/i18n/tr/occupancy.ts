import type { occupancy as german } from "../de/occupancy";
import type { TranslationOf } from "../types";

export const occupancy: TranslationOf<typeof german> = {
  occupancy: "Doluluk",
  percent: "%%{value}",
  tables: "masa",
  guestsWord: { one: "kişi", other: "kişi" },
  guestsHere: "%{count} burada",
  guests: { one: "%{count} kişi", other: "%{count} kişi" },
  tablesArrived: "%{count} geldi",
  tablesExpected: "%{count} bekleniyor",
  tablesFree: "%{count} boş",
  tablesOver: "%{count} fazla",
  tablesFull: "dolu",
  tablesNone: "yok",
  spokenTables: "%{capacity} masadan %{occupied} tanesi dolu",
  spokenGuests: {
    one: "%{count} misafirden %{here} kişi burada",
    other: "%{count} misafirden %{here} kişi burada",
  },
  noCapacities: "Masa kapasiteleri henüz belirlenmedi",
  setCapacities: "Kapasiteleri belirle",
  showCard: "Doluluğu göster",
  asOf: "Son güncelleme",
  dayFailed: "Bu tarih yüklenemedi",
  dayNotCached: "Bu tarih cihazda kayıtlı değil",
  freeFrom: "en erken %{time}",
  freeNever: "boş yok",
  freeWalkInHint: "Rezervasyonsuz misafir ekle",
  peakLine: "% günlük kayıtları sayar · en çok %{held}/%{capacity} (%{time})",
  noCapacitiesNext:
    "Misafirlerin genelde ne kadar kaldığını da girersen masaların ne zaman boşalacağını görürsün.",
};
