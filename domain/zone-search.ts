import type { Zone } from "./schemas/zones";
import { searchTermsOf, wordsOfName } from "./search";

function wordsOfZone({ id, formerIds, city, country }: Zone): string[] {
  return wordsOfName([id, ...formerIds, city.de, city.tr, country?.de, country?.tr].join(" "));
}

/** By city or country in either language, and by present or former name. Whole words come first. */
export function findZones(zones: readonly Zone[], typed: string): Zone[] {
  const terms = searchTermsOf(typed);
  if (terms.length === 0) return [];
  const [whole, begun]: [Zone[], Zone[]] = [[], []];
  for (const zone of zones) {
    const words = wordsOfZone(zone);
    const fitsBy = (fits: (word: string, start: string) => boolean): boolean =>
      terms.every(({ wordStarts }) =>
        wordStarts.some((start) => words.some((word) => fits(word, start)))
      );
    if (fitsBy((word, start) => word === start)) whole.push(zone);
    else if (fitsBy((word, start) => word.startsWith(start))) begun.push(zone);
  }
  return [...whole, ...begun];
}
