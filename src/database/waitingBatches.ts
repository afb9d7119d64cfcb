// Saving with no screen. Android may destroy the runtime between any two native calls and leak its connection,
// and a leaked write lock would stop every later write. So this takes a connection of its own, and no transaction.
import { type RawFix, usableFixes } from "@/domain/route/fix";
import type { SqlDriver, SqlValue } from "./connection";

/** Leaves the batch for the open mission and closes the connection. False if no mission wants such batches. */
export async function leaveBatch(
  driver: SqlDriver,
  fixes: readonly RawFix[],
  receivedAt: number,
): Promise<boolean> {
  async function run(sql: string, params: SqlValue[] = []) {
    const statement = await driver.prepare(sql);
    return statement.rows(params).finally(() => statement.finalize().catch(() => {}));
  }
  try {
    await driver.exec("PRAGMA busy_timeout = 5000");
    // With RETURNING, the lock would be held until a second native call had fetched the row.
    await run(
      "insert into waiting_batches (mission_id, received_at, fixes_json) select id, ?, ? from missions where status <> 'completed'",
      [receivedAt, JSON.stringify(usableFixes(fixes))],
    );
    const wanted = await run(
      "select 1 from missions, settings where status <> 'completed' and status = 'active' and plus_mode",
    );
    return wanted.length > 0;
  } finally {
    await driver.close();
  }
}
