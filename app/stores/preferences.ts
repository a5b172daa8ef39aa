import { create } from "zustand";
import { TRANSLATORS, type Language, type Translator } from "@/i18n/translator";
import type { Scheme } from "@/theme/tokens";

export interface LocalPrefs {
  language: Language;
  theme: Scheme | "system";
  serverAddress: string;
  keepsScreenOn?: boolean;
  /** Undefined until it has been offered. */
  worksShifts?: boolean;
}

export const usePreferences = create<LocalPrefs>(() => ({
  language: "de",
  theme: "system",
  serverAddress: "",
}));

export const currentTranslator = (): Translator => TRANSLATORS[usePreferences.getState().language];
