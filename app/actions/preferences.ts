import { getLocales } from "expo-localization";
import { readStored, writeStored } from "@/services/storage";
import { usePreferences, type LocalPrefs } from "@/stores/preferences";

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
