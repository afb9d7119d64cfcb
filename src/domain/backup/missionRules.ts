import { fromBase64 } from "@exodus/bytes/base64.js";
import { RuleError } from "../errors";
import { checkReadings, workedMs } from "../mission";
import { MAX_ACCURACY_M, STEPS_PER_DEGREE } from "../route/fix";
import { visitPoints } from "../route/packing";
import type { Parsed, WholeMission } from "./format";

export interface ReadOptions {
  /** Such a mission comes in whole but for its line on the map. */
  skipsDamagedRoutes?: boolean;
}

export const isDamagedRoute = (error: unknown): boolean =>
  error instanceof RuleError && error.field === "route";

function check(holds: boolean, otherwise: string): void {
  if (!holds) throw new RuleError(otherwise);
}

function checkPoint(elapsedMs: number, latSteps: number, lngSteps: number, accuracyM: number): void {
  const isOnEarth =
    Math.abs(latSteps) <= 90 * STEPS_PER_DEGREE && Math.abs(lngSteps) <= 180 * STEPS_PER_DEGREE;
  if (!(isOnEarth && elapsedMs > 0 && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M))
    throw new Error("Impossible point");
}

function readRoute(base64: string, { skipsDamagedRoutes }: ReadOptions): Uint8Array | null {
  try {
    const packed = fromBase64(base64);
    visitPoints(packed, checkPoint);
    return packed;
  } catch {
    if (skipsDamagedRoutes) return null;
    throw new RuleError("Its route is damaged.", "route");
  }
}

/** Holds a mission of the right shape to the rules that the app's own missions keep. */
export function checkedMission(mission: Parsed<"missions">, options: ReadOptions): WholeMission {
  const { status, startAt, endAt, pauses, stops } = mission;
  check(
    (status === "completed") === (endAt !== null),
    "A mission has an end time if, and only if, it is completed.",
  );
  check(endAt === null || endAt >= startAt, "It ends before it starts.");
  check(endAt !== null || mission.endOdometer === null, "It has an end reading but is not completed.");
  checkReadings(mission);

  const isInOrder = pauses.every(
    (pause, index) =>
      (pause.endAt ?? Infinity) >= pause.startAt &&
      (pauses[index + 1]?.startAt ?? Infinity) >= (pause.endAt ?? Infinity),
  );
  check(isInOrder, "Its pauses overlap or are out of order.");
  check(
    (status === "paused") === (pauses.at(-1)?.endAt === null),
    "Its last pause is open if, and only if, it is paused.",
  );
  const durationMs = workedMs({ startAt, endAt: endAt ?? startAt }, pauses);
  check(
    mission.movingMs + mission.standingMs <= durationMs,
    "Its moving and standing time are longer than the mission.",
  );
  check(new Set(stops.map(({ seq }) => seq)).size === stops.length, "Two of its stops have the same number.");
  return { ...mission, route: mission.route ? readRoute(mission.route, options) : null };
}
