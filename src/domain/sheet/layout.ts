// What is settled for a whole column at once: the order of day and month, the decimal mark, the unit and signs.
import { region } from "../region";
import type { Unit } from "../units";
import { type DecimalMark, isNegative, isNothing, markShownBy, unitIn } from "./figures";
import type { Cell } from "./grid";
import { momentOf, orderShownBy, saysHalfOfDay } from "./moments";
import { DISTANCE_ROLES, MONEY_ROLES, NAMED_EXPENSE, type Role, wordsOf } from "./roles";
import type { Table } from "./table";

/** The driver's answers, for where the file can't settle it. */
export interface Answers {
  isDayFirst?: boolean;
  decimalMark?: DecimalMark;
  unit?: Unit;
}

/** What a file left open, each with a cell that shows why. */
export type Questions = Partial<Record<keyof Answers, string>>;

export interface Column {
  index: number;
  header: string;
  role: Role;
  isDayFirst: boolean;
  /** Whether any time in the table is past 12:59 without a PM. */
  has24Hours: boolean;
  mark: DecimalMark;
  unit: Unit;
  /** Whether a minus marks an expense, as on a bank statement, rather than a refund. */
  isSigned: boolean;
  /** Tips, and a cost that its column names, are their own source. */
  sourceName: string | undefined;
}

const DAY_ROLES: readonly Role[] = ["date", "startTime", "endDate", "endTime", "paysFrom", "paysTo"];
/** An odometer's three digits after a mark are always thousands, so it asks nothing. */
const MARKED_ROLES: readonly Role[] = [
  ...MONEY_ROLES,
  "distance",
  "workDistance",
  "moreDistance",
  "worked",
  "pause",
];

interface Evidence<Value> {
  shown: Set<Value>;
  unclear?: Cell;
}

function evidenceIn<Value>(
  cells: readonly Cell[],
  shownBy: (cell: Cell) => Value | "unclear" | undefined,
): Evidence<Value> {
  const evidence: Evidence<Value> = { shown: new Set() };
  for (const cell of cells) {
    const value = shownBy(cell);
    if (value === "unclear") evidence.unclear ??= cell;
    else if (value !== undefined) evidence.shown.add(value);
  }
  return evidence;
}

const only = <Value>(values: Iterable<Value>): Value | undefined => {
  const [first, ...others] = new Set(values);
  return others.length === 0 ? first : undefined;
};

/** Each column goes by its own cells or, where they show nothing, by the others'. Failing both, the driver is asked. */
function settle<Value>(
  columns: readonly (Evidence<Value> | undefined)[],
  answer: Value,
  ask: (example: string) => void,
): Value[] {
  const common = only(columns.flatMap((column) => [...(column?.shown ?? [])]));
  return columns.map((column) => {
    const value = column?.shown.size ? only(column.shown) : common;
    const example = column?.unclear;
    if (value === undefined && example !== undefined) ask(String(example));
    return value ?? answer;
  });
}

/** In a list of expenses with the odd refund, most expenses have no minus. */
function isSigned(role: Role, cells: readonly Cell[], sources: readonly Cell[]): boolean {
  const negatives = cells.filter(isNegative).length;
  const isPlainExpense = (cell: Cell, row: number) =>
    /[1-9]/.test(String(cell)) &&
    !isNegative(cell) &&
    (role === "expense" || NAMED_EXPENSE.test(wordsOf(sources[row] ?? "")));
  return (
    negatives > 0 &&
    (role === "expense" || role === "amount") &&
    negatives > cells.filter(isPlainExpense).length
  );
}

/** "TOLLS ($)" names the source "Tolls". */
function sourceNamedBy(role: Role, header: string): string | undefined {
  if (role !== "tips" && !(role === "expense" && NAMED_EXPENSE.test(wordsOf(header)))) return undefined;
  const words = header
    .replace(/\(.*|[_*$€£:]|\b(total|amount|paid|in)\b/gi, " ")
    .replace(/\s+/g, " ")
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** Adds to `questions` what the table leaves open. */
export function layOut(
  table: Table,
  roles: readonly Role[],
  answers: Answers & { unit: Unit },
  questions: Questions,
): Column[] {
  const cellsOf = roles.map((role, index) =>
    role === "ignored" ? [] : table.rows.map((row) => row[index] ?? ""),
  );
  const evidence = <Value>(wanted: readonly Role[], shownBy: (cell: Cell) => Value | "unclear" | undefined) =>
    roles.map((role, index) =>
      wanted.includes(role) ? evidenceIn(cellsOf[index] ?? [], shownBy) : undefined,
    );

  const orders = settle(
    evidence(DAY_ROLES, orderShownBy),
    answers.isDayFirst ?? region().isDayFirst,
    (cell) => (questions.isDayFirst ??= cell),
  );
  const usualMark = region().marks.decimal;
  const marks = settle(
    evidence<DecimalMark>(MARKED_ROLES, markShownBy),
    answers.decimalMark ?? usualMark,
    (cell) => (questions.decimalMark ??= cell),
  );
  const hasUnitColumn = roles.includes("distanceUnit") || roles.includes("odometerUnit");
  const unitEvidence = roles.map((role, index) => {
    if (!DISTANCE_ROLES.includes(role)) return undefined;
    const header = table.headers[index] ?? "";
    const shown = unitIn(wordsOf(header)) ?? unitIn(cellsOf[index]?.find((cell) => !isNothing(cell)));
    return { shown: new Set(shown && [shown]), unclear: hasUnitColumn ? undefined : header };
  });
  const units = settle(unitEvidence, answers.unit, (header) => (questions.unit ??= header));

  const isOf24Hours = (cell: Cell) => !saysHalfOfDay(cell) && (momentOf(cell, true)?.minute ?? 0) >= 13 * 60;
  const has24Hours = roles.some(
    (role, index) => (role === "startTime" || role === "endTime") && cellsOf[index]?.some(isOf24Hours),
  );
  const sources = cellsOf[roles.includes("source") ? roles.indexOf("source") : roles.indexOf("notes")] ?? [];
  return roles.map((role, index) => ({
    index,
    role,
    header: table.headers[index] ?? "",
    sourceName: sourceNamedBy(role, table.headers[index] ?? ""),
    isDayFirst: orders[index] ?? false,
    has24Hours,
    mark: marks[index] ?? usualMark,
    unit: units[index] ?? answers.unit,
    isSigned: MONEY_ROLES.includes(role) && isSigned(role, cellsOf[index] ?? [], sources),
  }));
}
