import type { notifications as german } from "../de/notifications";
import type { TranslationOf } from "../types";

export const notifications: TranslationOf<typeof german> = {
  notification_new: "Yeni rezervasyon: %{name}",
  notification_round: "Yeni haftalık rezervasyon: %{name}",
  notification_cancelled: "İptal edildi: %{name}",
  notification_reminder30: "30 dakika sonra: %{name}",
  notification_reminder15: "15 dakika sonra: %{name}",
  notification_reminders: "15 ve 30 dakika sonra: %{name}",
  notifiedParties: "%{count} rezervasyon",
  notifiedNew: "%{count} yeni rezervasyon",
  notifiedRound: "her hafta, ilki %{when}",
  channel_new: "Yeni rezervasyonlar",
  channel_cancelled: "İptaller",
  channel_reminders: "Hatırlatmalar",

  thisDevice: "Bu cihaz",
  keepScreenOn: "Ekranı açık tut",
  keepScreenOnHint: "Girişteki tablet için, uygulama açık olduğu sürece.",
  onShift: "Vardiyada",
  onShiftHint:
    "Yeni rezervasyonları ekran kapalıyken de bildirir. Uygulamayı açtığında başlar, saat 06:00'da biter.",
  shiftOffer: "Yeni rezervasyonlar ekran kapalıyken de bildirilsin mi?",
  acceptShift: "Bildirilsin",
  declineShift: "Gerek yok",
  endShift: "Vardiyayı bitir",
  shiftOffline: "Çevrimdışı: yeni rezervasyonlar şu an ulaşmıyor",
  nobodyExpected: "Beklenen kimse kalmadı",
};
