import { getLocales } from "expo-localization";
import { LANGUAGES, type Language } from "@/i18n/translator";
import { DEFAULT_SERVER } from "@/services/server-default";
import { readStored, writeStored } from "@/services/storage";
import { usePreferences, type LocalPrefs } from "@/stores/preferences";

/** On the web this starts Intl, which is slow, so it is asked only while no language is stored. */
const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === "tr" ? "tr" : "de");

export async function restorePreferences(): Promise<void> {
  const stored = await readStored<Partial<LocalPrefs>>("preferences");
  usePreferences.setState({
    ...stored,
    language: LANGUAGES.find((language) => language === stored?.language) ?? deviceLanguage(),
    theme: stored?.theme === "light" || stored?.theme === "dark" ? stored.theme : "system",
    serverAddress: stored?.serverAddress ?? DEFAULT_SERVER,
  });
}

export function choosePreferences(changes: Partial<LocalPrefs>): void {
  usePreferences.setState(changes);
  void writeStored("preferences", usePreferences.getState());
}
