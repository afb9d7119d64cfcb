import type { Stop, StopStatus } from "@/domain/records";
import { useAction } from "@/hooks/records";
import { currentPosition, WITHIN_M } from "@/services/recording/position";
import { rememberMark, useLastMark } from "@/store/lastMark";

/** Pins a stop once it is saved: a position can take seconds, or never come. */
export function usePinStop(): (id: string, write: "locateStop" | "locateMarking") => void {
  const act = useAction();
  return (id, write) =>
    void currentPosition(WITHIN_M.stop).then(
      (position) => position && act(({ activity }) => activity[write](id, position)),
    );
}

/** Resolves to whether it was saved. Taking the last mark back restores the one before it. */
export function useMarkStop(): (stop: Stop, status: StopStatus) => Promise<boolean> {
  const act = useAction();
  const pin = usePinStop();
  return async (stop, status) => {
    const { mark } = useLastMark.getState();
    const earlier = mark?.stopId === stop.id && mark.status === stop.status ? mark.before : null;
    const isTakenBack =
      earlier && earlier.status !== "pending" && [earlier.status, "pending"].includes(status);
    const isSaved = await act(({ activity }) =>
      isTakenBack ? activity.restoreMarking(earlier) : activity.markStop(stop.id, status),
    );
    if (!isSaved) return false;
    rememberMark(isTakenBack ? null : { stopId: stop.id, status, before: stop });
    if (stop.status === "pending" && !isTakenBack) pin(stop.id, "locateMarking");
    return true;
  };
}
