// Finds the table in a grid: its header, below any title or summary, and what its columns hold.
import type { ByteSource } from "../backup/reader";
import { RuleError } from "../errors";
import { isSummaryOf } from "./asides";
import { unitIn } from "./figures";
import { type Cell, type Grid, readGrids } from "./grid";
import { momentOf } from "./moments";
import { DISTANCE_ROLES, guessRoles, MONEY_ROLES, type Role } from "./roles";

const HEADER_WITHIN_ROWS = 100;
const SAMPLE_ROWS = 30;

export interface Table extends Grid {
  headers: string[];
  /** As guessed. */
  roles: Role[];
}

const isFilled = (row: readonly Cell[]) => row.some((cell) => cell !== "");
const isDated = (cell: Cell) => (momentOf(cell, true) ?? momentOf(cell, false))?.day !== undefined;

/** A table can be read if it has a day, and a distance or money. */
export const isReadable = (roles: readonly Role[]): boolean =>
  roles.some((role) => role === "date" || role === "startTime") &&
  roles.some((role) => DISTANCE_ROLES.includes(role) || MONEY_ROLES.includes(role));

/**
 * The header is the row of names with the most known ones, above a row with a date. With none known it is the
 * widest, so that the driver can still say what each column is.
 */
function findHeader(rows: readonly Cell[][]): { index: number; roles: Role[]; score: number } | undefined {
  const candidates = rows.slice(0, HEADER_WITHIN_ROWS).flatMap((row, index) => {
    const names = row.filter((cell) => cell !== "");
    if (names.length < 2 || names.some((cell) => typeof cell === "number" || isDated(cell))) return [];
    const sample = rows.slice(index + 1, index + 1 + SAMPLE_ROWS);
    if (!sample.some((below) => below.some(isDated))) return [];
    const roles = guessRoles(row, sample);
    const known = roles.filter((role) => role !== "ignored").length;
    return { index, roles, score: (isReadable(roles) ? 1000 : 0) + known * 10 + Math.min(9, names.length) };
  });
  return candidates.sort((one, other) => other.score - one.score)[0];
}

function tableIn({ name, rows, lines }: Grid): Table | [] {
  const header = findHeader(rows);
  if (!header) return [];
  // A row of words under the names gives their units.
  const below = rows[header.index + 1] ?? [];
  const units = below.some((cell) => /\d/.test(String(cell))) ? [] : below;
  const headers = (rows[header.index] ?? []).map((cell, column) =>
    unitIn(units[column]) ? `${cell} ${units[column]}` : String(cell),
  );
  const first = header.index + (units.length > 0 ? 2 : 1);
  const isKept = (_: unknown, index: number) => index >= first && isFilled(rows[index] ?? []);
  return { name, headers, roles: header.roles, rows: rows.filter(isKept), lines: lines.filter(isKept) };
}

/** A summary would count the other sheets' work twice. The driver can still give its columns roles. */
function withoutSummaries(tables: Table[]): Table[] {
  const summary = tables.find((table) =>
    isSummaryOf(
      tables.filter((other) => other !== table),
      table,
    ),
  );
  return tables.map((table) =>
    table === summary ? { ...table, roles: table.roles.map(() => "ignored") } : table,
  );
}

/** One for each sheet that has dated rows under a header. */
export async function readTables(file: ByteSource): Promise<Table[]> {
  const tables = (await readGrids(file, (rows) => findHeader(rows)?.score ?? 0)).flatMap(tableIn);
  if (tables.length === 0)
    throw new RuleError(
      "No table was found in the file. It needs a row of column names, and under it rows that each have a date with its year.",
    );
  return withoutSummaries(tables);
}
