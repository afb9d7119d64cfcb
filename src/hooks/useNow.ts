import { useEffect, useState } from "react";
import { onAppState } from "@/device/appState";
import { type Day, dayAt, MINUTE_MS } from "@/domain/calendar";

/** A reading of the clock, taken again at this interval and on return to the app. */
function useClock<Reading>(read: (now: number) => Reading, everyMs: number): Reading {
  const [reading, setReading] = useState(() => read(Date.now()));
  useEffect(() => {
    const tick = () => setReading(read(Date.now()));
    const timer = setInterval(tick, everyMs);
    const unsubscribe = onAppState("active", tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [read, everyMs]);
  return reading;
}

/** Keep it in a small component: each tick redraws the caller. */
export const useNow = (everyMs = 1000): number => useClock(Number, everyMs);

export const useToday = (): Day => useClock(dayAt, MINUTE_MS);
