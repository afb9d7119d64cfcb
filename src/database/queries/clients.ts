import { eq } from "drizzle-orm";
import { hasRates, USUAL_TERMS } from "@/domain/clientRates";
import { RuleError } from "@/domain/errors";
import { checkNameIsFree, namesakeToBringBack } from "@/domain/names";
import { checked, RULES } from "@/domain/recordRules";
import type { Client, ClientTerms } from "@/domain/records";
import { selectRows } from "../bulkRows";
import type { Db } from "../connection";
import { clients } from "../schema";
import { BY_NAME } from "./clauses";
import { findOpenMission } from "./missionReads";

/** Deleted clients are left out; missions still show their names. */
function list(db: Db): Promise<Client[]> {
  return selectRows(db, clients, `where not deleted order by ${BY_NAME}`);
}

type ClientInput = Pick<Client, "id" | "name" | "notes"> & Partial<ClientTerms>;

/** The form didn't show what the deleted client had. Its rates stay unless any is typed: a mix would bill both. */
function broughtBack(deleted: Client, typed: ClientInput): ClientInput {
  const {
    perStopMills = null,
    perHourMills = null,
    perDistanceMills = null,
    rateUnit,
  } = hasRates(typed) ? typed : deleted;
  return {
    ...{ id: deleted.id, name: typed.name, notes: typed.notes ?? deleted.notes },
    payTiming: typed.payTiming === USUAL_TERMS.payTiming ? deleted.payTiming : typed.payTiming,
    ...{ perStopMills, perHourMills, perDistanceMills, rateUnit },
  };
}

/** Returns its id: a new client with a deleted one's name is that client again. */
async function save(db: Db, input: ClientInput): Promise<string> {
  const client = checked(RULES.client, input);
  const back = namesakeToBringBack(client, await db.select().from(clients), ({ deleted }) => deleted);
  checkNameIsFree(client, await list(db), "client");
  const saved = back ? broughtBack(back, client) : client;
  await db
    .insert(clients)
    .values({ ...saved, createdAt: Date.now() })
    .onConflictDoUpdate({ target: clients.id, set: { ...saved, deleted: false } });
  return saved.id;
}

async function remove(db: Db, id: string): Promise<void> {
  if ((await findOpenMission(db))?.clientId === id) {
    throw new RuleError("This client has a mission running. End the mission first.");
  }
  await db.update(clients).set({ deleted: true }).where(eq(clients.id, id));
}

export const clientQueries = { reads: { list }, writes: { save, remove } };
