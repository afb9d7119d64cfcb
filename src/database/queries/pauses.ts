import { and, eq, isNull } from "drizzle-orm";
import { RuleError } from "@/domain/errors";
import { checkPauses, checkPauseIsWithin } from "@/domain/mission";
import type { Mission, Pause } from "@/domain/records";
import { insertRows } from "../bulkRows";
import type { Db } from "../connection";
import { missions, pauses } from "../schema";
import { changeMission } from "./missionFigures";
import { listPauses, requireMission } from "./missionReads";
import { missionNow, retrack } from "./routeRecording";

/** `now`, but never before what the mission has already recorded: the phone's clock can be set back. */
async function latestTime(db: Db, mission: Mission, now: number): Promise<number> {
  const last = (await listPauses(db, mission.id)).at(-1);
  return Math.max(await missionNow(db, now), mission.startAt, last?.endAt ?? last?.startAt ?? now);
}

async function pause(db: Db, id: string, now: number): Promise<void> {
  const mission = await requireMission(db, id);
  if (mission.status !== "active") return;
  await db.insert(pauses).values({ missionId: id, startAt: await latestTime(db, mission, now) });
  await db.update(missions).set({ status: "paused" }).where(eq(missions.id, id));
}

/** Ends the open pause, if there is one, and returns the time that it takes for now. */
export async function closePause(db: Db, mission: Mission, now: number): Promise<number> {
  const endAt = await latestTime(db, mission, now);
  await db
    .update(pauses)
    .set({ endAt })
    .where(and(eq(pauses.missionId, mission.id), isNull(pauses.endAt)));
  return endAt;
}

async function resume(db: Db, id: string, now: number): Promise<void> {
  const mission = await requireMission(db, id);
  if (mission.status !== "paused") return;
  await closePause(db, mission, now);
  await db.update(missions).set({ status: "active" }).where(eq(missions.id, id));
}

export interface PauseCorrection {
  missionId: string;
  /** The pause's start as it is stored. */
  startAt: number;
  /** Null removes it. */
  corrected: Pause | null;
  now: number;
}

/** Ending or removing the open pause resumes the mission. */
async function correctPause(db: Db, { missionId, startAt, corrected, now }: PauseCorrection): Promise<void> {
  const mission = await requireMission(db, missionId);
  const known = await listPauses(db, missionId);
  // Pauses share a start only if the earlier ones have no length.
  const index = known.map((stored) => stored.startAt).lastIndexOf(startAt);
  if (index < 0) throw new RuleError("That break no longer exists.");
  if (corrected) checkPauseIsWithin(corrected, mission, await missionNow(db, now));
  const next = known.flatMap((stored, place) => (place === index ? (corrected ?? []) : stored));
  checkPauses(next);

  await db.delete(pauses).where(eq(pauses.missionId, missionId));
  await insertRows(
    db,
    pauses,
    next.map((kept) => ({ ...kept, missionId })),
  );
  const status = mission.endAt !== null ? "completed" : next.at(-1)?.endAt === null ? "paused" : "active";
  await changeMission(db, mission, { status }, { hasNewPauses: true });
  await retrack(db, missionId);
}

export const pauseWrites = { pause, resume, correctPause };
