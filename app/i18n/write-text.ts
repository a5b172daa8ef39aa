import type { Venue, WalkIn } from "@domain/schemas/records";
import { tableNamesText } from "./table-text";
import type { Translator } from "./translator";

type Seated = Pick<WalkIn, "tableType" | "tableNumbers">;

export function tablesChange(t: Translator, party: Seated, venue?: Venue): string {
  return (venue && tableNamesText(t, venue, party)) ?? t("write_noTable");
}

export function seatedText(t: Translator, party: Seated, venue?: Venue): string {
  const place = (venue && tableNamesText(t, venue, party)) ?? t(`type_${party.tableType}`);
  return `${t("write_seated")}, ${place}`;
}
