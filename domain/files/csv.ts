/** Without it, Excel reads UTF-8 as the computer's own code page. */
export const BYTE_ORDER_MARK = "\ufeff";

// Apostrophes before such a start count too, so that taking one off again gives the same text.
const FORMULA_START = /^'*[=+\-@\t\r]/;

function csvCell(text: string): string {
  const safe = FORMULA_START.test(text) ? `'${text}` : text;
  return /[";,\t\r\n]/.test(safe) ? `"${safe.replaceAll('"', '""')}"` : safe;
}

/** A line as German and Turkish Excel read it, in which no cell is a formula. */
export const csvLine = (cells: string[]): string => `${cells.map(csvCell).join(";")}\r\n`;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
