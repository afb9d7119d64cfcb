import { memo, useDeferredValue } from "react";
import type { Month } from "@/domain/calendar";
import { type MoneyTotals, netCents } from "@/domain/money";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles } from "../ui/Card";
import { WalletIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { List } from "../ui/Screen";
import { LedgerRow } from "./LedgerRow";
import { MoneyFilters, type Narrowing } from "./MoneyFilters";
import { MonthHeader } from "./MonthHeader";

/** As many as show under the header on a tall phone. */
const FIRST_ROWS = 5;

const renderRow = ({ item }: { item: NamedTransaction }) => <LedgerRow transaction={item} />;
// Another month refills the rows that are there, which is several times faster than mounting new ones.
const byPlace = (_: NamedTransaction, index: number) => String(index);

interface LedgerProps {
  page: MoneyTotals & { month: Month; rows: NamedTransaction[] };
  narrowing: Narrowing;
  onNarrow(narrowing: Narrowing): void;
}

export const Ledger = memo(function Ledger({ page, narrowing, onNarrow }: LedgerProps) {
  const { money } = useFormat();
  const isNarrowed = Boolean(narrowing.kind ?? narrowing.sourceId);
  // On a change of month the header is in view, so the rows below the fold can follow later.
  const later = useDeferredValue(page);
  const rows =
    later.month === page.month
      ? page.rows
      : [...page.rows.slice(0, FIRST_ROWS), ...later.rows.slice(FIRST_ROWS, page.rows.length)];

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
      <MoneyFilters value={narrowing} onChange={onNarrow} />
    </>
  );
  return (
    <List
      data={rows}
      header={header}
      initialNumToRender={FIRST_ROWS}
      keyExtractor={byPlace}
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
