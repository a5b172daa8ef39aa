import type { failures as german } from "../de/failures";
import type { TranslationOf } from "../types";

export const failures: TranslationOf<typeof german> = {
  failure_unreachable: "Sunucuya ulaşılamıyor.",
  failure_bad_request: "Sunucu isteği anlayamadı.",
  failure_wrong_password: "E-posta ya da şifre yanlış.",
  failure_wrong_code: "Kod yanlış, süresi dolmuş ya da kullanılmış.",
  failure_code_required: "Davet edildin. Lütfen kodunu gir.",
  failure_unauthenticated: "Oturumun kapatıldı.",
  failure_forbidden: "Bunun için yetkin yok.",
  failure_no_venue: "Henüz bir mekâna bağlı değilsin. Davet iste ya da yeni bir mekân oluştur.",
  failure_signup_closed: "Bu sunucu yeni mekân kabul etmiyor.",
  failure_not_found: "Bu kayıt artık yok.",
  failure_email_in_use: "Bu e-posta adresi zaten kullanılıyor.",
  failure_id_in_use: "Bu rezervasyon kaydedilemiyor. Lütfen yeniden oluştur.",
  failure_changed: "Biri bunu az önce değiştirdi.",
  failure_too_large: "Girilen metin çok uzun.",
  failure_unsupported_type: "Sunucu bu veri biçimini tanımıyor.",
  failure_invalid: "Lütfen girdiklerini kontrol et.",
  failure_last_admin: "En az bir yönetici gerekli.",
  failure_rate_limited: "Çok fazla deneme yapıldı. Lütfen birkaç dakika bekle.",
  failure_internal: "Beklenmeyen bir hata oluştu. Tekrar dene.",
  failure_unavailable: "Sunucu şu an hazır değil. Birazdan tekrar dene.",
};
