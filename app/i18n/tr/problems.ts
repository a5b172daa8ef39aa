import type { problems as german } from "../de/problems";
import type { TranslationOf } from "../types";

export const problems: TranslationOf<typeof german> = {
  problem_required: "Bu alanı doldur.",
  problem_invalid: "Bu değer geçersiz.",
  problem_email: "Geçerli bir e-posta adresi gir.",
  problem_phone: "%{min} ile %{max} hane arasında bir numara gir.",
  problem_phone_characters: "Yalnızca numarayı gir. Gerisini nota yaz.",
  problem_two_numbers: "Burada iki numara var. İkincisini nota yaz.",
  problem_has_extension: "Dahili numarayı nota yaz.",
  problem_zero_country_code: "Ülke kodu 0 ile başlamaz. Artı işaretini kaldır.",
  problem_cut_number: "Bu numarayı bir tablo programı kısaltmış. Rakamlar eksik.",
  problem_range: "%{min} ile %{max} arasında bir sayı gir.",
  problem_too_short: "En az %{min} karakter olmalı.",
  problem_too_long: "En fazla %{max} karakter olabilir.",
  problem_invalid_characters: "Metinde izin verilmeyen kontrol karakterleri var.",
  problem_not_quarter_hour: "Dakika 00, 15, 30 ya da 45 olmalı.",
  problem_skipped_time: "Saatler ileri alındığı için o gün bu saat yok.",
  problem_past_date: "Geçmiş bir tarih seçilemez.",
  problem_too_far_ahead: "En fazla %{years} yıl sonrası seçilebilir.",
  problem_needs_https: "Adres https:// ile başlamalı.",
  problem_wrong_password: "Şifre yanlış.",
};
