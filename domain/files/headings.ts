import { COLUMN_FIELDS, SHARED_FIELDS } from "./vocabulary";
import type { ColumnField, Columns, FileRow } from "./vocabulary";
import { plainWord } from "./words";

export const ROWS_ABOVE_HEADINGS = 30;
const LONGEST_HEADING = 80;

/** Where two columns fit one field, the heading that stands earlier here wins. */
const HEADINGS: Record<ColumnField, string> = {
  date: `visit date, meal date, besuchsdatum, ziyaret tarihi, datum, tarih, date, reservation date,
    reservierungsdatum, rezervasyon tarihi, datum uhrzeit, datum und uhrzeit, date time, date and time,
    tarih saat, tarih ve saat, termin, tag, day, gün, wann, booking date`,
  time: `visit time, meal time, uhrzeit, saat, time, zeit, reservation time, rezervasyon saati, arrival time,
    ankunft, ankunftszeit, geliş saati, start time, beginn, start, von, uhr, booking time`,
  guestName: `guest name, customer name, full name, gastname, name des gastes, kundenname, vor- und zuname,
    vor- und nachname, ad soyad, adı soyadı, ad ve soyad, isim soyisim, misafir adı, müşteri adı, name,
    isim, gast, guest, kunde, customer, misafir, müşteri`,
  firstName: "customer first name, guest first name, first name, given name, vorname, ad, adı",
  lastName: `customer last name, guest last name, last name, surname, family name, nachname,
    familienname, zuname, soyad, soyadı, soyisim`,
  phone: `phone, phone number, phone no, telephone, mobile, mobile number, mobile phone, cell, tel, tel nr,
    tel no, telefon, telefonnummer, telefon nr, rufnummer, handy, handynummer, mobil, mobilnummer,
    telefon numarası, telefon no, cep, cep telefonu, gsm`,
  partySize: `party size, pax, personen, pers, personenzahl, personenanzahl, anzahl personen, anzahl gäste,
    kişi sayısı, kişi, misafir sayısı, covers, party, size, people, persons, guests, number of guests,
    gäste, anzahl, plätze`,
  tableType: "table type, tischart, tischtyp, masa türü, masa tipi, type, typ, art, tür, tip",
  status: "status, booking status, reservation status, durum, rezervasyon durumu",
  tableNumbers: `tables, table, table name, table number, table numbers, table no, tische, tisch,
    tischnummer, tisch nr, masalar, masa, masa no, masa numarası`,
  minutes: "minutes, duration, dauer, minuten, süre",
  note: `note, notes, comment, comments, booking comments, guest requests, special requests, visit notes,
    message, remarks, notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, hinweis,
    wünsche, not, notlar, açıklama`,
  left: "gegangen um, kalkış saati",
  night: "nacht vom, gece tarihi",
  id: "lounge id",
};

const RANKS = new Map(
  COLUMN_FIELDS.flatMap((field) =>
    HEADINGS[field]
      .split(",")
      .map((heading, rank) => [plainWord(heading), { field, rank }] as const)
  )
);

function matchOf(heading: string): { field: ColumnField; rank: number } | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  return RANKS.get(plainWord(heading)) ?? RANKS.get(plainWord(heading.replace(/[([].*/s, "")));
}

/** Two columns with the same claim to a field both stay open, for the admin to choose. */
export function columnsOf(headings: string[]): Columns {
  const matches = headings.map(matchOf);
  const columns = matches.map((match, index) => {
    if (!match || SHARED_FIELDS.includes(match.field)) return match?.field ?? null;
    const isBeaten = matches.some(
      (other, at) => at !== index && other?.field === match.field && other.rank <= match.rank
    );
    return isBeaten ? null : match.field;
  });
  const has = (field: ColumnField): boolean => columns.includes(field);
  if (!has("guestName") || has("firstName") === has("lastName")) return columns;
  // Beside "Vorname", "Name" is the surname, and beside "Soyisim", "İsim" is the first name.
  const otherHalf = has("firstName") ? "lastName" : "firstName";
  const name = columns.indexOf("guestName");
  const isBare = ["name", "isim"].includes(plainWord(headings[name]!));
  return columns.map((field, index) => (index === name && isBare ? otherHalf : field));
}

export function headingScore(cells: string[]): number {
  return new Set(cells.flatMap((cell) => matchOf(cell)?.field ?? [])).size;
}

/** The row near the top that names the most fields, and at least two. */
export function findHeadings(rows: FileRow[]): FileRow | undefined {
  const scores = rows.slice(0, ROWS_ABOVE_HEADINGS).map(({ cells }) => headingScore(cells));
  return rows[scores.indexOf(Math.max(2, ...scores))];
}

/** A time may stand in the date's cell, so the caller judges whether it needs a column. */
export function missingFields(columns: Columns): ColumnField[] {
  const hasNamePart = columns.includes("firstName") || columns.includes("lastName");
  return (["date", "time", "guestName", "phone", "partySize"] as const).filter(
    (field) => !columns.includes(field) && !(field === "guestName" && hasNamePart)
  );
}
