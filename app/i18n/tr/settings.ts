import type { settings as german } from "../de/settings";
import type { TranslationOf } from "../types";

export const settings: TranslationOf<typeof german> = {
  language: "Dil",
  theme: "Tema",
  theme_light: "Açık",
  theme_dark: "Koyu",
  theme_system: "Sistem",
  capacities: "Masa kapasitesi",
  timezone: "Saat dilimi",
  timezoneHint: "Rezervasyon saatleri olduğu gibi kalır.",
  searchZones: "Şehir ara",
  noZones: "Bulunamadı. Başkentin İngilizce adını dene.",
  notifications: "Bildirimler",
  notifyNew: "Yeni rezervasyonlar",
  notifyCancel: "İptaller",
  notifyReminders: "30 ve 15 dakika önce hatırlatma",
  notificationsOff: "Bildirimler kapalı",
  allowNotifications: "Ayarlardan izin ver",
  allowInBrowser:
    "Tarayıcının site ayarlarından izin ver. Bu yalnızca HTTPS ile, iPhone'da ise yalnızca ana ekrandan açınca mümkün.",
  exactAlarmsHint: "“Alarmlar ve hatırlatıcılar” izni olmadan hatırlatmalar gecikebilir.",
  allowExactAlarms: "Tam zamanında hatırlatmaya izin ver",
};
