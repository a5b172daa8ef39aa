import type { account as german } from "../de/account";
import type { TranslationOf } from "../types";

export const account: TranslationOf<typeof german> = {
  signIn: "Giriş yap",
  signInLead: "Kim ne zaman geliyor, akşam ne kadar dolu?",
  signUp: "Mekân oluştur",
  toSignUp: "Yeni mekân kaydet",
  signOut: "Çıkış yap",
  email: "E-posta",
  password: "Şifre",
  newPasswordHint: "En az %{min} karakterli bir şifre belirle.",
  venueName: "Mekânın adı",
  serverAddress: "Sunucu adresi",
  haveCode: "Kodum var",
  code: "Kod",
  codeHint: "Kodu mekânından alırsın; şifreni unuttuğunda da.",

  signUpLead: "Davet mi edildin? O zaman bağlantını aç ya da geri dönüp kodunu kullan.",
  showPassword: "Göster",
  hidePassword: "Gizle",
  pasteLink: "Davet bağlantısını yapıştır",
  noLinkCopied: "Önce davetindeki bağlantıyı kopyala.",
  welcome: "Hoş geldin",
  joinLead: "Bir şifre belirle, içeridesin.",
  joinNow: "Başla",
  joinServerHint: "Şifren bu sunucuya gider. Yalnızca mekânına aitse devam et.",
  joinSignedIn: "Burada %{present} oturumu açık. %{invited} bağlantısını kullanmak için çıkış yap.",
  join_wrong_code: "Bu bağlantının süresi dolmuş ya da kullanılmış. Mekânından yenisini iste.",
  join_email_in_use:
    "Bu adres başka bir mekâna kayıtlı. O mekânı yanlışlıkla oluşturduysan ve boşsa, oradaki şifreni gir.",
  openInApp: "Telefon uygulamasında aç",
  account: "Hesap ve şifre",
  signOutHint:
    "Çıkış yapınca misafirler ve taslaklar bu cihazdan silinir. Sonra cihazı devredebilirsin.",
  presentPassword: "Mevcut şifre",
  newPassword: "Yeni şifre",
  replaceOwnPassword: "Şifreyi değiştir",
  changePasswordHint: "Diğer cihazlarındaki oturumlar kapanır.",
  passwordChanged: "Şifren değişti, diğer cihazlarındaki oturumlar kapandı.",
  passwordUnsure:
    "Sunucudan yanıt gelmedi. Yeniden dene: Mevcut şifre artık kabul edilmiyorsa yenisi geçerlidir.",
};
