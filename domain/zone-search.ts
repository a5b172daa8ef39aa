import type { Zone } from "./schemas/zones";

/** "İstanbul", "Zuerich" and "new york" all come to the letters of their zones. */
const bareLetters = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/ı/g, "i")
    .replace(/ß/g, "ss")
    .replace(/[^a-z]/g, "")
    .replace(/([aou])e/g, "$1");

const placeOf = (id: string): string => id.slice(id.lastIndexOf("/") + 1);

/** By city or country in either language, and by present or former name. Best matches first. */
export function findZones(zones: readonly Zone[], typed: string): Zone[] {
  const wanted = bareLetters(typed);
  if (!wanted) return [];
  const ranked: [Zone[], Zone[], Zone[]] = [[], [], []];
  for (const zone of zones) {
    const ids = [zone.id, ...zone.formerIds];
    const { city, country } = zone;
    const names = [...ids, ...ids.map(placeOf), city.de, city.tr, country?.de, country?.tr].map(
      (name) => bareLetters(name ?? "")
    );
    if (names.includes(wanted)) ranked[0].push(zone);
    else if (names.some((name) => name.startsWith(wanted))) ranked[1].push(zone);
    else if (names.some((name) => name.includes(wanted))) ranked[2].push(zone);
  }
  return ranked.flat();
}
