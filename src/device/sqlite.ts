import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

/** expo-sqlite's async API only: the synchronous one blocks the screen and fails on the web. */
export async function openSqlite(name: string, { isShared = name !== ":memory:" } = {}) {
  // Unless told otherwise, it hands back the connection that is already open under that name.
  const database = await openDatabaseAsync(name, { useNewConnection: !isShared });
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
