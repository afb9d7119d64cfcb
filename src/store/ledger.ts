import { create } from "zustand";
import { MINUTE_MS, type Month, monthOf } from "@/domain/calendar";
import type { MoneyKind, Transaction } from "@/domain/records";
import { chooseMonth } from "./month";

export interface Narrowing {
  kind?: MoneyKind;
  sourceId?: string;
}

interface Ledger {
  narrowing: Narrowing;
  /** The transaction that was saved last, which Money scrolls to and marks. */
  savedId: string | null;
  /** Its month, until Money has turned to it. */
  savedMonth: Month | null;
}

const UNMARKED = { savedId: null, savedMonth: null };

/** What Money shows of the chosen month. */
export const useLedger = create<Ledger>(() => ({ narrowing: {}, ...UNMARKED }));

/** After this, Money opens on its totals again, not on an entry that the driver has forgotten. */
const MARKED_MS = MINUTE_MS;
let unmarking: ReturnType<typeof setTimeout> | undefined;

export const narrowLedger = (narrowing: Narrowing): void => useLedger.setState({ narrowing, ...UNMARKED });

/** If Money is opened soon, its month and filter have the transaction in view. A new source has no id yet. */
export function showInLedger(
  saved: Pick<Transaction, "id" | "kind" | "date"> & { source: { id: string | null } },
): void {
  const { narrowing } = useLedger.getState();
  const { kind = saved.kind, sourceId = saved.source.id } = narrowing;
  const passes = kind === saved.kind && sourceId === saved.source.id;
  useLedger.setState({
    narrowing: passes ? narrowing : {},
    savedId: saved.id,
    savedMonth: monthOf(saved.date),
  });
  clearTimeout(unmarking);
  unmarking = setTimeout(() => useLedger.setState(UNMARKED), MARKED_MS);
}

export function turnToSavedMonth(month: Month): void {
  useLedger.setState({ savedMonth: null });
  chooseMonth(month);
}
