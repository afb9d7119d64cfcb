import { useMemo } from "react";
import type { MissionDetail } from "@/domain/records";
import type { FoundStop } from "@/domain/route/fix";
import { suggestedStops } from "@/domain/stops";
import { useSettings } from "@/hooks/records";

/** The found stops that are not on the mission's list. Without Plus the recorder sees too little to suggest any. */
export function useSuggestedStops(mission: MissionDetail | undefined): FoundStop[] {
  const { plusMode } = useSettings();
  return useMemo(() => (plusMode && mission ? suggestedStops(mission) : []), [mission, plusMode]);
}
