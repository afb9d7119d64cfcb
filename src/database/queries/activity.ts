import { eq, sql } from "drizzle-orm";
import type { ActivityNote, Coordinates, Stop, StopStatus } from "@/domain/records";
import type { Db } from "../connection";
import { activityNotes, stops } from "../schema";

/** Adds a stop at the end of the mission's list, or changes the one with that id. */
async function saveStop(db: Db, stop: Omit<Stop, "seq" | "lat" | "lng">): Promise<void> {
  const seq = sql`(select coalesce(max(seq), 0) + 1 from stops where mission_id = ${stop.missionId})`;
  await db
    .insert(stops)
    .values({ ...stop, seq })
    .onConflictDoUpdate({
      target: stops.id,
      set: { label: stop.label, note: stop.note, status: stop.status },
    });
}

async function locateStop(db: Db, id: string, { lat, lng }: Coordinates): Promise<void> {
  await db.update(stops).set({ lat, lng }).where(eq(stops.id, id));
}

async function markStop(db: Db, id: string, status: StopStatus): Promise<void> {
  await db.update(stops).set({ status }).where(eq(stops.id, id));
}

async function removeStop(db: Db, id: string): Promise<void> {
  await db.delete(stops).where(eq(stops.id, id));
}

async function saveNote(db: Db, note: ActivityNote): Promise<void> {
  await db
    .insert(activityNotes)
    .values(note)
    .onConflictDoUpdate({ target: activityNotes.id, set: { text: note.text } });
}

async function removeNote(db: Db, id: string): Promise<void> {
  await db.delete(activityNotes).where(eq(activityNotes.id, id));
}

export const activityQueries = {
  reads: {},
  writes: { saveStop, locateStop, markStop, removeStop, saveNote, removeNote },
};
