// A page for print, as HTML that needs no script and asks the network for nothing.
import { sumOf } from "../numberFormat";
import { type Markup, markup } from "./markup";
import { type Cell, cellText, isFigure, type Table } from "./table";

export const MARGIN_PT = 40;

/** What the engine that prints the page does by itself. WebKit does neither. */
export interface Printer {
  repeatsHeaders: boolean;
  takesCssMargins: boolean;
}

export interface Page {
  title: string;
  lines: string[];
  body: Markup;
}

const STYLE = `
  body { margin: 0; color: #111; background: #fff; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; overflow-wrap: anywhere; }
  h1 { font-size: 17pt; margin: 0 0 3pt; }
  h2 { font-size: 11pt; margin: 15pt 0 3pt; page-break-after: avoid; }
  p { margin: 0; }
  header { border-bottom: 1.5pt solid #111; padding-bottom: 6pt; font-size: 10pt; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  table.long { table-layout: fixed; font-size: 8pt; }
  table.long + table.long { margin-top: 8pt; }
  th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; white-space: pre-wrap; }
  th { background: #eee; vertical-align: bottom; overflow-wrap: normal; }
  td { border-top: 0.5pt solid #ccc; }
  .figure { text-align: right; }
  section td.figure, .labelled td:first-child { white-space: nowrap; }
  .labelled td:first-child { width: 16%; }
  .total td { font-weight: bold; border-top: 1pt solid #111; }
  .note td { border: 0; padding-top: 0; color: #444; }
  .caption { color: #444; font-size: 8pt; margin: 3pt 4pt 0; }
  tbody, .whole { page-break-inside: avoid; }
  svg { display: block; width: 100%; margin-top: 12pt; border: 0.5pt solid #ccc; box-sizing: border-box; }
`;

export function pageHtml({ title, lines, body }: Page, { takesCssMargins }: Printer): string {
  const numbers = `@bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif }`;
  const sheet = takesCssMargins ? `@page { margin: ${MARGIN_PT}pt; ${numbers} }` : "";
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title><style>${{ source: sheet + STYLE }}</style></head>
<body><header><h1>${title}</h1>${lines.map((line) => markup`<p>${line}</p>`)}</header>${body}</body></html>`
    .source;
}

const isNumber = (cell: Cell | undefined) => isFigure(cell) && cell.kind !== "day" && cell.kind !== "time";

/** Draws rows, with each column of numbers set to the right. */
function rowsOf({ rows }: Table, currency: string) {
  const classes = (rows[0] ?? []).map((_, at) => (rows.some((row) => isNumber(row[at])) ? "figure" : ""));
  return (cells: readonly Cell[] | undefined, tag: "td" | "th", rowClass = "") =>
    cells &&
    markup`<tr class="${rowClass}">${cells.map(
      (cell, at) => markup`<${tag} class="${classes[at]}">${cellText(cell, currency)}</${tag}>`,
    )}</tr>`;
}

export const caption = (text: string | undefined) => (text ? markup`<p class="caption">${text}</p>` : null);

/** A table that is kept on one page if it fits. */
export function shortTable(table: Table, currency: string): Markup {
  const row = rowsOf(table, currency);
  return markup`<section class="whole"><h2>${table.title}</h2><table class="${!table.headers && "labelled"}"><thead>${row(table.headers, "th")}</thead>
<tbody>${table.rows.map((cells) => row(cells, "td"))}${row(table.total, "td", "total")}</tbody></table>
${caption(table.caption)}</section>`;
}

export interface LongTable extends Table {
  /** Of each column, in percent. */
  widths: number[];
  /** Under each row. */
  notes: (string | null)[];
}

/** Both err on the safe side for A4 and Letter, and three such blocks fill a page well. */
const BLOCK = { lines: 18, lettersAcross: 110 };

function linesOf(text: string, percent: number): number {
  const across = (BLOCK.lettersAcross * percent) / 100;
  return sumOf(text.split("\n"), (line) => Math.max(1, Math.ceil(line.length / across)));
}

/** The rows' numbers, in runs that are well short of a page. */
function blocksOf({ rows, widths, notes }: LongTable, currency: string): number[][] {
  const blocks: number[][] = [];
  let room = 0;
  rows.forEach((cells, index) => {
    const heights = cells.map((cell, at) => linesOf(cellText(cell, currency), widths[at] ?? 100));
    const lines = Math.max(...heights) + (notes[index] ? linesOf(notes[index], 100) : 0);
    if (lines > room) room = (blocks.push([]), BLOCK.lines);
    blocks.at(-1)?.push(index);
    room -= lines;
  });
  return blocks;
}

/** A table with its headers on every page. Where the engine won't repeat them, it is cut into whole blocks. */
export function longTable(table: LongTable, currency: string, { repeatsHeaders }: Printer): Markup | null {
  const { title, rows, widths, notes } = table;
  if (rows.length === 0) return null;
  const row = rowsOf(table, currency);
  const blocks = repeatsHeaders ? [rows.map((_, index) => index)] : blocksOf(table, currency);
  // The total shares the last row's body, so that it never stands alone on a page.
  const body = (index: number) =>
    markup`<tbody>${row(rows[index], "td")}${
      notes[index] && markup`<tr class="note"><td colspan="${widths.length}">${notes[index]}</td></tr>`
    }${index === rows.length - 1 && row(table.total, "td", "total")}</tbody>`;
  const tables = blocks.map(
    (block) => markup`<table class="long${repeatsHeaders ? "" : " whole"}">
<colgroup>${widths.map((width) => markup`<col style="width:${width}%">`)}</colgroup>
<thead>${row(table.headers, "th")}</thead>${block.map(body)}</table>`,
  );
  return markup`<h2>${title}</h2>${tables}${caption(table.caption)}`;
}
