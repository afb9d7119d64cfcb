// One row's cells, by role. A cell that can't be read is refused with its column's name.
import { RuleError } from "../errors";
import { isFormulaError, isNothing } from "./figures";
import type { Cell } from "./grid";
import type { Column } from "./layout";
import { MONEY_ROLES, type Role } from "./roles";

export type ColumnsByRole = Partial<Record<Role, Column[]>>;

/** Our own log, and others', put an apostrophe before text that a spreadsheet would run. */
const FORMULA_GUARD = /(^|[,;\t\n])'(?=[ "]*[=+\-@＝＋－＠])/g;
const QUOTED_LENGTH = 30;

export function rowOf(cells: readonly Cell[], columns: ColumnsByRole) {
  /** The value of each filled cell of that role. */
  function all<Value>(role: Role, read: (cell: Cell, column: Column) => Value): Value[] {
    const values: Value[] = [];
    for (const column of columns[role] ?? []) {
      const cell = cells[column.index] ?? "";
      try {
        // Any other column has a stand-in, or its own reason for being missed.
        if (isFormulaError(cell) && MONEY_ROLES.includes(role)) throw new RuleError("Its formula failed.");
        if (!isNothing(cell) && !isFormulaError(cell)) values.push(read(cell, column));
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        throw new RuleError(
          `${column.header} is “${String(cell).slice(0, QUOTED_LENGTH)}”. ${error.message}`,
        );
      }
    }
    return values;
  }
  const texts = (role: Role) => all(role, (cell) => String(cell).replace(FORMULA_GUARD, "$1"));
  return {
    all,
    texts,
    one: <Value>(role: Role, read: (cell: Cell, column: Column) => Value): Value | undefined =>
      all(role, read)[0],
    text: (role: Role): string | undefined => texts(role)[0],
    has: (role: Role): boolean => role in columns,
  };
}

export type Row = ReturnType<typeof rowOf>;
