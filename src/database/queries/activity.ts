import { eq, sql } from "drizzle-orm";
import { checked, RULES } from "@/domain/recordRules";
import type { ActivityNote, Coordinates, Stop, StopStatus } from "@/domain/records";
import { defaultStopLabel } from "@/domain/timeline";
import type { Db } from "../connection";
import { activityNotes, stops } from "../schema";

/** Adds a stop at the end of the mission's list, or changes the one with that id. */
async function saveStop(db: Db, input: Omit<Stop, "seq" | "lat" | "lng">): Promise<void> {
  const stop = checked(RULES.stop, input);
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
  await db.update(stops).set(checked(RULES.stop, { lat, lng })).where(eq(stops.id, id));
}

async function markStop(db: Db, id: string, status: StopStatus): Promise<void> {
  await db.update(stops).set(checked(RULES.stop, { status })).where(eq(stops.id, id));
}

/** The later stops move up, and so do their labels where those are just their numbers. */
async function removeStop(db: Db, id: string): Promise<void> {
  const [removed] = await db.delete(stops).where(eq(stops.id, id)).returning();
  if (!removed) return;
  const left = await db.select().from(stops).where(eq(stops.missionId, removed.missionId)).orderBy(stops.seq);
  for (const [index, stop] of left.entries()) {
    const seq = index + 1;
    const label = stop.label === defaultStopLabel(stop.seq) ? defaultStopLabel(seq) : stop.label;
    if (seq !== stop.seq)
      await db.rows("update stops set seq = ?, label = ? where id = ?", [seq, label, stop.id]);
  }
}

async function saveNote(db: Db, input: ActivityNote): Promise<void> {
  const note = checked(RULES.activityNote, input);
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
