import type { NamedTransaction } from "@/domain/records";
import { showToast } from "@/store/overlays";
import { useAction } from "./records";

/** Deletes at once and offers to undo. Resolves to whether it worked. */
export function useDeleteTransaction(): (transaction: NamedTransaction) => Promise<boolean> {
  const act = useAction();
  return async ({ sourceName, ...transaction }) => {
    const isDeleted = await act(({ transactions }) => transactions.remove(transaction.id));
    const undo = () => void act(({ transactions }) => transactions.restore(transaction));
    if (isDeleted) showToast(`${sourceName} ${transaction.kind} deleted`, { label: "Undo", onPress: undo });
    return isDeleted;
  };
}
