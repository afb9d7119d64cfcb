import { fold, type Found, type Hit, LINE_END, type MissionTexts, TEXT_START } from "@/domain/search";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { stops } from "../schema";
import { NEWEST_FIRST } from "./clauses";
import { withEarnings } from "./earned";
import { selectSummaries } from "./missionReads";

const MAX_STOPS_A_MISSION = 8;

const TEXTS = `select missions.id,
    concat_ws(' ', name, start_label, end_label, purpose, missions.notes,
      (select group_concat(text, ' ') from activity_notes where mission_id = missions.id)),
    (select group_concat(concat(seq, ' ', status, ?, label, ' ', reason, ' ', note, ?), '')
      from stops where mission_id = missions.id)
  from missions join clients on clients.id = client_id
  where status = 'completed' order by ${NEWEST_FIRST}`;

/** All that can be searched for, newest first. */
async function texts(db: Db): Promise<MissionTexts[]> {
  return (await db.rows(TEXTS, [TEXT_START, LINE_END])).map(([id, own, stopLines]) => ({
    id: String(id),
    own: fold(String(own)),
    stops: fold(String(stopLines ?? "")),
  }));
}

async function found(db: Db, hits: readonly Hit[]): Promise<Found[]> {
  const ids = JSON.stringify(hits.map(({ id }) => id));
  const summaries = await selectSummaries(db, "where missions.id in (select value from json_each(?))", [ids]);
  const rows = await withEarnings(
    db,
    summaries.filter(({ id }) => hits.some((hit) => hit.id === id && hit.isMatch)),
  );
  const wanted = hits.flatMap(({ id, stopSeqs }) =>
    stopSeqs.slice(0, MAX_STOPS_A_MISSION).map((seq) => [id, seq]),
  );
  const shown = await selectRows(
    db,
    stops,
    "where (mission_id, seq) in (select value ->> 0, value ->> 1 from json_each(?)) order by seq",
    [JSON.stringify(wanted)],
  );
  return hits.flatMap(({ id, stopSeqs }) => {
    const mission = summaries.find((summary) => summary.id === id);
    const listed = shown.filter(({ missionId }) => missionId === id);
    const row = rows.find((each) => each.id === id);
    return mission ? { id, mission, row, stops: listed, moreStops: stopSeqs.length - listed.length } : [];
  });
}

export const searchQueries = { reads: { texts, found }, writes: {} };
