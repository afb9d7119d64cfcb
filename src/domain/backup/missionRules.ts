import { fromBase64 } from "@exodus/bytes/base64.js";
import { dayAt, formatFullDay } from "../calendar";
import { RuleError } from "../errors";
import { checkPauses, checkReadings, checkTimes, workedMs } from "../mission";
import { formatNumber } from "../numberFormat";
import { unlessDamaged } from "../route/chunks";
import { LIMITS, type Parsed, type WholeMission } from "./format";
import { routeLength } from "./routeRules";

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

function readRoute(base64: string, { waived }: ReadOptions): Uint8Array | null {
  const packed = unlessDamaged(() => fromBase64(base64));
  const length = packed ? routeLength(packed) : null;
  if (packed && length !== null && length <= LIMITS.routePoints) return packed;
  if (waived?.includes("damagedRoutes")) return null;
  const fault = length === null ? "is damaged" : `has more than ${formatNumber(LIMITS.routePoints)} points`;
  throw new RuleError(`Its route ${fault}.`, "damagedRoutes");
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
