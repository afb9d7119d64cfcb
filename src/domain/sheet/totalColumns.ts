// A total beside its parts would count twice.
import { sumOf } from "../numberFormat";
import { areAboutEqual, roughSizeOf } from "./figures";
import type { Cell } from "./grid";
import type { Role } from "./roles";

const TOTAL = /\b(?:total|sum|gesamt|summe)\b/;
const ALLOWANCE = /\b(?:rate|value|allowance|deduction|reimburs|mileage cost)/;
const BARE_TOTAL = /^(?:total|sum|gesamt|summe)(?: amount)?$/;

/** The roles with one of the two left unused. `sample` is the first rows under the columns' `names`. */
export function withoutDoubles(
  guessed: readonly Role[],
  names: readonly string[],
  sample: readonly Cell[][],
): Role[] {
  const roles = [...guessed];
  const columnsOf = (...wanted: Role[]) =>
    roles.flatMap((role, column) => (wanted.includes(role) ? column : []));
  const isTotal = (column: number) => TOTAL.test(names[column] ?? "");
  const isPart = (column: number) => !isTotal(column);
  const drop = (columns: number[]) => columns.forEach((column) => (roles[column] = "ignored"));
  const sumIn = (columns: number[]) =>
    sumOf(sample, (row) => sumOf(columns, (column) => roughSizeOf(row[column])));

  // Beside tips and no other pay, a bare total is the pay with them.
  const [amount = -1, ...otherPay] = columnsOf("amount", "income");
  if (columnsOf("tips").length > 0 && otherPay.length === 0 && BARE_TOTAL.test(names[amount] ?? ""))
    roles[amount] = "income";

  // The parts are kept if they include the main one, and none is missing.
  for (const [main, extra] of [["tips"], ["income", "tips"], ["expense"]] as const) {
    const [totals, parts] = [columnsOf(main).filter(isTotal), columnsOf(main).filter(isPart)];
    if (totals.length === 0) continue;
    const allParts = [...parts, ...(extra ? columnsOf(extra) : [])];
    const [ofParts, total] = [sumIn(allParts), sumIn(totals.slice(0, 1))];
    // A total of costs may hold a mileage allowance, which is no expense.
    const mayHoldMore = main === "expense" && names.some((name) => ALLOWANCE.test(name));
    const isShort = totals.length === 1 && !mayHoldMore && ofParts < total && !areAboutEqual(ofParts, total);
    drop(parts.length > 0 && !isShort ? totals : allParts);
  }
  if (columnsOf("distance").some(isTotal)) drop(columnsOf("distance", "moreDistance").filter(isPart));

  // Beside a distance or other money, a bare total is worked out from those.
  const distances = columnsOf("distance", "workDistance", "moreDistance", "startOdometer", "endOdometer");
  const named = columnsOf("income", "expense");
  if (distances.length + named.length > 0 || columnsOf("amount").some(isPart))
    drop(columnsOf("amount").filter(isTotal));
  // A bank may give each sum twice: signed, and as money in or out.
  if (named.length > 1)
    drop(columnsOf("amount").filter((column) => areAboutEqual(sumIn([column]), sumIn(named))));
  return roles;
}
