import type { RecordsFilter } from "@/database/queries/statsRecords";
import type { DayRange } from "@/domain/calendar";
import { type Accounts, stepsFromCash } from "@/domain/earned/accounts";
import { type MoneyTotals, netCents } from "@/domain/money";
import { closeSheet, openSheet } from "@/store/overlays";
import { TitledCard } from "../ui/Card";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { openRecords } from "./openRecords";
import { Sum } from "./Sum";
import { awaitingText } from "./wording";

interface CashToEarnedProps {
  range: DayRange;
  cash: MoneyTotals;
  accounts: Accounts;
  awaitingCount: number;
}

const CASH_TO_EARNED = {
  title: "From cash to earned",
  caption: "Rates use what finished missions earned, whenever it was paid.",
};

function CashToEarnedSum({ range: { from, to }, cash, accounts, awaitingCount }: CashToEarnedProps) {
  const { payOfOtherDays: pay, costsOfOtherDays: costs, ...apart } = stepsFromCash(cash, accounts);
  const opening = (title: string, of: RecordsFilter["of"]) => () => {
    closeSheet();
    openRecords({ title, records: { from, to, of } });
  };
  const unmatched = "Not matched to any work";
  return (
    <Sum
      first={{ label: "Cash net", cents: netCents(cash) }}
      steps={[
        {
          label: pay > 0 ? "Paid at another time, for this work" : "Pay for work at another time",
          cents: pay,
        },
        { label: costs > 0 ? "Costs spread to other days" : "Costs spread from other days", cents: costs },
        {
          label: `Left out: ${awaitingText(awaitingCount)}`,
          cents: apart.awaiting,
          onPress: opening("Awaiting pay", "awaiting"),
        },
        { label: "On the running mission", cents: apart.running },
        { label: unmatched, cents: apart.unmatched, onPress: opening(unmatched, "unmatched") },
      ]}
      result={{ label: "Earned", cents: netCents(accounts.earned) }}
    />
  );
}

/** Shown only where the two differ. */
export function CashToEarned(props: CashToEarnedProps) {
  if (Object.values(stepsFromCash(props.cash, props.accounts)).every((cents) => cents === 0)) return null;
  return (
    <TitledCard {...CASH_TO_EARNED}>
      <CashToEarnedSum {...props} />
    </TitledCard>
  );
}

export function openCashToEarned(props: CashToEarnedProps): void {
  openSheet(
    <Sheet title={CASH_TO_EARNED.title}>
      <Text variant="small" tone="soft">
        {CASH_TO_EARNED.caption}
      </Text>
      <CashToEarnedSum {...props} />
    </Sheet>,
  );
}
