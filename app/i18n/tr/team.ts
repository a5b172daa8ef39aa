import type { team as german } from "../de/team";
import type { TranslationOf } from "../types";

export const team: TranslationOf<typeof german> = {
  members: "Üyeler",
  role: "Rol",
  role_admin: "Yönetici",
  role_coadmin: "Yardımcı yönetici",
  role_staff: "Personel",
  roleHint_admin: "Rezervasyonları, masaları ve ekibi yönetir.",
  roleHint_coadmin: "Rezervasyonları yönetir.",
  roleHint_staff: "Rezervasyonları görür ve misafirleri arar.",
  memberName: "Ad",
  you: "%{name} (sen)",
  invited: "Davet edildi",
  inviteMember: "Üye davet et",
  invite: "Davet et",
  codeFor: "%{name} için kod",
  newCode: "Yeni kod oluştur",
  newCodeHint: "Unutulan şifre ya da kaybolan davet için.",
  removeMember: "Ekipten çıkar",
  removeDetail: "%{name} için oturum hemen kapanır; rezervasyonları artık göremez.",
  remove: "Çıkar",

  codeDetail:
    "Kamerayla tarayıp bir şifre belirlemek yeterli. %{email} için tek kullanımlıktır, %{days} gün geçerlidir ve yalnızca şimdi gösterilir.",
  qrCode: "Bağlantının QR kodu",
  copyLink: "Bağlantıyı kopyala",
  linkCopied: "Bağlantı kopyalandı",
  shareLink: "Bağlantıyı gönder",
  localLink:
    "Bu bağlantı yalnızca bu bilgisayarda çalışır. Uygulamayı telefonların da ulaştığı adresten aç.",
};
