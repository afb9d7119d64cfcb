import { RuleError } from "../errors";
import type { MoneyKind } from "../records";
import { centsIn, isNegative } from "./figures";
import type { Cell } from "./grid";
import type { Column } from "./layout";
import { MONEY_ROLES, NAMED_EXPENSE, PLAIN_EXPENSE, PLAIN_INCOME, TIPS, wordsOf } from "./roles";
import type { Row } from "./row";

export interface RowAmount {
  kind: MoneyKind;
  amountCents: number;
  sourceName: string;
}

export interface MoneyContext {
  currency: string;
  /** The kind of the driver's own source with that name. */
  kindOfSource(name: string): MoneyKind | undefined;
}

const UNNAMED = { income: "Deliveries", expense: "Other expenses" };

function kindIn(text: string | undefined): MoneyKind | undefined {
  const words = wordsOf(text ?? "");
  if (words === "out" || PLAIN_EXPENSE.test(words) || NAMED_EXPENSE.test(words)) return "expense";
  return words === "in" || PLAIN_INCOME.test(words) || TIPS.test(words) ? "income" : undefined;
}

/** An amount that could be either goes by a column that says which, its sign, or its source's name. */
function kindOfAmount(row: Row, cell: Cell, column: Column, context: MoneyContext): MoneyKind {
  const [said, source] = [row.text("kind"), row.text("source")];
  if (said !== undefined) {
    const kind = kindIn(said);
    if (!kind) throw new RuleError(`“${said}” is neither income nor expense.`);
    return kind;
  }
  if (column.isSigned) return isNegative(cell) ? "expense" : "income";
  const isForWork =
    row.has("distance") || row.has("startOdometer") || (row.has("client") && !row.has("source"));
  return (source && context.kindOfSource(source)) || (kindIn(source) ?? (isForWork ? "income" : "expense"));
}

export function amountsOf(row: Row, context: MoneyContext): RowAmount[] {
  const amounts: RowAmount[] = [];
  for (const role of MONEY_ROLES) {
    row.all(role, (cell, column) => {
      const amountCents = centsIn(cell, column.mark, context.currency);
      if (amountCents === null) return;
      const kind =
        role === "amount" ? kindOfAmount(row, cell, column, context) : role === "expense" ? role : "income";
      if (isNegative(cell) && !(kind === "expense" && (column.isSigned || row.has("kind"))))
        throw new RuleError("The amount can't be negative. Enter a refund as income.");
      const named =
        column.sourceName ?? row.text("source") ?? (kind === "income" ? row.text("client") : undefined);
      amounts.push({ kind, amountCents, sourceName: named || UNNAMED[kind] });
    });
  }
  return amounts;
}
