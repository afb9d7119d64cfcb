// Totals, footnotes and the header again are no rows of the table.
import { roughSizeOf } from "./figures";
import type { Cell } from "./grid";
import { MONEY_ROLES, type Role } from "./roles";
import type { Table } from "./table";

const SAYS_TOTAL = /\b(?:(?:sub)?totals?|sum|\w*summe|\w*gesamt|average)\b/i;
const MAY_BE_A_NAME = /^(?:total|sum|average)\b/i;
const SUMMED: readonly Role[] = [...MONEY_ROLES, "distance", "workDistance"];
/** For figures that were rounded row by row. */
const SLACK = 0.005;
/** Keeps the search short where every row says "total". */
const MAX_ROWS_SUMMED = 1000;

const saysTotal = (cell: Cell) => typeof cell === "string" && SAYS_TOTAL.test(cell);

/** Of a row that can't be read: it is not even listed as left out. */
export function isAside(cells: readonly Cell[], headers: readonly string[]): boolean {
  const filled = cells.filter((cell) => cell !== "");
  const isHeader = cells.every((cell, column) => cell === (headers[column] ?? ""));
  const isFootnote = filled.length === 1 && /\p{L}{3}|^\W+$/u.test(String(filled[0]));
  return isHeader || isFootnote || filled.slice(0, 2).some(saysTotal);
}

/** A total may have a date, and a shop or a filling station may be called Total, so its figures must add up too. */
export function totalRowsIn({ rows }: Table, roles: readonly Role[]): Set<number> {
  const totals = new Set<number>();
  const columns = roles.flatMap((role, column) => (SUMMED.includes(role) ? column : []));
  const nameOf = (index: number) => String(rows[index]?.find(saysTotal)).replace(/\d/g, "");

  function sumsUpRowsAbove(index: number): boolean {
    const sums = columns
      .map((column) => ({ column, total: roughSizeOf(rows[index]?.[column]), sum: 0 }))
      .filter(({ total }) => total > 0);
    for (let above = index - 1; sums.length > 0 && above >= Math.max(0, index - MAX_ROWS_SUMMED); above--) {
      if (totals.has(above)) continue;
      for (const figure of sums) figure.sum += roughSizeOf(rows[above]?.[figure.column]);
      if (sums.some(({ sum, total }) => sum > total * (1 + SLACK))) return false;
      if (sums.some(({ sum, total }) => sum < total * (1 - SLACK))) continue;
      // Two equal rows are common, so what could be a name is one row's total only right after its like.
      const isRepeat = totals.has(above - 1) && nameOf(above - 1) === nameOf(index);
      return above < index - 1 || !MAY_BE_A_NAME.test(nameOf(index)) || isRepeat;
    }
    return false;
  }
  rows.forEach((cells, index) => cells.some(saysTotal) && sumsUpRowsAbove(index) && totals.add(index));
  return totals;
}
