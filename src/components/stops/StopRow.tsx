import { memo } from "react";
import { View } from "react-native";
import { formatSpell } from "@/domain/calendar";
import { STOP_LABELS } from "@/domain/missionTexts";
import type { Stop, StopStatus } from "@/domain/records";
import { REASON_LABELS } from "@/domain/stops";
import { openStopPage } from "@/hooks/navigation";
import { openSheet } from "@/store/overlays";
import { STOP_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { withFeedback } from "../mission/QuickActions";
import { StopSheet } from "../mission/StopSheet";
import { useOfferToResume } from "../mission/useOfferToResume";
import { RoundButton } from "../ui/Button";
import { CheckIcon, XIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { useMarkStop } from "./useMarkStop";

const MARKS = [
  { mark: "done", icon: CheckIcon },
  { mark: "failed", icon: XIcon },
] as const;

/** From its row or its pin: the form while the mission runs, and afterwards the stop's own page. */
export const openStop = (stop: Stop, isOver: boolean): void =>
  isOver ? openStopPage(stop) : openSheet(<StopSheet missionId={stop.missionId} stop={stop} />);

interface StopRowProps {
  stop: Stop;
  time: string;
  canMark: boolean;
}

// Memoised on plain values, so that a new entry leaves the other rows alone.
export const StopRow = memo(function StopRow({ stop, time, canMark }: StopRowProps) {
  const palette = usePalette();
  const markStop = useMarkStop();
  const offerToResume = useOfferToResume();
  async function markAs(status: StopStatus) {
    if (await markStop(stop, status)) offerToResume(stop.missionId);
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
  const details = [
    time,
    STOP_LABELS[stop.status],
    stop.reason && REASON_LABELS[stop.reason],
    stop.spentMs !== null && formatSpell(stop.spentMs),
    stop.foundByGps && "found by GPS",
    stop.note,
  ];
  return (
    <Row
      title={stop.label}
      detail={details.filter(Boolean).join(" · ")}
      lead={number}
      actions={canMark && marks}
      onPress={() => openStop(stop, !canMark)}
    />
  );
});
