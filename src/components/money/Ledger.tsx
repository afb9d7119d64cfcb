import { memo, useMemo } from "react";
import type { NamedBill } from "@/database/queries/bills";
import type { Month } from "@/domain/calendar";
import { groupedBy } from "@/domain/lists";
import { type MoneyTotals, netCents, signedCents } from "@/domain/money";
import { sumOf } from "@/domain/numberFormat";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { type Narrowing, narrowLedger, useLedger } from "@/store/ledger";
import { chooseMonth, stepMonth } from "@/store/month";
import { METRIC_TONES } from "@/theme/tokens";
import { Tiles } from "../ui/Card";
import { WalletIcon } from "../ui/icons";
import { List, useTopOf } from "../ui/List";
import { EmptyState } from "../ui/Notice";
import { useRowInView } from "../ui/useRowInView";
import { DueBills } from "./DueBills";
import { LedgerRow } from "./LedgerRow";
import { MoneyFilters } from "./MoneyFilters";
import { PeriodHeader } from "./PeriodHeader";

/** A month that is changed by its arrows leaves them under the thumb. */
const ARROWS_IN_VIEW_PT = 110;

const byDay = (rows: readonly NamedTransaction[]) =>
  [...groupedBy(rows, ({ date }) => date).values()].flatMap((day) =>
    day.map((transaction, index) => ({
      id: transaction.id,
      transaction,
      dayNetCents: index === 0 ? sumOf(day, signedCents) : undefined,
    })),
  );

const renderRow = ({ id, ...row }: ReturnType<typeof byDay>[number]) => <LedgerRow {...row} />;

interface LedgerProps {
  page: MoneyTotals & { month: Month; rows: NamedTransaction[] };
  dueBills: readonly NamedBill[];
  narrowing: Narrowing;
}

export const Ledger = memo(function Ledger({ page, dueBills, narrowing }: LedgerProps) {
  const { money } = useFormat();
  const isNarrowed = Boolean(narrowing.kind ?? narrowing.sourceId);
  const rows = useMemo(() => byDay(page.rows), [page.rows]);
  const list = useTopOf(page.month, ARROWS_IN_VIEW_PT);
  useRowInView(
    list,
    rows,
    useLedger((state) => state.savedId),
  );

  const header = (
    <>
      <PeriodHeader
        period={page.month}
        total={money(netCents(page))}
        name={isNarrowed ? "Net, filtered" : "Net"}
        basis="cash, by date"
        onChoose={chooseMonth}
        onStep={stepMonth}
      />
      <Tiles
        tiles={[
          { label: "Income", value: money(page.incomeCents), tone: METRIC_TONES.income },
          { label: "Expenses", value: money(page.expenseCents), tone: METRIC_TONES.expense },
        ]}
      />
      <DueBills bills={dueBills} />
      <MoneyFilters value={narrowing} onChange={narrowLedger} />
    </>
  );
  return (
    <List
      rows={rows}
      header={header}
      ref={list}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={WalletIcon}
          title={isNarrowed ? "Nothing matches" : "No transactions this month"}
          message={isNarrowed ? "Try another type, source or month." : "Add what you earned or spent."}
        />
      }
    />
  );
});
