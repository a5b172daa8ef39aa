// Written as a stream, since a library that builds the workbook first needs 3 kB for each row.
import { setImmediate as nextTurn } from "node:timers/promises";
import { Zip } from "fflate";
import { ONE_DAY_MS } from "@domain/days";
import { SPREADSHEET_EPOCH } from "@domain/files/dates";
import type { ExportCell } from "@domain/files/export-table";
import { addPart } from "./archive-part";

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const FORMATS = "http://schemas.openxmlformats.org";
const MAIN = `${FORMATS}/spreadsheetml/2006/main`;
const RELATIONS = `${FORMATS}/officeDocument/2006/relationships`;
const CONTENT = "application/vnd.openxmlformats-officedocument.spreadsheetml";
export const XLSX_TYPE = `${CONTENT}.sheet`;

const SHARED_TEXTS = 150_000;
const TEXTS_PER_TURN = 4000;

/** Places in `cellXfs`. A cell in the format "@" stays text even when someone edits it. */
const STYLE = { date: 1, heading: 2, text: 3 };

function relations(targets: Record<string, string>): string {
  const entries = Object.entries(targets).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`
  );
  return `<Relationships xmlns="${FORMATS}/package/2006/relationships">${entries.join("")}</Relationships>`;
}

const fixedParts = (title: string): Record<string, string> => ({
  "[Content_Types].xml": `<Types xmlns="${FORMATS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT}.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT}.worksheet+xml"/>
    <Override PartName="/xl/sharedStrings.xml" ContentType="${CONTENT}.sharedStrings+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${CONTENT}.styles+xml"/></Types>`,
  "_rels/.rels": relations({ officeDocument: "xl/workbook.xml" }),
  "xl/_rels/workbook.xml.rels": relations({
    worksheet: "worksheets/sheet1.xml",
    styles: "styles.xml",
    sharedStrings: "sharedStrings.xml",
  }),
  "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">
    <sheets><sheet name="${title}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  "xl/styles.xml": `<styleSheet xmlns="${MAIN}">
    <numFmts count="1"><numFmt numFmtId="164" formatCode="dd\\.mm\\.yyyy"/></numFmts>
    <fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="4"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
    </cellXfs></styleSheet>`,
});

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

/** The format writes what XML can't hold as `_xHHHH_`, and so must escape text that looks so. */
function escaped(text: string): string {
  return text.replace(
    /[&<>\ufffe\uffff]|_(?=x[\da-f]{4})/gi,
    (sign) => ENTITIES[sign] ?? `_x${sign.charCodeAt(0).toString(16).padStart(4, "0")}_`
  );
}

/** Texts go into the workbook's list, as Excel's own do, until that would take too much memory. */
function textXml(text: string, shared: Map<string, number>): string {
  if (shared.size < SHARED_TEXTS && !shared.has(text)) shared.set(text, shared.size);
  const index = shared.get(text);
  return index === undefined
    ? `t="inlineStr"><is><t>${escaped(text)}</t></is>`
    : `t="s"><v>${index}</v>`;
}

function rowXml(cells: ExportCell[], number: number, shared: Map<string, number>): string {
  let xml = `<row r="${number}">`;
  cells.forEach((cell, column) => {
    if (cell === "") return;
    xml += `<c r="${String.fromCharCode(65 + column)}${number}"`;
    if (typeof cell === "string") {
      xml += ` s="${number === 1 ? STYLE.heading : STYLE.text}" ${textXml(cell, shared)}</c>`;
    } else if (typeof cell === "number") {
      xml += `><v>${cell}</v></c>`;
    } else {
      xml += ` s="${STYLE.date}"><v>${(Date.parse(cell.date) - SPREADSHEET_EPOCH) / ONE_DAY_MS}</v></c>`;
    }
  });
  return `${xml}</row>`;
}

/** One sheet of at most 26 columns, with its headings held in view. */
export async function* writeXlsx(
  title: string,
  columns: { heading: string; width: number }[],
  pages: AsyncIterable<ExportCell[][]>
): AsyncGenerator<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  for (const [path, xml] of Object.entries(fixedParts(title))) {
    addPart(zip, path)(XML + xml, "last");
  }

  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`
  );
  const headings = columns.map(({ heading }) => heading);
  const shared = new Map<string, number>();
  const addToSheet = addPart(zip, "xl/worksheets/sheet1.xml");
  addToSheet(`${XML}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView>
      </sheetViews><cols>${widths.join("")}</cols><sheetData>${rowXml(headings, 1, shared)}`);
  let number = 1;
  for await (const rows of pages) {
    addToSheet(rows.map((cells) => rowXml(cells, ++number, shared)).join(""));
    yield* packed.splice(0);
  }
  addToSheet("</sheetData></worksheet>", "last");

  const addToList = addPart(zip, "xl/sharedStrings.xml");
  const texts = [...shared.keys()];
  addToList(`${XML}<sst xmlns="${MAIN}">`);
  for (let first = 0; first < texts.length; first += TEXTS_PER_TURN) {
    const slice = texts.slice(first, first + TEXTS_PER_TURN);
    addToList(slice.map((text) => `<si><t>${escaped(text)}</t></si>`).join(""));
    await nextTurn();
  }
  addToList("</sst>", "last");
  zip.end();
  yield* packed;
}
