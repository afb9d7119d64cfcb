// Where a route has holes, and why.
import { MINUTE_MS } from "../calendar";
import type { Span } from "../mission";
import { firstIndexWhere } from "./search";

export const GAP_MS = 2 * MINUTE_MS;

/** Behind another app; location switched off; not allowed, or only roughly; closed, or stopped by the phone. */
export const OUTAGE_CAUSES = ["away", "off", "denied", "closed"] as const;
export type OutageCause = (typeof OUTAGE_CAUSES)[number];
export type GapCause = OutageCause | "noSignal";

/** A stretch in which the app knew that it was not recording. */
export interface Outage {
  startAt: number;
  /** Null if recording has not begun again. */
  endAt: number | null;
  cause: OutageCause;
}

export interface Gap extends Span {
  cause: GapCause;
}

const sharedMs = ({ startAt, endAt }: Outage, from: number, to: number) =>
  Math.max(0, Math.min(endAt ?? to, to) - Math.max(startAt, from));

function beginsBetween(from: number, to: number, outages: readonly Outage[]): boolean {
  const next = outages[firstIndexWhere(outages, ({ startAt }) => startAt >= from)];
  return next !== undefined && next.startAt < to;
}

/** Whether the route is broken between two neighbouring fixes or points. Outages are in order. */
export const isGapBetween = (from: number, to: number, outages: readonly Outage[]): boolean =>
  to - from > GAP_MS || (outages.length > 0 && beginsBetween(from, to, outages));

/** The cause that took most of the gap. The first two minutes without a fix are no sign of a lost signal. */
export function gapBetween(startAt: number, endAt: number, outages: readonly Outage[]): Gap {
  let [cause, longestMs, unexplainedMs]: [GapCause, number, number] = ["noSignal", 0, endAt - startAt];
  for (const outage of outages) {
    const ms = sharedMs(outage, startAt, endAt);
    unexplainedMs -= ms;
    if (ms > longestMs) [cause, longestMs] = [outage.cause, ms];
  }
  return { startAt, endAt, cause: unexplainedMs > Math.max(GAP_MS, longestMs) ? "noSignal" : cause };
}
