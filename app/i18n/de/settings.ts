export const settings = {
  language: "Sprache",
  theme: "Darstellung",
  theme_light: "Hell",
  theme_dark: "Dunkel",
  theme_system: "System",
  capacities: "Tischkapazität",
  timezone: "Zeitzone",
  timezoneHint: "Die Uhrzeiten der Reservierungen bleiben, wie sie sind.",
  searchZones: "Stadt suchen",
  noZones: "Nichts gefunden. Versuch es mit dem englischen Namen der Hauptstadt.",
  notifications: "Benachrichtigungen",
  notifyNew: "Neue Reservierungen",
  notifyCancel: "Stornierungen",
  notifyReminders: "Erinnerungen 30 und 15 Minuten vorher",
  notificationsOff: "Benachrichtigungen aus",
  allowNotifications: "In den Einstellungen erlauben",
  allowInBrowser:
    "Erlaube sie in den Website-Einstellungen des Browsers. Das geht nur über HTTPS, und auf dem iPhone nur vom Home-Bildschirm aus.",
  exactAlarmsHint:
    "Ohne die Berechtigung „Wecker und Erinnerungen“ können Erinnerungen zu spät kommen.",
  allowExactAlarms: "Pünktliche Erinnerungen erlauben",
} as const;
