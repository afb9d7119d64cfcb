import { useLocalSearchParams } from "expo-router";
import { MissionRow } from "@/components/mission/MissionRow";
import { TransactionRow } from "@/components/money/TransactionRow";
import { ListIcon } from "@/components/ui/icons";
import { EmptyState } from "@/components/ui/Notice";
import { List, Screen } from "@/components/ui/Screen";
import type { RecordsFilter } from "@/database/queries/stats";
import { formatDay } from "@/domain/calendar";
import { countOf } from "@/domain/numberFormat";
import { useRead } from "@/hooks/records";

type Params = Omit<RecordsFilter, "hourOfWeek"> & { title?: string; hourOfWeek?: string };

/** The missions and transactions behind a bar, slice or cell. */
export default function Records() {
  const { title = "Records", from = "", to = "", hourOfWeek, ...narrowing } = useLocalSearchParams<Params>();
  const filter = { ...narrowing, from, to, hourOfWeek: hourOfWeek ? Number(hourOfWeek) : undefined };
  const found = useRead(["records", filter], ({ stats }) => stats.records(filter));
  if (!found) return <Screen title={title} />;

  const { missions, transactions } = found;
  const counts = [
    missions.length > 0 && countOf(missions.length, "mission"),
    transactions.length > 0 && countOf(transactions.length, "transaction"),
  ];
  return (
    <Screen title={title} subtitle={counts.filter(Boolean).join(" · ") || undefined}>
      <List
        data={[...missions, ...transactions]}
        renderItem={({ item }) =>
          "amountCents" in item ? (
            <TransactionRow transaction={item} when={formatDay(item.date)} />
          ) : (
            <MissionRow mission={item} />
          )
        }
        ListEmptyComponent={
          <EmptyState icon={ListIcon} title="No records" message="They may have been changed or deleted." />
        }
      />
    </Screen>
  );
}
