import type { notifications as german } from "../de/notifications";
import type { TranslationOf } from "../types";

export const notifications: TranslationOf<typeof german> = {
  notification_new: "Yeni rezervasyon: %{name}",
  notification_cancelled: "İptal edildi: %{name}",
  notification_reminder30: "30 dakika sonra: %{name}",
  notification_reminder15: "15 dakika sonra: %{name}",
  notificationSummary: "%{count} rezervasyon bildirimi",
};
