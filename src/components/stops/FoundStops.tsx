// The stops that the recorder found, as suggestions: a faint row each, and an offer to keep them.
import { useState } from "react";
import { View } from "react-native";
import { newId } from "@/device/ids";
import { formatSpell } from "@/domain/calendar";
import { timeOn } from "@/domain/missionClock";
import { countOf } from "@/domain/numberFormat";
import type { MissionDetail } from "@/domain/records";
import type { FoundStop } from "@/domain/route/fix";
import { useAction } from "@/hooks/records";
import { closeSheet, openSheet } from "@/store/overlays";
import { usePalette } from "@/theme/usePalette";
import { Button } from "../ui/Button";
import { CARD } from "../ui/Card";
import { Glyph } from "../ui/Glyph";
import { CheckIcon, MapPinIcon } from "../ui/icons";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useSuggestedStops } from "./useSuggestedStops";

interface FoundProps {
  mission: MissionDetail;
  found: readonly FoundStop[];
}

const describe = (mission: MissionDetail, { startAt, endAt }: FoundStop) =>
  `${timeOn(mission, startAt)} · ${formatSpell(endAt - startAt)}`;

function useKeep(missionId: string) {
  const act = useAction();
  return (found: readonly FoundStop[], dropped: readonly FoundStop[] = []) =>
    act(({ activity }) =>
      activity.keepFoundStops(
        missionId,
        found.map(({ startAt }) => ({ id: newId(), startAt })),
        dropped.map(({ startAt }) => startAt),
      ),
    );
}

function FoundSheet({ mission, found }: FoundProps) {
  const palette = usePalette();
  const keep = useKeep(mission.id);
  const [leftOut, setLeftOut] = useState<readonly FoundStop[]>([]);
  const kept = found.filter((stop) => !leftOut.includes(stop));
  const toggle = (stop: FoundStop) =>
    setLeftOut(leftOut.includes(stop) ? leftOut.filter((other) => other !== stop) : [...leftOut, stop]);
  return (
    <Sheet title="Found by GPS">
      <View>
        <Text variant="small" tone="soft" className="mb-1">
          Arrival and time spent. Untick any that was no stop, and it is dropped.
        </Text>
        {found.map((stop) => {
          const isKept = !leftOut.includes(stop);
          return (
            <Touchable
              key={stop.startAt}
              role="checkbox"
              aria-checked={isKept}
              repeats
              onPress={() => toggle(stop)}
              className="min-h-12 flex-row items-center gap-3 active:opacity-60"
            >
              <View
                className={`h-6 w-6 items-center justify-center rounded-chip border ${isKept ? "border-accent bg-accent" : "border-soft"}`}
              >
                {isKept && <Glyph icon={CheckIcon} size={16} color={palette.onAccent} strokeWidth={3} />}
              </View>
              <Text tone={isKept ? "ink" : "soft"}>{describe(mission, stop)}</Text>
            </Touchable>
          );
        })}
      </View>
      <Button
        kind="primary"
        large
        label={kept.length > 0 ? `Keep ${countOf(kept.length, "stop")} as done` : "Keep none"}
        onPress={async () => (await keep(kept, leftOut)) && closeSheet()}
      />
    </Sheet>
  );
}

export const openFoundStops = (mission: MissionDetail, found: readonly FoundStop[]): void =>
  openSheet(<FoundSheet mission={mission} found={found} />);

export function FoundRow({ mission, stop }: { mission: MissionDetail; stop: FoundStop }) {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      onPress={() => openFoundStops(mission, [stop])}
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-dashed border-line px-3 active:bg-pressed"
    >
      <View className="w-10 items-center">
        <Glyph icon={MapPinIcon} size={18} color={palette.soft} />
      </View>
      <Text variant="small" tone="soft" className="flex-1">
        {`Stop found · ${describe(mission, stop)}`}
      </Text>
    </Touchable>
  );
}

export function FoundStopsOffer({ mission }: { mission: MissionDetail }) {
  const found = useSuggestedStops(mission);
  const keep = useKeep(mission.id);
  if (found.length === 0) return null;
  return (
    <View className={`${CARD} gap-2 p-3`}>
      <View>
        <Text variant="strong">{`${countOf(found.length, mission.stops.length > 0 ? "more stop" : "stop")} found`}</Text>
        <Text variant="small" tone="soft">
          GPS saw you stop there. They count only if you keep them.
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button grow label="Go through" onPress={() => openFoundStops(mission, found)} />
        <Button grow icon={CheckIcon} label="Keep as done" onPress={() => keep(found)} />
      </View>
    </View>
  );
}
