import { memo } from "react";
import type { Month } from "@/domain/calendar";
import { type MoneyTotals, netCents } from "@/domain/money";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { useRowInView } from "@/hooks/useRowInView";
import { type Narrowing, narrowLedger, useLedger } from "@/store/ledger";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles } from "../ui/Card";
import { WalletIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { List } from "../ui/Screen";
import { LedgerRow } from "./LedgerRow";
import { MoneyFilters } from "./MoneyFilters";
import { MonthHeader } from "./MonthHeader";

const renderRow = ({ item }: { item: NamedTransaction }) => <LedgerRow transaction={item} />;

interface LedgerProps {
  page: MoneyTotals & { month: Month; rows: NamedTransaction[] };
  narrowing: Narrowing;
}

export const Ledger = memo(function Ledger({ page, narrowing }: LedgerProps) {
  const { money } = useFormat();
  const isNarrowed = Boolean(narrowing.kind ?? narrowing.sourceId);
  const showingSaved = useRowInView(
    page.rows,
    useLedger((state) => state.savedId),
  );

  const header = (
    <>
      <MonthHeader
        month={page.month}
        total={money(netCents(page))}
        caption={isNarrowed ? "Net, filtered" : "Net"}
      />
      <Tiles
        tiles={[
          { label: "Income", value: money(page.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(page.expenseCents), tone: METRIC_TONES.expense },
        ]}
      />
      <MoneyFilters value={narrowing} onChange={narrowLedger} />
    </>
  );
  return (
    <List
      data={page.rows}
      header={header}
      {...showingSaved}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon={WalletIcon}
          title={isNarrowed ? "Nothing matches" : "No transactions this month"}
          message={isNarrowed ? "Try another type, source or month." : "Add what you earned or spent."}
        />
      }
    />
  );
});
