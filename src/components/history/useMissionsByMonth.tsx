import { View } from "react-native";
import { formatMonth, type Month, monthOf } from "@/domain/calendar";
import { netCents } from "@/domain/money";
import { countOf } from "@/domain/numberFormat";
import { useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { MissionRow } from "../mission/MissionRow";
import { RouteIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Text } from "../ui/Text";
import type { Listing } from "./listing";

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

export function useMissionsByMonth(upTo: Month | null): Listing {
  const { missions, loadMore } = useHistory(upTo);
  const rows = missions?.map((mission, index) => {
    const month = monthOf(mission.day);
    const content = (
      <>
        {month !== monthOf(missions[index - 1]?.day ?? "") && <MonthHeading month={month} />}
        <MissionRow mission={mission} />
      </>
    );
    return { id: mission.id, content };
  });
  const empty = upTo
    ? { title: `No missions up to ${formatMonth(upTo)}`, message: "Choose a later month." }
    : { title: "No missions yet", message: "Start one from Home. It shows here when it ends." };
  return { rows, onEndReached: loadMore, empty: <EmptyState icon={RouteIcon} {...empty} /> };
}
