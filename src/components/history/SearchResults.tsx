import type { ReactNode } from "react";
import { View } from "react-native";
import { formatFullDay } from "@/domain/calendar";
import { dayOn, timeOn } from "@/domain/missionClock";
import { outcomeOf } from "@/domain/missionTexts";
import { countOf } from "@/domain/numberFormat";
import type { Found, Search } from "@/domain/search";
import { stopTime } from "@/domain/stops";
import { openMission, openStopPage } from "@/hooks/navigation";
import { useSearch } from "@/hooks/useHistory";
import { STOP_TONES } from "@/theme/tokens";
import { MissionRow } from "../mission/MissionRow";
import { Button } from "../ui/Button";
import { MapPinIcon, SearchIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { List } from "../ui/Screen";

const renderFound = ({ item: { mission, row, stops, moreStops } }: { item: Found }) => (
  <View className="gap-2">
    {row && <MissionRow mission={row} />}
    {stops.map((stop) => (
      <Row
        key={stop.id}
        title={stop.label}
        detail={[
          `${formatFullDay(dayOn(mission, stopTime(stop)))} · ${timeOn(mission, stopTime(stop))}`,
          [mission.clientName, outcomeOf(stop), stop.note ?? []].flat().join(" · "),
        ].join("\n")}
        icon={MapPinIcon}
        tone={STOP_TONES[stop.status]}
        onPress={() => openStopPage(stop)}
      />
    ))}
    {moreStops > 0 && (
      <Button
        kind="link"
        label={`${countOf(moreStops, "more stop")} on this mission`}
        onPress={() => openMission(mission.id)}
      />
    )}
  </View>
);

export function SearchResults({ search, header }: { search: Search; header: ReactNode }) {
  const { found, loadMore } = useSearch(search);
  const empty = search.text.trim()
    ? { title: "Nothing found", message: "Try fewer words, or part of one." }
    : { title: "No failed stops", message: "A stop that you mark failed shows here once its mission ends." };
  return (
    <List
      data={found}
      header={header}
      renderItem={renderFound}
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={found && <EmptyState icon={SearchIcon} {...empty} />}
    />
  );
}
