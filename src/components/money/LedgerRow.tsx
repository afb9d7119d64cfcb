import { memo } from "react";
import { View } from "react-native";
import { formatDay } from "@/domain/calendar";
import type { NamedTransaction } from "@/domain/records";
import { useDeleteTransaction } from "@/hooks/useDeleteTransaction";
import { useFormat } from "@/hooks/useFormat";
import { useLedger } from "@/store/ledger";
import { SectionTitle } from "../ui/Card";
import { Text } from "../ui/Text";
import { SwipeToDelete } from "./SwipeToDelete";
import { TransactionRow } from "./TransactionRow";

interface LedgerRowProps {
  transaction: NamedTransaction;
  /** Given for the first row of a day, which carries the day's heading. */
  dayNetCents: number | undefined;
}

export const LedgerRow = memo(function LedgerRow({ transaction, dayNetCents }: LedgerRowProps) {
  const { money } = useFormat();
  const deleteTransaction = useDeleteTransaction();
  const isMarked = useLedger(({ savedId }) => savedId === transaction.id);
  return (
    <View className="gap-2">
      {dayNetCents !== undefined && (
        <SectionTitle title={formatDay(transaction.date)}>
          <Text variant="smallStrong" tone="soft" className="pr-3">
            {`Net ${money(dayNetCents)}`}
          </Text>
        </SectionTitle>
      )}
      <SwipeToDelete testID={`swipe ${transaction.id}`} onDelete={() => deleteTransaction(transaction)}>
        {(isSwiping) => <TransactionRow transaction={transaction} isMarked={isMarked} disabled={isSwiping} />}
      </SwipeToDelete>
    </View>
  );
});
