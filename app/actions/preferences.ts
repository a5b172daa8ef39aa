import { getLocales } from "expo-localization";
import { LANGUAGES } from "@/i18n/translator";
import { DEFAULT_SERVER } from "@/services/server-default";
import { readStored, writeStored } from "@/services/storage";
import { usePreferences, type LocalPrefs } from "@/stores/preferences";

export async function restorePreferences(): Promise<void> {
  const stored = await readStored<Partial<LocalPrefs>>("preferences");
  const deviceLanguage = getLocales()[0]?.languageCode === "tr" ? "tr" : "de";
  usePreferences.setState({
    ...stored,
    language: LANGUAGES.find((language) => language === stored?.language) ?? deviceLanguage,
    theme: stored?.theme === "light" || stored?.theme === "dark" ? stored.theme : "system",
    serverAddress: stored?.serverAddress ?? DEFAULT_SERVER,
  });
}

export function choosePreferences(changes: Partial<LocalPrefs>): void {
  usePreferences.setState(changes);
  void writeStored("preferences", usePreferences.getState());
}
