import type { ImportRefusal, ImportResult } from "@domain/schemas/data";
import type { Client, Reply } from "./client";

export const HEADINGS = "Datum;Uhrzeit;Name;Telefon;Personen";

/** `options` is a query string. */
export async function sendFile(
  { url, token }: Client,
  file: string | Uint8Array,
  options = ""
): Promise<Reply<ImportResult & ImportRefusal>> {
  const response = await fetch(`${url}/imports?${options}`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/octet-stream" },
    body: file as BodyInit,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export async function fetchExport({ url, token }: Client, options: string): Promise<Buffer> {
  const response = await fetch(`${url}/export?${options}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`GET /export: ${await response.text()}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Different bookings, spread over a year, by one guest for every five of them. */
export function manyRows(count: number, year: number): string {
  const lines = Array.from({ length: count }, (_, index) => {
    const date = new Date(Date.UTC(year, 0, 1 + Math.floor((index * 365) / count)));
    const time = `${17 + (index % 7)}:${["00", "15", "30", "45"][index % 4]}`;
    const guest = (index * 7919) % Math.ceil(count / 5);
    return [
      date.toISOString().slice(0, 10),
      time,
      `Gül Öztürk ${guest}`,
      `0171 ${3_000_000 + guest}`,
      2 + (index % 5),
      ["Normal", "Normal", "OKEY", "Spieltisch"][index % 4],
      index % 10 === 0 ? "Storniert" : index % 13 === 0 ? "Nicht erschienen" : "Angekommen",
      index % 3 === 0 ? `Am Fenster, Nr. ${index}` : "",
    ].join(";");
  });
  return [`${HEADINGS};Tischart;Status;Notiz`, ...lines].join("\n");
}
