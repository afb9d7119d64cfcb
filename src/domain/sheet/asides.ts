// Totals, footnotes, the header again and a sheet that sums up the others are no records.
import { sumOf } from "../numberFormat";
import { areAboutEqual, roughSizeOf } from "./figures";
import type { Cell } from "./grid";
import { MONEY_ROLES, type Role, wordsOf } from "./roles";
import type { Table } from "./table";

/** Every cell meets this one, and Hermes is slow at the next. */
const MAY_SAY_TOTAL = /total|sum|gesamt/i;
const SAYS_TOTAL = /\b(?:(?:sub)?totals?|sum|\w*summe|\w*gesamt)\b/i;
/** What else a total's label may hold: "Weekly total", "Summe KW 50", "Total for March". */
const PERIOD_WORDS =
  /^\d{4}| \d+|\b(?:grand|sub|for|of|kw|wk|(?:week|month|year|dai|day|woche|monat|jahr|tag|jan|feb|mar|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*)\b/g;
const BEGINS_AS_TOTAL = /^(?:grand |sub ?)?(?:totals?|sum|summe|gesamt|average)\b/;
const SUMMARY_NAME =
  /\b(?:summary|overview|totals?|dashboard|\w*ubersicht|zusammenfassung|\w*gesamt|resumen?)\b/;
const SUMMED: readonly Role[] = [...MONEY_ROLES, "distance", "workDistance"];
/** Keeps the search short where every row says "total". */
const MAX_ROWS_SUMMED = 1000;

const saysTotal = (cell: Cell) =>
  typeof cell === "string" && MAY_SAY_TOTAL.test(cell) && SAYS_TOTAL.test(cell);
const labelsTotal = (cell: Cell) =>
  saysTotal(cell) && wordsOf(cell).replace(SAYS_TOTAL, "").replace(PERIOD_WORDS, "").trim() === "";

/** Of a row that can't be read: it is not even listed as left out. */
export function isAside(cells: readonly Cell[], headers: readonly string[]): boolean {
  const filled = cells.filter((cell) => cell !== "");
  const isHeader = cells.every((cell, column) => cell === (headers[column] ?? ""));
  const isFootnote = filled.length === 1 && /\p{L}{3}|^\W+$/u.test(String(filled[0]));
  return (
    isHeader ||
    isFootnote ||
    filled.slice(0, 2).some((cell) => labelsTotal(cell) || BEGINS_AS_TOTAL.test(wordsOf(cell)))
  );
}

/** A total may have a date, and a shop or a filling station may be called Total, so its figures must add up too. */
export function totalRowsIn({ rows }: Table, roles: readonly Role[]): Set<number> {
  const totals = new Set<number>();
  const columns = roles.flatMap((role, column) => (SUMMED.includes(role) ? column : []));
  const nameOf = (index: number) => wordsOf(rows[index]?.find(labelsTotal) ?? "");

  function sumsUpRowsAbove(index: number): boolean {
    const sums = columns
      .map((column) => ({ column, total: roughSizeOf(rows[index]?.[column]), sum: 0 }))
      .filter(({ total }) => total > 0);
    for (let above = index - 1; sums.length > 0 && above >= Math.max(0, index - MAX_ROWS_SUMMED); above--) {
      if (totals.has(above)) continue;
      for (const figure of sums) figure.sum += roughSizeOf(rows[above]?.[figure.column]);
      const apart = sums.filter(({ sum, total }) => !areAboutEqual(sum, total));
      if (apart.some(({ sum, total }) => sum > total)) return false;
      // Two equal rows are common, so a bare "Total" sums one row only right after another total.
      if (apart.length === 0) return above < index - 1 || nameOf(index) !== "total" || totals.has(above - 1);
    }
    return false;
  }
  rows.forEach((cells, index) => cells.some(labelsTotal) && sumsUpRowsAbove(index) && totals.add(index));
  return totals;
}

/** By its name, and by a column that adds up to the other sheets' together. */
export function isSummaryOf(others: readonly Table[], table: Table): boolean {
  const sumIn = (sheet: Table, wanted: Role) => {
    const columns = sheet.roles.flatMap((role, column) => (role === wanted ? column : []));
    const rows = sheet.rows.filter((cells) => !cells.some(labelsTotal));
    return sumOf(rows, (cells) => sumOf(columns, (column) => roughSizeOf(cells[column])));
  };
  return (
    SUMMARY_NAME.test(wordsOf(table.name ?? "")) &&
    SUMMED.some((role) =>
      areAboutEqual(
        sumOf(others, (other) => sumIn(other, role)),
        sumIn(table, role),
      ),
    )
  );
}
