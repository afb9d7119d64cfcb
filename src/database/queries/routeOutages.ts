// The stretches in which the app knows that it was not recording.
import { missionTime } from "@/domain/route/clocks";
import { GAP_MS, type OutageCause } from "@/domain/route/gaps";
import type { Db } from "../connection";
import { outages } from "../schema";
import { listPauses } from "./missionReads";
import { endOutage, findRecording, listOutages, type Recording } from "./routeRecording";

/** The last outage, and the time before which no new one can have begun. */
async function lastChange(db: Db, { missionId, startAt }: Recording) {
  const last = (await listOutages(db, missionId)).at(-1);
  const resumedAt = (await listPauses(db, missionId)).at(-1)?.endAt;
  const changedAt = Math.max(startAt, resumedAt ?? 0, last?.endAt ?? last?.startAt ?? 0);
  return { lasting: last?.endAt === null ? last.cause : null, changedAt };
}

/** Says why the open mission is not being recorded, or with null that it is. */
export async function noteOutage(db: Db, cause: OutageCause | null, now: number): Promise<void> {
  const recording = await findRecording(db);
  if (!recording) return;
  const { missionId, clocks } = recording;
  const { lasting, changedAt } = await lastChange(db, recording);
  if (lasting === cause) return;
  const at = missionTime(clocks, now);
  await endOutage(db, missionId, at);
  if (cause === null) return;
  // Leaving the front is seen at once; a loss of access only some time after the last fix.
  const startAt = Math.max(cause === "away" || lasting ? at : 0, changedAt, clocks.newestAt);
  await db.insert(outages).values({ missionId, startAt, endAt: null, cause });
}

/** For a new process: if nothing at all was heard for long before it, the app was not running. */
export async function noteLaunch(db: Db, launchedAt: number): Promise<void> {
  const recording = await findRecording(db);
  if (!recording?.isActive) return;
  const { missionId, clocks } = recording;
  const { lasting, changedAt } = await lastChange(db, recording);
  const [[waitingAt] = []] = await db.rows(
    "select max(received_at) from waiting_batches where received_at < ?",
    [launchedAt],
  );
  const startAt = Math.max(changedAt, missionTime(clocks, Number(waitingAt)));
  const endAt = missionTime(clocks, launchedAt);
  if (!lasting && endAt - startAt > GAP_MS)
    await db.insert(outages).values({ missionId, startAt, endAt, cause: "closed" });
}
