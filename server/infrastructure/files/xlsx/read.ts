// Read cell by cell, since a library that builds each sheet's grid first takes seconds and hundreds
// of MB over one stray cell in a far corner.
import { posix } from "node:path";
import type { Sheet } from "@domain/files/layout";
import { FileRefused } from "@domain/files/vocabulary";
import { openArchive, type Archive } from "./archive";
import { readSheet, type Workbook } from "./sheet";
import { elementsIn, unescaped, visit } from "./xml";

/** The built-in formats of dates and times, in all languages. */
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
/** Quoted text, escaped and padding characters, and colours or languages in brackets. */
const NO_PLACEHOLDER = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^[\]]*\]/gi;

interface Relation {
  id?: string;
  type: string;
  path: string;
}

async function relationsOf(archive: Archive, path: string): Promise<Relation[]> {
  const { dir, base } = posix.parse(path);
  const xml = await archive(posix.join(dir, "_rels", `${base}.rels`));
  return elementsIn(xml, "Relationship").map(({ Id, Type = "", Target = "" }) => ({
    id: Id,
    type: posix.basename(Type),
    path: posix.resolve("/", dir, Target).slice(1),
  }));
}

function sharedTextsIn(xml: Buffer): string[] {
  const texts: string[] = [];
  visit(xml, {
    close(name, text) {
      if (name === "si") texts.push(unescaped(text).trim());
    },
  });
  return texts;
}

/** For each style, whether it shows a number as a date or a time. */
function dateStylesIn(xml: Buffer): boolean[] {
  const elements = elementsIn(xml, "numFmt", "cellXfs", "xf");
  const codes = new Map<string, string | undefined>();
  const styles: boolean[] = [];
  let isAmongCellStyles = false;
  for (const { tag, numFmtId = "", formatCode } of elements) {
    if (tag === "numFmt") codes.set(numFmtId, formatCode?.replace(NO_PLACEHOLDER, ""));
    if (tag === "cellXfs") isAmongCellStyles = true;
    if (tag !== "xf" || !isAmongCellStyles) continue;
    const code = codes.get(numFmtId);
    styles.push(code === undefined ? DATE_FORMAT_ID.test(numFmtId) : /[dmyh]/i.test(code));
  }
  return styles;
}

async function sheetsIn(archive: Archive): Promise<Sheet[]> {
  const { path } = (await relationsOf(archive, "")).find(({ type }) => type === "officeDocument")!;
  const relations = await relationsOf(archive, path);
  async function listIn<Item>(wanted: string, read: (xml: Buffer) => Item[]): Promise<Item[]> {
    const part = relations.find(({ type }) => type === wanted);
    return part ? read(await archive(part.path)) : [];
  }
  const elements = elementsIn(await archive(path), "workbookPr", "sheet");
  const workbook: Workbook = {
    sharedTexts: await listIn("sharedStrings", sharedTextsIn),
    dateStyles: await listIn("styles", dateStylesIn),
    countsFrom1904: elements.some(({ date1904 }) => date1904 === "1" || date1904 === "true"),
  };
  const sheets: Sheet[] = [];
  for (const { tag, id, name = "" } of elements) {
    if (tag !== "sheet") continue;
    const part = relations.find((relation) => relation.id === id)!;
    sheets.push({ name, ...readSheet(await archive(part.path), workbook) });
  }
  return sheets;
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await sheetsIn(await openArchive(bytes));
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused("damaged");
  }
}
