import { useRef } from "react";
import { View } from "react-native";
import { newId } from "@/device/ids";
import type { MissionDetail } from "@/domain/records";
import { stopAtHand } from "@/domain/stops";
import { defaultStopLabel } from "@/domain/timeline";
import { useAction } from "@/hooks/records";
import { recordedPosition } from "@/services/recording/position";
import { rememberMark, useLastMark } from "@/store/lastMark";
import { openSheet } from "@/store/overlays";
import { useRecorder } from "@/store/recorder";
import type { Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { withFeedback } from "../mission/QuickActions";
import { useOfferToResume } from "../mission/useOfferToResume";
import { Glyph } from "../ui/Glyph";
import { CheckIcon, type Icon, Undo2Icon, XIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ReasonSheet } from "./ReasonSheet";
import { useMarkStop, usePinStop } from "./useMarkStop";

interface StopButtonProps {
  label: string;
  /** The stop that it acts on. */
  detail?: string;
  icon: Icon;
  tone: Tone;
  isPrimary?: boolean;
  onPress(): void;
}

function StopButton({ label, detail, icon, tone, isPrimary, onPress }: StopButtonProps) {
  const palette = usePalette();
  const look = isPrimary ? "flex-[5] border-accent bg-accent" : "flex-[3] border-line bg-raised";
  return (
    <Touchable
      role="button"
      aria-label={detail ? `${label}: ${detail}` : label}
      disabled={!detail}
      onPress={withFeedback(onPress)}
      className={`min-h-16 min-w-0 items-center justify-center rounded-button border px-1.5 active:opacity-60 ${look}`}
    >
      <View className="flex-row items-center gap-1" style={{ opacity: detail ? 1 : 0.35 }}>
        <Glyph icon={icon} size={isPrimary ? 22 : 16} color={palette[tone]} strokeWidth={2.6} />
        <Text variant={isPrimary ? "subheading" : "smallStrong"} tone={tone} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
      {detail && (
        <Text variant="small" tone={isPrimary ? tone : "soft"} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

/** One tap finishes the pending stop at hand, or a new one. Undo stays until the next, and no toast covers them. */
export function StopButtons({ mission }: { mission: MissionDetail }) {
  const act = useAction();
  const markStop = useMarkStop();
  const pin = usePinStop();
  const offerToResume = useOfferToResume();
  const atHand = useRecorder(() => stopAtHand(mission.stops, recordedPosition()));
  const label = atHand?.label ?? defaultStopLabel(mission.stops.length + 1);
  const { mark } = useLastMark();
  const undoable = mission.stops.find(({ id, status }) => id === mark?.stopId && status === mark.status);
  const isSaving = useRef(false);

  async function finish(status: "done" | "failed") {
    if (isSaving.current) return;
    isSaving.current = true;
    const stop = atHand ?? { id: newId(), missionId: mission.id, label, note: null };
    const isSaved = await (atHand
      ? markStop(atHand, status)
      : act(({ activity }) => activity.saveStop({ ...stop, status, arrivedAt: Date.now() })));
    isSaving.current = false;
    if (!isSaved) return;
    if (!atHand) {
      rememberMark({ stopId: stop.id, status, before: null });
      pin(stop.id, "locateMarking");
    }
    if (status === "failed") openSheet(<ReasonSheet stop={stop} />);
    offerToResume(mission.id);
  }

  async function undo() {
    if (!undoable) return;
    // What the driver has typed for a stop outlives its mark.
    const isBare = undoable.label === defaultStopLabel(undoable.seq) && undoable.note === null;
    const isUndone = await (mark?.before === null && isBare
      ? act(({ activity }) => activity.removeStop(undoable.id))
      : markStop(undoable, "pending"));
    if (isUndone) rememberMark(null);
  }

  return (
    <View className="flex-row gap-2">
      <StopButton label="Undo" detail={undoable?.label} icon={Undo2Icon} tone="ink" onPress={undo} />
      <StopButton label="Failed" detail={label} icon={XIcon} tone="danger" onPress={() => finish("failed")} />
      <StopButton
        label="Done"
        detail={label}
        icon={CheckIcon}
        tone="onAccent"
        isPrimary
        onPress={() => finish("done")}
      />
    </View>
  );
}
