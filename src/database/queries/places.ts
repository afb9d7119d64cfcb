import { eq } from "drizzle-orm";
import {
  boxesToName,
  cellKey,
  type MissionEnds,
  type NamedPlace,
  type Places,
  placesOf,
} from "@/domain/places";
import { checked, RULES } from "@/domain/recordRules";
import type { Mission } from "@/domain/records";
import type { Db } from "../connection";
import { hasOwnLabel, missions, pinLat, pinLng } from "../schema";

const inBox = (lat: string, lng: string) => `${lat} between south and north and ${lng} between west and east`;

const ends = (
  end: "start" | "end",
) => `select key, ${end}_label as label, ${end}_lat as lat, ${end}_lng as lng,
  0 as is_stop, client_id from boxes cross join missions
  where ${end}_label is not null and ${inBox(`${end}_lat`, `${end}_lng`)}`;

// A depot is named a thousand times, so positions are merged to about ten metres.
const NAMED_IN_BOXES = `with boxes (key, south, north, west, east) as materialized
    (select key, value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(?))
  select distinct key, label, round(lat, 4), round(lng, 4), is_stop from (
    ${ends("start")} union all ${ends("end")} union all
    select key, label, ${pinLat}, ${pinLng}, 1, (select client_id from missions where id = mission_id)
    from boxes cross join stops where ${hasOwnLabel} and ${inBox(pinLat, pinLng)}
  ) where client_id = coalesce(?, client_id) order by label`;

/** With a client, names come from that client's missions alone, so that no file for one shows another's places. */
export async function withPlaces<Ends extends MissionEnds>(
  db: Db,
  some: readonly Ends[],
  clientId?: string,
): Promise<(Ends & Places)[]> {
  const named = new Map<unknown, NamedPlace[]>();
  const boxes = JSON.stringify(boxesToName(some));
  const rows = boxes === "{}" ? [] : await db.rows(NAMED_IN_BOXES, [boxes, clientId ?? null]);
  for (const [key, label, lat, lng, isStop] of rows) {
    const near = named.get(key) ?? [];
    near.push({ label: String(label), lat: Number(lat), lng: Number(lng), isStop: isStop === 1 });
    named.set(key, near);
  }
  return some.map((mission) => ({
    ...mission,
    ...placesOf(mission, (place) => named.get(cellKey(place)) ?? []),
  }));
}

export type MissionWords = Pick<Mission, "purpose" | "startLabel" | "endLabel">;

export async function describeMission(db: Db, id: string, words: MissionWords): Promise<void> {
  await db.update(missions).set(checked(RULES.mission, words)).where(eq(missions.id, id));
}
