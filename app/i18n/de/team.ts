export const team = {
  members: "Mitglieder",
  role: "Rolle",
  role_admin: "Admin",
  role_coadmin: "Co-Admin",
  role_staff: "Personal",
  roleHint_admin: "Verwaltet Reservierungen, Tische und das Team.",
  roleHint_coadmin: "Verwaltet Reservierungen.",
  roleHint_staff: "Sieht Reservierungen und ruft Gäste an.",
  memberName: "Name",
  you: "%{name} (du)",
  invited: "Eingeladen",
  inviteMember: "Mitglied einladen",
  invite: "Einladen",
  codeFor: "Code für %{name}",
  newCode: "Neuen Code erstellen",
  removeMember: "Aus dem Team entfernen",
  removeDetail: "%{name} wird sofort abgemeldet und sieht keine Reservierungen mehr.",
  remove: "Entfernen",

  codeDetail:
    "Mit der Kamera scannen und ein Passwort wählen. Gilt für %{email}, einmal und %{days} Tage lang, und wird nur jetzt angezeigt.",
  qrCode: "QR-Code mit dem Link",
  copyLink: "Link kopieren",
  linkCopied: "Link ist kopiert",
  shareLink: "Link senden",
  localLink:
    "Dieser Link geht nur auf diesem Rechner. Öffne die App unter der Adresse, die auch die Handys erreichen.",
} as const;
