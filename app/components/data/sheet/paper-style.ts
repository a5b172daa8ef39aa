import { TYPEFACES } from "@/theme/tokens";

/**
 * Black on white in either theme. In print, all that is not the paper goes, and the boxes around it
 * stop scrolling and clipping, so that the list runs on over the pages.
 */
export const PAPER_STYLE = `
.paper { color: #000; background: #fff; color-scheme: light; font: 0.8125rem/1.3 ${TYPEFACES.regular}, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; white-space: normal; }
.paper b, .paper th { font-family: ${TYPEFACES.strong}, sans-serif; font-weight: normal; }
.paper h2, .paper dd, .paper .time b { font-family: ${TYPEFACES.heavy}, sans-serif; font-weight: normal; }
.paper h2 { font-size: 1.6em; line-height: 1.2; }
.paper header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-end; gap: 0.2em 1em; }
.paper dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(5.6em, 1fr)); gap: 0.5em; margin: 0.8em 0; padding: 0.6em 0.9em; border: 1.5px solid; border-radius: 8px; }
.paper dd { font-size: 1.45em; }
.paper dd small { display: block; font-size: 0.7em; }
.paper table { width: 100%; border-collapse: collapse; }
.paper th, .paper td { padding: 0.35em 0.45em; text-align: left; vertical-align: top; border-bottom: 1px solid #777; }
.paper th { white-space: nowrap; border-bottom: 1.5px solid; }
.paper th[colspan] { padding-top: 1em; white-space: normal; }
.paper .time, .paper .phone { width: 1%; white-space: nowrap; }
.paper .tick, .paper .size { width: 1%; white-space: nowrap; }
.paper .name { width: 20%; }
.paper .place { width: 19%; }
.paper .note { white-space: pre-line; }
.paper .tick span { display: block; width: 1.35em; height: 1.35em; line-height: 1.15; text-align: center; border: 1.5px solid; border-radius: 3px; }
.paper p { margin-top: 0.7em; }
@media screen {
  .paper { padding: 16px; border: 1px solid var(--divider); border-radius: 14px; }
  .paper .spare { display: none; }
}
@media screen and (max-width: 700px) {
  .paper { padding: 12px; }
  .paper dl { grid-template-columns: repeat(3, 1fr); }
  .paper table, .paper tbody { display: block; }
  .paper thead, .paper td:empty { display: none; }
  .paper tr { display: flex; flex-wrap: wrap; gap: 0.15em 0.8em; padding: 0.6em 0; border-top: 1px solid #777; }
  .paper tr > * { width: auto !important; padding: 0 !important; border: 0 !important; }
  .paper .name { flex: 1 0 calc(100% - 10.5em); }
  .paper .time { min-width: 6.4em; }
  .paper .note { flex-basis: 100%; }
  .paper .size::after { content: " " attr(data-unit); }
}
@page { size: A4; margin: 12mm 10mm 15mm; }
@media print {
  body :not(:has(.paper), .paper, .paper *) { display: none !important; }
  :has(.paper) { display: block !important; position: static !important; overflow: visible !important;
    width: auto !important; max-width: none !important; height: auto !important; margin: 0 !important; padding: 0 !important;
    transform: none !important; background: #fff !important; color-scheme: light !important; }
  .paper { font-size: 9pt; }
  .paper tr { break-inside: avoid; }
  .paper tr:has(th) { break-after: avoid; }
  .paper .spare { height: 2.6em; }
}`;

/** Loose pages still say which night they belong to. */
export const pageFooter = (text: string): string => `
@page { @bottom-right { content: "${text} · " counter(page) " / " counter(pages); font: 8pt ${TYPEFACES.regular}; color: #000; } }`;
