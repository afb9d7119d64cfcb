import { countOf } from "@/domain/numberFormat";
import type { NamedTransaction } from "@/domain/records";
import { showToast, type Toast, useOverlays } from "@/store/overlays";
import { useAction } from "./records";

/** What each Undo would bring back. */
const undone = new WeakMap<object, NamedTransaction[]>();

/** Deletes at once and offers to undo, with all that the Undo on screen still holds. Resolves to whether it worked. */
export function useDeleteTransaction(): (transaction: NamedTransaction) => Promise<boolean> {
  const act = useAction();
  return async (transaction) => {
    if (!(await act(({ transactions }) => transactions.remove(transaction.id)))) return false;
    const removed = [...(undone.get(useOverlays.getState().toast?.action ?? {}) ?? []), transaction];
    const undo: Toast["action"] = {
      label: "Undo",
      onPress: () => void act(({ transactions }) => transactions.restore(removed)),
    };
    undone.set(undo, removed);
    const what =
      removed.length > 1
        ? countOf(removed.length, "transaction")
        : `${transaction.sourceName} ${transaction.kind}`;
    showToast(`${what} deleted`, undo);
    return true;
  };
}
