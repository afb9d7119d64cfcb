import { eq } from "drizzle-orm";
import { checked, RULES } from "@/domain/recordRules";
import type { ActivityNote } from "@/domain/records";
import type { Db } from "../connection";
import { activityNotes } from "../schema";
import { missionNow } from "./routeRecording";
import { stopWrites } from "./stops";

async function saveNote(db: Db, input: ActivityNote): Promise<void> {
  const note = checked(RULES.activityNote, input);
  await db
    .insert(activityNotes)
    .values({ ...note, writtenAt: await missionNow(db, note.writtenAt) })
    .onConflictDoUpdate({ target: activityNotes.id, set: { text: note.text } });
}

async function removeNote(db: Db, id: string): Promise<void> {
  await db.delete(activityNotes).where(eq(activityNotes.id, id));
}

export const activityQueries = {
  reads: {},
  writes: { ...stopWrites, saveNote, removeNote },
};
