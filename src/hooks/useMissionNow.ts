import { useRecorder } from "@/store/recorder";
import { useNow } from "./useNow";

/** The running mission's time, which goes on when the phone's clock is set back. */
export function useMissionNow(missionId: string, everyMs?: number): number {
  return (
    useNow(everyMs) +
    useRecorder(({ progress }) => (progress?.missionId === missionId ? progress.setBackMs : 0))
  );
}
