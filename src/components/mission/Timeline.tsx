import type { ReactNode } from "react";
import { formatDay } from "@/domain/calendar";
import { timeOn } from "@/domain/missionClock";
import type { MissionDetail } from "@/domain/records";
import { stopTime } from "@/domain/stops";
import { type TimelineEntry, timelineOf } from "@/domain/timeline";
import { openSheet } from "@/store/overlays";
import { TransactionRow } from "../money/TransactionRow";
import { FoundRow } from "../stops/FoundStops";
import { StopRow } from "../stops/StopRow";
import { useSuggestedStops } from "../stops/useSuggestedStops";
import { SectionTitle } from "../ui/Card";
import { NotebookPenIcon } from "../ui/icons";
import { List } from "../ui/List";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { NoteSheet } from "./NoteSheet";
import { PauseRow } from "./PauseSheet";

function Entry({ entry, mission }: { entry: TimelineEntry; mission: MissionDetail }) {
  const time = timeOn(mission, entry.at);
  switch (entry.type) {
    case "stop":
      return (
        <StopRow
          stop={entry.stop}
          time={timeOn(mission, stopTime(entry.stop))}
          canMark={mission.status !== "completed"}
        />
      );
    case "found":
      return <FoundRow mission={mission} stop={entry.found} />;
    case "note":
      return (
        <Row
          title="Note"
          detail={`${time} · ${entry.note.text}`}
          icon={NotebookPenIcon}
          tone="violet"
          onPress={() => openSheet(<NoteSheet missionId={mission.id} note={entry.note} />)}
        />
      );
    case "money": {
      const wasEnteredDuring = entry.at >= mission.startAt && entry.at <= (mission.endAt ?? Infinity);
      return (
        <TransactionRow
          transaction={entry.transaction}
          isOnItsMission
          when={wasEnteredDuring ? time : formatDay(entry.transaction.date)}
        />
      );
    }
    case "pause":
      return <PauseRow mission={mission} pause={entry.pause} />;
  }
}

interface TimelineProps {
  /** Undefined while it is read. */
  mission: MissionDetail | undefined;
  children: ReactNode;
}

/** A mission's entries under the given header: newest first while it runs, in order once it is over. */
export function Timeline({ mission, children }: TimelineProps) {
  const isOver = mission?.status === "completed";
  const suggested = useSuggestedStops(mission);
  const inOrder = mission && timelineOf(mission, suggested);
  const entries = isOver ? inOrder : inOrder && [...inOrder].reverse();
  return (
    <List
      rows={entries}
      holdsPlace={mission?.endAt === null}
      header={
        <>
          {children}
          {mission && <SectionTitle title="Activity" />}
        </>
      }
      kindOf={({ type }) => type}
      renderRow={(item) => mission && <Entry entry={item} mission={mission} />}
      empty={
        <Text variant="small" tone="soft" className="px-1">
          {isOver
            ? "No stops, money or notes were logged."
            : "Stops, money and notes show here as you add them."}
        </Text>
      }
    />
  );
}
