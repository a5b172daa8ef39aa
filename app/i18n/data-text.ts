import type { DayRange } from "@domain/days";
import { BYTE_ORDER_MARK, csvLine } from "@domain/files/csv";
import { COLUMN_FIELDS, EARLIEST_DATE } from "@domain/files/vocabulary";
import type { Figure } from "@domain/review";
import type { FileLayout, ImportResult, RowProblem } from "@domain/schemas/data";
import { dateText } from "./date-text";
import { NO_FIGURE } from "./occupancy-text";
import { fieldProblemText } from "./problem-text";
import type { Translator } from "./translator";

/** German and Turkish both group thousands with a point. */
export const numberText = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ".");

/** For a phrase that has a plural and may hold thousands. */
export const counted = (count: number): { count: number; number: string } => ({
  count,
  number: numberText(count),
});

export function figureText(t: Translator, figure: Figure, value: number | null): string {
  if (value === null) return NO_FIGURE;
  return figure === "occupancy" ? t("percent", { value }) : numberText(value);
}

export function rangeText(t: Translator, { from, to }: DayRange): string {
  const last = dateText(t, to, "date");
  if (from === to) return last;
  const first = dateText(t, from, "date");
  const shares = (length: number): boolean => from.slice(0, length) === to.slice(0, length);
  if (shares("YYYY-MM".length)) return `${first.split(" ")[0]}–${last}`;
  return `${shares("YYYY".length) ? first.slice(0, -" YYYY".length) : first} – ${last}`;
}

function causeText(t: Translator, { field, problem }: RowProblem): string {
  if (problem === "required") return t("importCellEmpty");
  if (problem === "out_of_range" && field === "date") {
    return t("importTooEarly", { year: EARLIEST_DATE.slice(0, 4) });
  }
  const isUnread = problem === "invalid" && field !== "phone" && field !== "partySize";
  return isUnread ? t("importCellUnread") : fieldProblemText(t, field, problem);
}

export function rowProblemText(t: Translator, problem: RowProblem): string {
  const field = COLUMN_FIELDS.find((known) => known === problem.field);
  return field ? `${t(`importField_${field}`)}: ${causeText(t, problem)}` : t("importRowTooLong");
}

export function causesByRow(t: Translator, problems: RowProblem[]): Map<number, string> {
  const causes = new Map<number, string>();
  for (const problem of problems) {
    const texts = [causes.get(problem.row), rowProblemText(t, problem)];
    causes.set(problem.row, texts.filter(Boolean).join(" "));
  }
  return causes;
}

/** The import passes over the two columns in front, so the corrected file goes in as it is. */
export function rejectedRowsCsv(t: Translator, result: ImportResult, layout: FileLayout): string {
  const causes = causesByRow(t, result.problems);
  const headings = layout.columns.map(({ heading }) => heading);
  const lines = (result.rejected ?? []).map(({ number, cells }) =>
    csvLine([String(number), causes.get(number) ?? "", ...cells])
  );
  const top = csvLine([t("importRowHeading"), t("importCauseHeading"), ...headings]);
  return BYTE_ORDER_MARK + top + lines.join("");
}
