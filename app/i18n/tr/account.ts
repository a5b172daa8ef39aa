import type { account as german } from "../de/account";
import type { TranslationOf } from "../types";

export const account: TranslationOf<typeof german> = {
  signIn: "Giriş yap",
  signInLead: "Kim geliyor, saat kaçta, akşam ne kadar dolu.",
  signUp: "Mekân oluştur",
  signUpLead: "Davet mi edildin? O zaman geri dön ve kodunla giriş yap.",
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
};
