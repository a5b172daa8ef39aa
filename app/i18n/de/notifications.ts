export const notifications = {
  notification_new: "Neue Reservierung: %{name}",
  notification_cancelled: "Storniert: %{name}",
  notification_reminder30: "In 30 Minuten: %{name}",
  notification_reminder15: "In 15 Minuten: %{name}",
  notificationSummary: "%{count} Meldungen zu Reservierungen",
} as const;
