// Work that is done between taps, so that the next tap finds it ready.
import { type Query, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { whenIdle } from "@/device/idle";

const QUIET_MS = 100;

/** Calls `work` each time that reading and the redraws it causes have paused. */
export function useWhenQuiet(work: ((queries: Query[]) => void) | false): void {
  const cache = useQueryClient().getQueryCache();
  useEffect(() => {
    if (!work) return;
    const workIfQuiet = () => {
      const queries = cache.getAll();
      if (queries.every(({ state }) => state.fetchStatus === "idle")) work(queries);
    };
    let callOff = whenIdle(QUIET_MS, workIfQuiet);
    const unsubscribe = cache.subscribe(() => {
      callOff();
      callOff = whenIdle(QUIET_MS, workIfQuiet);
    });
    return () => {
      unsubscribe();
      callOff();
    };
  }, [cache, work]);
}

export const isBehind = ({ state }: Query): boolean => state.isInvalidated || state.data === undefined;

function catchUpOne(queries: Query[]): void {
  const next = queries.find(
    (query) => isBehind(query) && query.getObserversCount() > 0 && query.state.status !== "error",
  );
  // A failure stays in the query, for its screen to show.
  next?.fetch().catch(() => {});
}

/** Mounted once: runs the reads that hidden screens and neighbouring months have put off, one at a time. */
export const useCatchUp = (): void => useWhenQuiet(catchUpOne);
