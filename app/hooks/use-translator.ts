import { TRANSLATORS, type Translator } from "@/i18n/translator";
import { usePreferences } from "@/stores/preferences";

export function useTranslator(): Translator {
  return TRANSLATORS[usePreferences((preferences) => preferences.language)];
}
