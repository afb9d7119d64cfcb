import { getTableName } from "drizzle-orm";
import type { Connection, SqlValue } from "./connection";
import { definitionOf, eachReadableRow, insertReadRow, isSound } from "./readableRows";
import { foundStops, outages, routeChunks, routeClocks, waitingBatches } from "./schema";

/** What the recorder writes. The driver has typed none of it. */
const RECORDING_TABLES = [routeChunks, routeClocks, waitingBatches, foundStops, outages].map(getTableName);

/**
 * Builds the running mission's route again from what can be read of it, so that a damaged page there costs its
 * stretch, and not the recording or End. False if the damage is elsewhere.
 */
export async function mendRecording(connection: Connection): Promise<boolean> {
  let hasMended = false;
  for (const table of RECORDING_TABLES) {
    const rows: SqlValue[][] = [];
    const isDamaged = await connection.read(async (db) => {
      if (await isSound(db, table)) return false;
      await eachReadableRow(db, table, (row) => rows.push(row));
      return true;
    });
    if (!isDamaged) continue;
    await connection.write(async (db) => {
      const definition = await definitionOf(db, table);
      // DROP TABLE would walk the damaged pages. This way they are just never used again.
      await db.exec("PRAGMA writable_schema = ON");
      await db
        .exec(`delete from sqlite_schema where tbl_name = '${table}'`)
        .finally(() => db.exec("PRAGMA writable_schema = RESET"));
      await db.exec(definition);
      for (const row of rows) await insertReadRow(db, table, row);
    }, "tables");
    hasMended = true;
  }
  return hasMended;
}
