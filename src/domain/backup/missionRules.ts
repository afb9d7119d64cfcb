import { fromBase64 } from "@exodus/bytes/base64.js";
import { dayAt, formatFullDay } from "../calendar";
import { RuleError } from "../errors";
import { checkPauses, checkReadings, checkTimes, workedMs } from "../mission";
import { MAX_ACCURACY_M, STEPS_PER_DEGREE } from "../route/fix";
import { visitPoints } from "../route/packing";
import type { Parsed, WholeMission } from "./format";

/** Faults that the driver may overrule, since a backup that the app made can have them. */
export const WAIVERS = ["damagedRoutes", "futureMissions"] as const;
export type Waiver = (typeof WAIVERS)[number];

export interface ReadOptions {
  /** A mission with a damaged route then comes in whole but for its line on the map. */
  waived?: readonly Waiver[];
}

export const waiverFor = (error: unknown): Waiver | undefined =>
  WAIVERS.find((waiver) => error instanceof RuleError && error.field === waiver);

function check(holds: boolean, otherwise: string): void {
  if (!holds) throw new RuleError(otherwise);
}

function checkPoint(elapsedMs: number, latSteps: number, lngSteps: number, accuracyM: number): void {
  const isOnEarth =
    Math.abs(latSteps) <= 90 * STEPS_PER_DEGREE && Math.abs(lngSteps) <= 180 * STEPS_PER_DEGREE;
  if (!(isOnEarth && elapsedMs > 0 && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M))
    throw new Error("Impossible point");
}

function readRoute(base64: string, { waived }: ReadOptions): Uint8Array | null {
  try {
    const packed = fromBase64(base64);
    visitPoints(packed, checkPoint);
    return packed;
  } catch {
    if (waived?.includes("damagedRoutes")) return null;
    throw new RuleError("Its route is damaged.", "damagedRoutes");
  }
}

/** Holds a mission of the right shape to the rules that the app's own missions keep. */
export function checkedMission(
  mission: Parsed<"missions">,
  latestAt: number,
  options: ReadOptions,
): WholeMission {
  const { status, startAt, endAt, pauses, stops } = mission;
  check(
    (status === "completed") === (endAt !== null),
    "A mission has an end time if, and only if, it is completed.",
  );
  checkTimes(mission);
  const lastAt = endAt ?? startAt;
  if (lastAt > latestAt && !options.waived?.includes("futureMissions"))
    throw new RuleError(`It is dated in the future, ${formatFullDay(dayAt(lastAt))}.`, "futureMissions");
  check(endAt !== null || mission.endOdometer === null, "It has an end reading but is not completed.");
  checkReadings(mission);

  checkPauses(pauses);
  check(
    (status === "paused") === (pauses.at(-1)?.endAt === null),
    "Its last pause is open if, and only if, it is paused.",
  );
  const durationMs = workedMs({ startAt, endAt: lastAt }, pauses);
  check(
    mission.movingMs + mission.standingMs <= durationMs,
    "Its moving and standing time are longer than the mission.",
  );
  check(mission.atStopsMs <= mission.standingMs, "Its time at stops is longer than its standing time.");
  check(
    [...mission.foundStops, ...mission.outages].every((span) => (span.endAt ?? Infinity) >= span.startAt),
    "One of its found stops or outages ends before it starts.",
  );
  check(new Set(stops.map(({ seq }) => seq)).size === stops.length, "Two of its stops have the same number.");
  return { ...mission, route: mission.route ? readRoute(mission.route, options) : null };
}
