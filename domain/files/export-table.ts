import { nightOf } from "../nights";
import type { ExportQuery } from "../schemas/data";
import type { Reservation } from "../schemas/records";
import { wallClockAt, type ZoneOffset } from "../venue-time";
import type { Status, TableType } from "../vocabulary";
import type { FileLanguage } from "./vocabulary";

export type ExportCell = string | number | { date: string };

interface ExportColumn extends Record<FileLanguage, string> {
  /** In characters. */
  width: number;
  cell(row: Reservation, language: FileLanguage, offsets: ZoneOffset[]): ExportCell;
}

const WORDS: Record<FileLanguage, Record<Status | TableType, string>> = {
  de: {
    normal: "Normal",
    okey: "OKEY",
    game: "Spieltisch",
    not_arrived: "Nicht angekommen",
    arrived: "Angekommen",
    cancelled: "Storniert",
  },
  tr: {
    normal: "Normal",
    okey: "OKEY",
    game: "Oyun masası",
    not_arrived: "Gelmedi",
    arrived: "Geldi",
    cancelled: "İptal",
  },
};

export const EXPORT_TITLES: Record<FileLanguage, string> = {
  de: "Reservierungen",
  tr: "Rezervasyonlar",
};

/** The import knows each of these headings. */
export const EXPORT_COLUMNS: ExportColumn[] = [
  { de: "Datum", tr: "Tarih", width: 12, cell: ({ date }) => ({ date }) },
  { de: "Uhrzeit", tr: "Saat", width: 9, cell: ({ time }) => time },
  { de: "Name", tr: "Ad Soyad", width: 28, cell: ({ guestName }) => guestName },
  { de: "Telefon", tr: "Telefon", width: 18, cell: ({ phone }) => phone },
  { de: "Personen", tr: "Kişi Sayısı", width: 11, cell: ({ partySize }) => partySize },
  { de: "Tischart", tr: "Masa Türü", width: 14, cell: (row, to) => WORDS[to][row.tableType] },
  { de: "Status", tr: "Durum", width: 19, cell: (row, to) => WORDS[to][row.status] },
  // Excel would read "1,2" as a fraction, and may read "1, 2" as a date.
  { de: "Tische", tr: "Masalar", width: 10, cell: ({ tableNumbers }) => tableNumbers.join(" + ") },
  { de: "Dauer (Min.)", tr: "Süre (dk)", width: 13, cell: ({ minutes }) => minutes ?? "" },
  {
    de: "Gegangen um",
    tr: "Kalkış Saati",
    width: 14,
    cell: ({ leftAt }, _, offsets) => (leftAt ? wallClockAt(Date.parse(leftAt), offsets).time : ""),
  },
  { de: "Notiz", tr: "Not", width: 40, cell: ({ note }) => note ?? "" },
  { de: "Nacht vom", tr: "Gece Tarihi", width: 12, cell: (row) => ({ date: nightOf(row) }) },
  { de: "Lounge-ID", tr: "Lounge-ID", width: 38, cell: ({ id }) => id },
];

export function textOfCell(cell: ExportCell): string {
  if (typeof cell !== "object") return String(cell);
  return `${cell.date.slice(8)}.${cell.date.slice(5, 7)}.${cell.date.slice(0, 4)}`;
}

export function exportFileName({ from, to, format, language }: ExportQuery): string {
  return `${EXPORT_TITLES[language]}_${from}_${to}.${format}`;
}
