export const account = {
  signIn: "Anmelden",
  signInLead: "Wer kommt wann, und wie voll wird es?",
  signUp: "Lounge anlegen",
  toSignUp: "Neue Lounge registrieren",
  signOut: "Abmelden",
  email: "E-Mail",
  password: "Passwort",
  newPasswordHint: "Wähle ein Passwort mit mindestens %{min} Zeichen.",
  venueName: "Name der Lounge",
  serverAddress: "Server-Adresse",
  haveCode: "Ich habe einen Code",
  code: "Code",
  codeHint: "Du bekommst ihn von deiner Lounge, auch wenn du dein Passwort vergessen hast.",

  signUpLead:
    "Du wurdest eingeladen? Dann öffne deinen Link, oder geh zurück und nimm deinen Code.",
  showPassword: "Zeigen",
  hidePassword: "Verbergen",
  pasteLink: "Einladungslink einfügen",
  noLinkCopied: "Kopiere zuerst den Link aus deiner Einladung.",
  welcome: "Willkommen",
  joinLead: "Nur noch ein Passwort, dann bist du drin.",
  joinNow: "Loslegen",
  joinServerHint:
    "Dein Passwort geht an diesen Server. Mach nur weiter, wenn er zu deiner Lounge gehört.",
  joinSignedIn:
    "Hier ist %{present} angemeldet. Melde dich ab, um den Link für %{invited} zu nutzen.",
  join_wrong_code:
    "Dieser Link ist abgelaufen oder schon benutzt. Lass dir von deiner Lounge einen neuen geben.",
  join_email_in_use:
    "Diese Adresse gehört schon zu einer anderen Lounge. Hast du die aus Versehen angelegt und ist sie leer, gib ihr Passwort ein.",
  openInApp: "In der Handy-App öffnen",
  account: "Konto und Passwort",
  signOutHint:
    "Beim Abmelden werden Gäste und Entwürfe von diesem Gerät gelöscht. Dann kannst du es weitergeben.",
  presentPassword: "Bisheriges Passwort",
  newPassword: "Neues Passwort",
  replaceOwnPassword: "Passwort ändern",
  changePasswordHint: "Deine anderen Geräte werden dabei abgemeldet.",
  passwordChanged: "Dein Passwort ist geändert, und deine anderen Geräte sind abgemeldet.",
  passwordUnsure:
    "Keine Antwort vom Server. Versuch es noch einmal: Stimmt das bisherige Passwort dann nicht mehr, gilt schon das neue.",
} as const;
