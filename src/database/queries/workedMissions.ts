import type { DayRange } from "@/domain/calendar";
import type { Earnings } from "@/domain/earned/model";
import type { Pause } from "@/domain/records";
import { finishedIn, type WorkedMission } from "@/domain/stats/efficiency";
import type { Db } from "../connection";
import { DRIVEN } from "./clauses";

const WORK = `select id, start_at, end_at, utc_offset_min, clock_change_at, clock_shift_min, paused_ms, moving_ms, standing_ms, at_stops_ms,
    (select count(*) from stops where mission_id = missions.id and stops.status <> 'done' and stops.status = 'failed'),
    (select json_group_array(coalesce(marked_at, arrived_at)) from stops where mission_id = missions.id and stops.status = 'done'),
    iif(paused_ms > 0, (select json_group_array(json_object('startAt', start_at, 'endAt', end_at))
      from (select * from pauses where mission_id = missions.id order by start_at)), '[]')
  from missions where ${DRIVEN}`;

type WorkRow = [
  string,
  number,
  number,
  number,
  number | null,
  number,
  number,
  number,
  number,
  number,
  number,
  string,
  string,
];

/** The finished missions of these days, with how their time was spent. */
export async function workedMissions(db: Db, earnings: Earnings, range: DayRange): Promise<WorkedMission[]> {
  const byId = new Map(finishedIn(earnings, range).map((mission) => [mission.id, mission]));
  return ((await db.rows(WORK, [range.from, range.to])) as WorkRow[]).flatMap((row) => {
    const [
      id,
      startAt,
      endAt,
      utcOffsetMin,
      clockChangeAt,
      clockShiftMin,
      pausedMs,
      movingMs,
      standingMs,
      atStopsMs,
      failedStops,
      doneAt,
      pauses,
    ] = row;
    const earning = byId.get(id);
    if (!earning) return [];
    return Object.assign(earning, {
      startAt,
      endAt,
      utcOffsetMin,
      clockChangeAt,
      clockShiftMin,
      pausedMs,
      movingMs,
      standingMs,
      atStopsMs,
      failedStops,
      doneAt: JSON.parse(doneAt) as number[],
      pauses: JSON.parse(pauses) as Pause[],
    });
  });
}
