import { shiftDay } from "@domain/days";
import { dateText } from "./date-text";
import type { Translator } from "./translator";

/** "Night from Friday to Saturday", for the date of the night's evening. */
export function nightText(t: Translator, night: string): string {
  const evening = dateText(t, night, "weekday");
  return t("nightBetween", { evening, morning: dateText(t, shiftDay(night, 1), "weekday") });
}
