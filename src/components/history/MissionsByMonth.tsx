import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { formatMonth, type Month, monthOf } from "@/domain/calendar";
import type { Earned } from "@/domain/earned/model";
import { netCents } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import type { MissionSummary } from "@/domain/records";
import { useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { MissionRow } from "../mission/MissionRow";
import { RouteIcon } from "../ui/icons";
import { List } from "../ui/List";
import { EmptyState } from "../ui/Notice";
import { Text } from "../ui/Text";

function MonthHeading({ month }: { month: Month }) {
  const { money, distance } = useFormat();
  const totals = useRead(["monthTotals", month], async ({ stats }) => (await stats.cash(month)).totals);
  return (
    <View className="px-1 pb-2 pt-1">
      <View className="flex-row items-center justify-between pr-2">
        <Text variant="subheading" role="heading">
          {formatMonth(month)}
        </Text>
        <Text variant="label">Earned</Text>
      </View>
      <Text variant="small" tone="soft">
        {totals
          ? `${countOf(totals.missionCount, "mission")} · ${distance(totals.distanceM)} · ${money(netCents(totals))}\u00a0cash\u00a0net`
          : " "}
      </Text>
    </View>
  );
}

interface Entry {
  id: string;
  mission: Earned<MissionSummary>;
  beginsMonth: boolean;
}

const renderEntry = ({ mission, beginsMonth }: Entry) => (
  <>
    {beginsMonth && <MonthHeading month={monthOf(mission.day)} />}
    <MissionRow mission={mission} />
  </>
);

export function MissionsByMonth({ upTo, header }: { upTo: Month | null; header: ReactNode }) {
  const { missions, loadMore } = useHistory(upTo);
  const entries = useMemo(
    () =>
      missions?.map((mission, index) => ({
        id: mission.id,
        mission,
        beginsMonth: monthOf(mission.day) !== monthOf(missions[index - 1]?.day ?? ""),
      })),
    [missions],
  );
  const empty = upTo
    ? { title: `No missions up to ${formatMonth(upTo)}`, message: "Choose a later month." }
    : { title: "No missions yet", message: "Start one from Home. It shows here when it ends." };
  return (
    <List
      rows={entries}
      header={header}
      renderRow={renderEntry}
      onEndReached={loadMore}
      empty={<EmptyState icon={RouteIcon} {...empty} />}
    />
  );
}
