// expo-sqlite's async API over real SQLite files.
import { join } from "node:path";
import { nodeSqlite } from "../../scripts/nodeSqlite";
import { phone } from "./phone";

/** An empty blob has no address, which SQLite takes for NULL. */
const asBound = (param) => (ArrayBuffer.isView(param) && param.length === 0 ? null : param);

Object.defineProperty(exports, "defaultDatabaseDirectory", { get: () => phone.folder });

export async function openDatabaseAsync(name) {
  const driver = nodeSqlite(name === ":memory:" ? name : join(phone.folder, name));
  phone.connections.push(driver);
  // As on a phone, where foreign keys are off until the app asks.
  await driver.exec("PRAGMA foreign_keys = OFF");
  function failIfTold(sql) {
    if (phone.failingSql?.test(sql)) throw new Error("database or disk is full");
  }
  return {
    async execAsync(sql) {
      failIfTold(sql);
      await driver.exec(sql);
    },
    closeAsync: driver.close,
    async prepareAsync(sql) {
      const statement = await driver.prepare(sql);
      return {
        async executeForRawResultAsync(params) {
          failIfTold(sql);
          const rows = await statement.rows(params.map(asBound));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: statement.finalize,
      };
    },
  };
}
