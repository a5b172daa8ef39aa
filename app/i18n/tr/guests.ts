import type { guests as german } from "../de/guests";
import type { TranslationOf } from "../types";

export const guests: TranslationOf<typeof german> = {
  findBookings: "Rezervasyon bul",
  findByNameOrNumber: "İsim veya numara",
  findHint: "İsmin bir kısmı veya numaranın son haneleri yeterli.",
  findOffline: "Çevrimdışı: yalnızca cihazda kayıtlı günlere bakılıyor.",
  clearSearch: "Yazıyı temizle",
  nothingFound: "“%{text}” için sonuç yok",
  nothingFoundHint: "İsmin başını veya numaradan üç haneyi dene.",
  moreFound: "Başka sonuçlar da olabilir. İsmin veya numaranın devamını yaz.",
  comingBookings: "Yaklaşan rezervasyonlar",
  pastBookings: "Geçmiş rezervasyonlar",
  foundGuests: "Misafirler",
  showEarlierBookings: "Daha eskileri göster (%{count})",

  guestPage: "Misafir",
  openGuestPage: "Misafirin sayfası",
  guestNeedsConnection: "Misafirin sayfası için bağlantı gerekiyor.",
  guestGone: "Bu misafir artık kayıtlı değil.",
  guestFigure_visits: "Ziyaret",
  guestFigure_noShows: "Gelmedi",
  guestFigure_cancellations: "İptal",
  guestCount_visits: { one: "%{count} ziyaret", other: "%{count} ziyaret" },
  guestCount_noShows: { one: "%{count} kez gelmedi", other: "%{count} kez gelmedi" },
  guestCount_cancellations: { one: "%{count} iptal", other: "%{count} iptal" },
  noVisitYet: "Henüz ziyaret yok",
  lastVisitOn: "Son ziyaret: %{date}",
  guestNoteHint: "Misafirde kalır ve her rezervasyonunda görünür.",
  guestNoteExample: "örn. fındık alerjisi, hep 4 numaralı masa",
  guestNoteTooLong: "En fazla %{max} karakter",
  guestNoteChanged: "Bu arada biri notu değiştirdi: “%{note}”",
  saveGuestNote: "Notu kaydet",
  guestNoteUnsaved: "Misafir notu henüz kaydedilmedi.",
  bookAgain: "Yeniden rezervasyon yap",

  eraseGuest: "Misafiri sil",
  eraseGuestQuestion: "%{name} kalıcı olarak silinsin mi?",
  eraseGuestDetail: "İsim, numara ve tüm notlar bütün cihazlardan silinir. Bu işlem geri alınamaz.",
  eraseGuestComing: {
    one: "Yaklaşan %{count} rezervasyon silinir.",
    other: "Yaklaşan %{count} rezervasyon silinir.",
  },
  eraseGuestPast: {
    one: "Geçmiş %{count} rezervasyon isimsiz olarak sayılmaya devam eder.",
    other: "Geçmiş %{count} rezervasyon isimsiz olarak sayılmaya devam eder.",
  },
  eraseGuestForGood: "Kalıcı olarak sil",
  guestWasErased: "Misafir silindi.",

  keepGuests: "Misafir verilerini sakla",
  keepGuestsAlways: "Süresiz",
  keepGuestsMonths: { one: "%{count} ay", other: "%{count} ay" },
  keepGuestsFor: "Son rezervasyondan sonra",
  keepGuestsHint:
    "Bu süreden sonra misafirin ismi, numarası ve notları silinir. Rezervasyonları isimsiz olarak sayılmaya devam eder.",
  guestsDueNone: "Şu anda hiçbir misafiri etkilemiyor.",
  guestsDue: {
    one: "Bu seçimle şimdi %{count} misafir kalıcı olarak silinir.",
    other: "Bu seçimle şimdi %{count} misafir kalıcı olarak silinir.",
  },
  saveAndErase: "Kaydet ve sil",
};
