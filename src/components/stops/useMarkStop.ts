import type { Stop, StopStatus } from "@/domain/records";
import { useAction } from "@/hooks/records";
import { currentPosition, WITHIN_M } from "@/services/recording/position";

/** Pins a stop once it is saved: a position can take seconds, or never come. */
export function usePinStop(): (id: string, write: "locateStop" | "locateMarking") => void {
  const act = useAction();
  return (id, write) =>
    void currentPosition(WITHIN_M.stop).then(
      (position) => position && act(({ activity }) => activity[write](id, position)),
    );
}

/** Resolves to whether it was saved. */
export function useMarkStop(): (stop: Stop, status: StopStatus) => Promise<boolean> {
  const act = useAction();
  const pin = usePinStop();
  return async ({ id, status: before }, status) => {
    const isSaved = await act(({ activity }) => activity.markStop(id, status));
    if (isSaved && before === "pending") pin(id, "locateMarking");
    return isSaved;
  };
}
