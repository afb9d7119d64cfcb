import { eq } from "drizzle-orm";
import { RuleError } from "@/domain/errors";
import type { Client } from "@/domain/records";
import type { Db } from "../connection";
import { clients } from "../schema";
import { findOpenMission } from "./missionReads";
import { alphabetically, checkNameIsFree } from "./names";

/** Deleted clients are left out; missions still show their names. */
function list(db: Db): Promise<Client[]> {
  return db.select().from(clients).where(eq(clients.deleted, false)).orderBy(alphabetically(clients.name));
}

async function save(db: Db, client: Pick<Client, "id" | "name" | "notes">): Promise<void> {
  checkNameIsFree(client, await list(db), "client");
  await db
    .insert(clients)
    .values({ ...client, createdAt: Date.now() })
    .onConflictDoUpdate({ target: clients.id, set: { name: client.name, notes: client.notes } });
}

async function remove(db: Db, id: string): Promise<void> {
  if ((await findOpenMission(db))?.clientId === id) {
    throw new RuleError("This client has a mission running. End the mission first.");
  }
  await db.update(clients).set({ deleted: true }).where(eq(clients.id, id));
}

export const clientQueries = { reads: { list }, writes: { save, remove } };
