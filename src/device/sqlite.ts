import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

/** expo-sqlite's async API only: the synchronous one blocks the screen and fails on the web. */
export async function openSqlite(name: string) {
  // A connection of its own, or two in-memory databases would be one and the same.
  const database = await openDatabaseAsync(name, { useNewConnection: name === ":memory:" });
  return {
    exec: (sql: string) => database.execAsync(sql),
    prepare: async (sql: string) => {
      const statement = await database.prepareAsync(sql);
      return {
        rows: async (params: SQLiteBindValue[]): Promise<unknown[][]> =>
          (await statement.executeForRawResultAsync<Record<string, unknown>>(params)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  };
}
