import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { describe, expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { tableOf } from "@domain/files/layout";
import { ROWS_PER_FILE } from "@domain/files/vocabulary";
import { readXlsx } from "@server/infrastructure/files/xlsx/read";
import { HEADINGS } from "@testing/files";

const relations = (...links) =>
  `<Relationships>${links
    .map(([type, target], at) => `<Relationship Id="r${at}" Type="x/${type}" Target="${target}"/>`)
    .join("")}</Relationships>`;

function workbookOf(sheets, { texts = "", styles = "", settings = "", level = 1 } = {}) {
  const parts = {
    "_rels/.rels": relations(["officeDocument", "/xl/Workbook.xml"]),
    "xl/_rels/workbook.xml.rels": relations(
      ...sheets.map((_, at) => ["worksheet", `sheets/${at}.xml`]),
      ["sharedStrings", "/xl/texts.xml"],
      ["styles", "styles.xml"]
    ),
    "xl/workbook.xml": `\ufeff<?xml version="1.0"?><workbook>${settings}${sheets
      .map((_, at) => `<sheet name="A &amp; ${at}" r:id="r${at}"/>`)
      .join("")}</workbook>`,
    "xl/texts.xml": `<sst>${texts}</sst>`,
    "xl/styles.xml": `<styleSheet>${styles}</styleSheet>`,
    ...Object.fromEntries(
      sheets.map((rows, at) => [`xl/sheets/${at}.xml`, `<worksheet>${rows}</worksheet>`])
    ),
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level }));
}

const rowOf = (line) =>
  `<row>${line
    .split(";")
    .map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`)
    .join("")}</row>`;
const BOOKING = rowOf("5.2.27;20:00;Mert;0171 39200;2");

const cellsOf = async (row, parts) =>
  (await readXlsx(workbookOf([`<row>${row}</row>`], parts)))[0].rows[0].cells;
const tableIn = async (...sheets) => tableOf(await readXlsx(workbookOf(sheets)), {});

describe("a workbook as other programs write it", () => {
  test("texts come whole, however they are stored", async () => {
    const texts = `<si><t/></si>
      <si><r><rPr><b/></rPr><t xml:space="preserve">Ayşe </t></r>
        <r><t>&#214;z &#128512;&#x1F382;</t></r><rPh><t>ruby</t></rPh></si>`;
    const row = `<c t="s"><v>1</v></c><c t="s"><v>0</v></c>
      <x:c r="D1" t="inlineStr"><x:is><x:t><![CDATA[<&amp;>]]></x:t></x:is></x:c>
      <c t="str"><f>A1&amp;"!"</f><v>a_x000A_b &amp;#128512; _x005F_x0041_</v></c>
      <c><v>4.91713920012E11</v></c><c t="b"><v>1</v></c><c t="e"><v>#N/A</v></c><c s="0"/>`;
    expect(await cellsOf(row, { texts })).toEqual([
      "Ayşe Öz 😀🎂",
      "",
      "",
      "<&amp;>",
      "a\nb &#128512; _x0041_",
      "491713920012",
      "true",
      "#N/A",
    ]);
  });

  test.each([
    ["[$-407]dddd, d. mmmm yyyy;@", "46423", "2027-02-05"],
    ["dd/mm/yy\\ hh:mm", "46423.8125", "2027-02-05 19:30"],
    ["h:mm &quot;Uhr&quot;", "0.8125", "19:30"],
    ["[h]:mm", "1.0208333", "24:30"],
    ["0 &quot;Damen&quot;", "4", "4"],
    ["[Red]0_h\\d", "4", "4"],
    ["General", "46423", "46423"],
  ])("the format %s makes %s into %s", async (code, value, text) => {
    const styles = `<numFmt numFmtId="164" formatCode="${code}"/>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="164"/></cellXfs>`;
    expect(await cellsOf(`<c><v>7</v></c><c s="1"><v>${value}</v></c>`, { styles })).toEqual([
      "7",
      text,
    ]);
  });

  test("dates may count from 1904, or be written out", async () => {
    const parts = {
      settings: '<workbookPr date1904="1"/>',
      styles: '<cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs>',
    };
    const row = `<c s="1"><v>44961</v></c><c s="2"><v>0</v></c><c t="d"><v>2027-02-05T00:00:00Z</v></c>`;
    expect(await cellsOf(row, parts)).toEqual(["2027-02-05", "00:00", "2027-02-05"]);
  });

  test("each cell reads as another reader has it", async () => {
    const quarterPast = (hour) => new Date(Date.UTC(2027, 0, 1, hour, 15));
    const cell = fc.oneof(
      fc.string({ unit: "grapheme", maxLength: 8 }),
      fc.string({ unit: fc.constantFrom(..."<>&;#\"' \n0ş"), maxLength: 8 }),
      fc.double({ min: -1e15, max: 1e15, noNaN: true }),
      fc.boolean(),
      fc.constant(null),
      fc.nat(9000).map((hour) => ({ value: quarterPast(hour), format: "dd.mm.yyyy hh:mm" }))
    );
    const data = fc.sample(fc.array(cell, { maxLength: 30, size: "max" }), {
      seed: 16,
      numRuns: 200,
    });
    const workbook = await writeWorkbook(data).toBuffer();
    const textOf = (value) =>
      value instanceof Date
        ? new Date(value.getTime() + 1000).toISOString().slice(0, 16).replace("T", " ")
        : String(value ?? "");
    const filled = (number, cells) =>
      cells.flatMap((text, at) => (text ? `${number} ${at} ${text}` : []));
    const [[ours], [theirs]] = await Promise.all([readXlsx(workbook), readWorkbook(workbook)]);
    const expected = theirs.data.flatMap((values, at) => filled(at + 1, values.map(textOf)));
    expect(expected.length).toBeGreaterThan(1000);
    expect(ours.rows.flatMap(({ number, cells }) => filled(number, cells))).toEqual(expected);
  });

  test("a changed byte is damage, though it would still read", async () => {
    const workbook = workbookOf([BOOKING], { level: 0 });
    workbook.write("8", workbook.indexOf("39200"));
    await expect(readXlsx(workbook)).rejects.toMatchObject({ fault: "damaged" });
  });
});

describe("a workbook's limits", () => {
  const headed = (rows) => rowOf("Lale Lounge") + rowOf(HEADINGS) + rows;

  test("a stray cell far below is one more row, and far to the right too many columns", async () => {
    const stray = (address) => `<row r="1048576"><c r="${address}1048576"><v>1</v></c></row>`;
    const { rows, layout } = await tableIn(headed(BOOKING + stray("GR")));
    expect(rows.map(({ number }) => number)).toEqual([3, 1_048_576]);
    expect(layout).toMatchObject({ sheets: ["A & 0"], columns: { length: 200 } });
    await expect(tableIn(headed(stray("XFD")))).rejects.toMatchObject({
      fault: "too_many_columns",
    });
  });

  test("only the chosen sheet's filled rows below the headings count", async () => {
    const number = "<row><c><v>1</v></c></row>";
    const full = headed(
      `${number}<row><c s="0"/><c t="str"><v></v></c></row>`.repeat(ROWS_PER_FILE)
    );
    expect((await tableIn(full, number.repeat(2 * ROWS_PER_FILE))).rows).toHaveLength(
      ROWS_PER_FILE
    );
    await expect(tableIn(full + number)).rejects.toMatchObject({ fault: "too_many_rows" });
  });
});
