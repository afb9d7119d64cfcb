// The drive that a mission in the sample makes by itself, in real time: round a corner, park, walk to a door.
import { sumOf } from "../numberFormat";
import type { RawFix } from "../route/fix";
import { coordinatesOf } from "./drive";

const SIDE_M = 180;
const DOOR_M = 18;
/** Each leg goes east or west, then north or south. Together they lead back to the depot. */
const LEGS = [
  [1, 1],
  [1, 1],
  [1, -1],
  [1, -1],
  [-1, -1],
  [-1, -1],
  [-1, 1],
  [-1, 1],
] as const;

interface Move {
  seconds: number;
  east: number;
  north: number;
}

const MOVES = LEGS.flatMap(([east, north]): Move[] => [
  { seconds: 14, east: east * SIDE_M, north: 0 },
  { seconds: 14, east: 0, north: north * SIDE_M },
  { seconds: 4, east: 0, north: 0 },
  { seconds: 14, east: DOOR_M, north: 0 },
  { seconds: 14, east: -DOOR_M, north: 0 },
  { seconds: 4, east: 0, north: 0 },
]);
const LAP_SECONDS = sumOf(MOVES, ({ seconds }) => seconds);

/** Where the phone is after that much unpaused time. */
export function scriptedFix(workedMs: number, t: number): RawFix {
  let left = (workedMs / 1000) % LAP_SECONDS;
  let [east, north, speedMps] = [0, 0, 0];
  for (const move of MOVES) {
    if (left <= 0) break;
    const part = Math.min(1, left / move.seconds);
    east += move.east * part;
    north += move.north * part;
    speedMps = Math.hypot(move.east, move.north) / move.seconds;
    left -= move.seconds;
  }
  return { ...coordinatesOf(east, north), t, accuracyM: 5, speedMps };
}
