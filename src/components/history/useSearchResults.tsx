import { formatFullDay } from "@/domain/calendar";
import { dayOn, timeOn } from "@/domain/missionClock";
import { outcomeOf } from "@/domain/missionTexts";
import { countOf } from "@/domain/numberFormat";
import type { MissionSummary, Stop } from "@/domain/records";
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
import type { Line, Listing } from "./listing";

function FoundStop({ mission, stop }: { mission: MissionSummary; stop: Stop }) {
  return (
    <Row
      title={stop.label}
      detail={[
        `${formatFullDay(dayOn(mission, stopTime(stop)))} · ${timeOn(mission, stopTime(stop))}`,
        [mission.clientName, outcomeOf(stop), stop.note ?? []].flat().join(" · "),
      ].join("\n")}
      icon={MapPinIcon}
      tone={STOP_TONES[stop.status]}
      onPress={() => openStopPage(stop)}
    />
  );
}

/** A list item for each row, not each mission, so that a keystroke draws only what is in view. */
function linesOf({ id, mission, row, stops, moreStops }: Found): Line[] {
  const more = (
    <Button
      kind="link"
      label={`${countOf(moreStops, "more stop")} on this mission`}
      onPress={() => openMission(id)}
    />
  );
  return [
    ...(row ? [{ id: `mission ${id}`, content: <MissionRow mission={row} /> }] : []),
    ...stops.map((stop) => ({ id: `stop ${stop.id}`, content: <FoundStop mission={mission} stop={stop} /> })),
    ...(moreStops > 0 ? [{ id: `more ${id}`, content: more }] : []),
  ];
}

/** Null until a search has its first results. */
export function useSearchResults(search: Search | null): Listing | null {
  const { found, loadMore } = useSearch(search);
  if (!search || !found) return null;
  const empty = search.text.trim()
    ? { title: "Nothing found", message: "Try fewer words, or part of one." }
    : { title: "No failed stops", message: "A stop that you mark failed shows here once its mission ends." };
  return {
    rows: found.flatMap(linesOf),
    onEndReached: loadMore,
    empty: <EmptyState icon={SearchIcon} {...empty} />,
  };
}
