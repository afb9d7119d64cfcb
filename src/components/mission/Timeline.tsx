import { memo, type ReactNode, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { formatDay } from "@/domain/calendar";
import { timeOn } from "@/domain/missionClock";
import type { MissionDetail, Stop, StopStatus } from "@/domain/records";
import { stopTime } from "@/domain/stops";
import { type TimelineEntry, timelineOf } from "@/domain/timeline";

import { useAction } from "@/hooks/records";
import { openSheet } from "@/store/overlays";
import { STOP_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { TransactionRow } from "../money/TransactionRow";
import { RoundButton } from "../ui/Button";
import { SectionTitle } from "../ui/Card";
import { CheckIcon, NotebookPenIcon, XIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { List } from "../ui/Screen";
import { Text } from "../ui/Text";
import { NoteSheet } from "./NoteSheet";
import { PauseRow } from "./PauseSheet";
import { withFeedback } from "./QuickActions";
import { STOP_LABELS, StopSheet } from "./StopSheet";
import { useOfferToResume } from "./useOfferToResume";

const MARKS = [
  { mark: "done", icon: CheckIcon },
  { mark: "failed", icon: XIcon },
] as const;

// Memoised on plain values, so that a new entry leaves the other rows alone.
const StopRow = memo(function StopRow({
  stop,
  time,
  canMark,
}: {
  stop: Stop;
  time: string;
  canMark: boolean;
}) {
  const palette = usePalette();
  const act = useAction();
  const offerToResume = useOfferToResume();
  async function markAs(status: StopStatus) {
    if (await act(({ activity }) => activity.markStop(stop.id, status))) offerToResume(stop.missionId);
  }
  const number = (
    <View
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: palette[STOP_TONES[stop.status]] }}
    >
      <Text variant="strong" tone="canvas" allowFontScaling={false}>
        {stop.seq}
      </Text>
    </View>
  );
  const marks = MARKS.map(({ mark, icon }) => {
    const next = stop.status === mark ? "pending" : mark;
    return (
      <RoundButton
        key={mark}
        label={next === mark ? `Mark ${stop.label} ${mark}` : `Undo ${mark} for ${stop.label}`}
        icon={icon}
        activeTone={next === mark ? undefined : STOP_TONES[mark]}
        onPress={withFeedback(() => markAs(next))}
      />
    );
  });
  return (
    <Row
      title={stop.label}
      detail={[time, STOP_LABELS[stop.status], stop.note].filter(Boolean).join(" · ")}
      lead={number}
      actions={canMark && marks}
      onPress={() => openSheet(<StopSheet missionId={stop.missionId} stop={stop} />)}
    />
  );
});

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

/** A mission's entries under the given header: newest first while it runs, in order once it is over. */
export function Timeline({ mission, children }: { mission: MissionDetail; children: ReactNode }) {
  const isOver = mission.status === "completed";
  const entries = useMemo(
    () => (isOver ? timelineOf(mission) : timelineOf(mission).reverse()),
    [mission, isOver],
  );
  // The header fills most of the first screen, so it paints first.
  const isDrawn = useDeferredValue(true, false);
  return (
    <List
      data={isDrawn ? entries : []}
      header={
        <>
          {children}
          <SectionTitle title="Activity" />
        </>
      }
      renderItem={({ item }) => <Entry entry={item} mission={mission} />}
      ListEmptyComponent={
        entries.length > 0 ? null : (
          <Text variant="small" tone="soft" className="px-1">
            {isOver
              ? "No stops, money or notes were logged."
              : "Stops, money and notes show here as you add them."}
          </Text>
        )
      }
    />
  );
}
