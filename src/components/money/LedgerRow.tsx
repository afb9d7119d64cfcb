import { memo } from "react";
import { formatDay } from "@/domain/calendar";
import type { NamedTransaction } from "@/domain/records";
import { useDeleteTransaction } from "@/hooks/useDeleteTransaction";
import { useLedger } from "@/store/ledger";
import { SwipeToDelete } from "./SwipeToDelete";
import { TransactionRow } from "./TransactionRow";

export const LedgerRow = memo(function LedgerRow({ transaction }: { transaction: NamedTransaction }) {
  const deleteTransaction = useDeleteTransaction();
  const isMarked = useLedger(({ savedId }) => savedId === transaction.id);
  return (
    <SwipeToDelete testID={`swipe ${transaction.id}`} onDelete={() => deleteTransaction(transaction)}>
      {(isSwiping) => (
        <TransactionRow
          transaction={transaction}
          when={formatDay(transaction.date)}
          isMarked={isMarked}
          disabled={isSwiping}
        />
      )}
    </SwipeToDelete>
  );
});
