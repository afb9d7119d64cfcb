import { useLocalSearchParams } from "expo-router";
import { MissionRow } from "@/components/mission/MissionRow";
import { TransactionRow } from "@/components/money/TransactionRow";
import { RecordsTotal } from "@/components/stats/RecordsTotal";
import { ListIcon } from "@/components/ui/icons";
import { List } from "@/components/ui/List";
import { EmptyState } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { RecordsFilter } from "@/database/queries/statsRecords";
import { formatDay, formatDuration, isDay, today } from "@/domain/calendar";
import { countOf } from "@/domain/numberFormat";
import { isTimeUse, TIME_USES } from "@/domain/stats/timeUse";
import { useRead } from "@/hooks/records";

type Params = Partial<Pick<RecordsFilter, "of" | "id" | "from" | "to">> & { title?: string };

const dayOr = (text = "") => (isDay(text) ? text : today());

/** The missions or transactions behind a bar, slice or cell. */
export default function Records() {
  const { title = "Records", of = "cash", id, from, to } = useLocalSearchParams<Params>();
  const filter = { of, id, from: dayOr(from), to: dayOr(to) };
  const found = useRead(["records", filter], ({ stats }) => stats.records(filter));
  if (!found) return <Screen title={title} />;

  const rows = [...found.missions, ...found.transactions];
  const count = countOf(rows.length, found.missions.length > 0 ? "mission" : "transaction");
  return (
    <Screen title={title} subtitle={rows.length > 0 ? count : undefined}>
      <List
        rows={rows}
        header={rows.length > 0 && <RecordsTotal of={of} records={found} />}
        renderRow={(item) =>
          "amountCents" in item ? (
            <TransactionRow transaction={item} when={formatDay(item.date)} />
          ) : (
            <MissionRow
              mission={item}
              figure={isTimeUse(of) ? `${formatDuration(TIME_USES[of](item))} h` : undefined}
            />
          )
        }
        empty={
          <EmptyState icon={ListIcon} title="No records" message="There are none for this figure now." />
        }
      />
    </Screen>
  );
}
