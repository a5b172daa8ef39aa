import { getLocales } from "expo-localization";
import { create } from "zustand";
import { TRANSLATORS, type Language, type Translator } from "@/i18n/translator";
import { DEFAULT_SERVER } from "@/services/server-default";
import { readStored, writeStored } from "@/services/storage";
import type { Scheme } from "@/theme/tokens";

export interface LocalPrefs {
  language: Language;
  theme: Scheme | "system";
  serverAddress: string;
}

export const usePreferences = create<LocalPrefs>(() => ({
  language: "de",
  theme: "system",
  serverAddress: DEFAULT_SERVER,
}));

export async function restorePreferences(): Promise<void> {
  const stored = await readStored<LocalPrefs>("preferences");
  usePreferences.setState(
    stored ?? { language: getLocales()[0]?.languageCode === "tr" ? "tr" : "de" }
  );
}

export function choosePreferences(changes: Partial<LocalPrefs>): void {
  usePreferences.setState(changes);
  void writeStored("preferences", usePreferences.getState());
}

export const currentTranslator = (): Translator => TRANSLATORS[usePreferences.getState().language];
