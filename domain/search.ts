const SHORTEST_NUMBER = 3;

// Letters that have no accent to take off.
const PLAIN_LETTERS: Record<string, string> = {
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
};
const UMLAUT = /([aou])\u0308/g;
const NOT_IN_A_WORD = /[^\p{L}\p{N}]+/u;
const NUMBER = /\+?\d[\d\s()./-]*/g;

/** Digits that stand anywhere in a stored number, or `at` that place, where the plus is 0. */
export interface DigitRun {
  digits: string;
  at?: number;
}

/** One word or number of a search. It fits if any of its readings does. */
export interface SearchTerm {
  wordStarts: string[];
  digitRuns: DigitRun[];
}

const distinct = (texts: string[]): string[] => [...new Set(texts)].filter(Boolean);

/** Without case and accents, and once more with each umlaut spelled out. */
function spellingsOf(text: string): [plain: string, spelledOut: string] {
  const lower = text.normalize("NFKD").toLowerCase();
  const plain = (spelled: string): string =>
    spelled.replace(/\p{M}/gu, "").replace(/[ıßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter]!);
  const [bare, spelledOut] = [plain(lower), lower.replace(UMLAUT, "$1e")];
  return [bare, spelledOut === lower ? bare : plain(spelledOut)];
}

/** All that a search may be the start of. "O'Brien" gives o, brien and obrien. */
export function wordsOfName(name: string): string[] {
  const words = new Set<string>();
  for (const group of spellingsOf(name).join(" ").split(/\s+/)) {
    const parts = NOT_IN_A_WORD.test(group) ? group.split(NOT_IN_A_WORD) : [group];
    for (const part of parts) words.add(part);
    words.add(parts.join(""));
  }
  words.delete("");
  return [...words];
}

/** A leading 00 may stand for the plus, and a leading 0 for a country code of any length. */
function digitRunsOf(typed: string): DigitRun[] {
  const number = typed.replace(/\(0\)|[^\d+]/g, "").replace(/^(\+|00)(49|90)0/, "+$2");
  const digits = number.replace(/^\+(00)?/, "");
  if (digits.length < SHORTEST_NUMBER) return [];
  if (number.startsWith("+")) return [{ digits, at: 1 }];
  const [, zeros = "", rest = ""] = /^(0{0,2})(.*)$/.exec(digits)!;
  const places = [[], [2, 3, 4], [1]][zeros.length]!;
  return [{ digits }, ...places.map((at) => ({ digits: rest, at }))];
}

/** Empty for a text of punctuation alone, which finds nothing. */
export function searchTermsOf(typed: string): SearchTerm[] {
  const numbers: SearchTerm[] = [];
  const text = typed.normalize("NFKC").replace(NUMBER, (number, place: number, whole: string) => {
    const digitRuns = /\p{L}/u.test(whole.charAt(place - 1)) ? [] : digitRunsOf(number);
    if (digitRuns.length === 0) return number;
    numbers.push({ wordStarts: [number.replace(/\D/g, "")], digitRuns });
    return " ";
  });
  const [plain, spelledOut] = spellingsOf(text).map((spelling) => spelling.split(NOT_IN_A_WORD));
  const words = plain!.map((word, place) => ({
    wordStarts: distinct([word, spelledOut![place]!]),
    digitRuns: [],
  }));
  return [...words.filter(({ wordStarts }) => wordStarts.length > 0), ...numbers];
}

export function isFound(
  terms: readonly SearchTerm[],
  { guestName, phone }: { guestName: string; phone: string }
): boolean {
  const words = wordsOfName(guestName);
  const fits = ({ wordStarts, digitRuns }: SearchTerm): boolean =>
    wordStarts.some((start) => words.some((word) => word.startsWith(start))) ||
    digitRuns.some(({ digits, at }) =>
      at ? phone.startsWith(digits, at) : phone.includes(digits)
    );
  return terms.length > 0 && terms.every(fits);
}
