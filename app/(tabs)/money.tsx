import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { LedgerRow } from "@/components/money/LedgerRow";
import { MoneyFilters, type Narrowing } from "@/components/money/MoneyFilters";
import { MonthHeader } from "@/components/money/MonthHeader";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { Tiles } from "@/components/ui/Card";
import { PlusIcon, WalletIcon } from "@/components/ui/icons";
import { EmptyState } from "@/components/ui/Notice";
import { List } from "@/components/ui/Screen";
import { netCents } from "@/domain/money";
import { useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { useMonth } from "@/store/month";
import { METRIC_TONES } from "@/theme/tokens";

export default function Money() {
  const { money } = useFormat();
  const [narrowing, narrow] = useState<Narrowing>({});
  const filter = { month: useMonth(), ...narrowing };
  const page = useRead(["money", filter], ({ transactions }) => transactions.month(filter), {
    keepPrevious: true,
  });
  // The totals paint first; the rows follow.
  const rows = useDeferredValue(page?.rows);
  const isNarrowed = Boolean(filter.kind ?? filter.sourceId);

  const add = (
    <Button
      kind="primary"
      large
      icon={PlusIcon}
      label="Add transaction"
      onPress={() => router.navigate("/transaction")}
    />
  );
  const header = page && (
    <>
      <MonthHeader total={money(netCents(page))} caption={isNarrowed ? "Net, filtered" : "Net"} />
      <Tiles
        tiles={[
          { label: "Income", value: money(page.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(page.expenseCents), tone: METRIC_TONES.expense },
        ]}
      />
      <MoneyFilters value={narrowing} onChange={narrow} />
    </>
  );
  return (
    <TabScreen title="Money" footer={add}>
      {page && (
        <List
          data={rows}
          header={header}
          initialNumToRender={5}
          renderItem={({ item }) => <LedgerRow transaction={item} />}
          ListEmptyComponent={
            rows && (
              <EmptyState
                icon={WalletIcon}
                title={isNarrowed ? "Nothing matches" : "No transactions this month"}
                message={isNarrowed ? "Try another type, source or month." : "Add what you earned or spent."}
              />
            )
          }
        />
      )}
    </TabScreen>
  );
}
