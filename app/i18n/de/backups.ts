export const backups = {
  backupsTitle: "Datensicherung",
  backupJustNow: "Letzte Sicherung: gerade eben",
  backupMinutesAgo: {
    one: "Letzte Sicherung: vor 1 Minute",
    other: "Letzte Sicherung: vor %{count} Minuten",
  },
  backupHoursAgo: {
    one: "Letzte Sicherung: vor 1 Stunde",
    other: "Letzte Sicherung: vor %{count} Stunden",
  },
  backupDaysAgo: {
    one: "Letzte Sicherung: vor 1 Tag",
    other: "Letzte Sicherung: vor %{count} Tagen",
  },
  backupNoneYet: "Noch keine Sicherung",
  backupsOff: "Dieser Server sichert nicht selbst. Das übernimmt, wer ihn betreibt.",
  backupsFailing:
    "Die Sicherung schlägt fehl. Bitte den Server prüfen lassen: „lounge doctor“ nennt den Grund.",
  backupsSecondFolderFailing:
    "Die Kopie in den zweiten Ordner schlägt fehl. Bitte den Server prüfen lassen: „lounge doctor“ nennt den Grund.",
  backupsDamaged:
    "Die Datenbank ist beschädigt. Neue Einträge werden nicht mehr gesichert. Bitte den Server sofort prüfen lassen: „lounge doctor“ sagt, was zu tun ist.",
} as const;
