import { RuleError } from "@/domain/errors";
import generated from "../../drizzle/migrations";
import type { Connection } from "./connection";

const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Brings the database up to this release, and returns how many migrations it had had (`user_version`). */
export async function migrate(connection: Connection): Promise<number> {
  const version = await connection.read(async (db) => {
    const found = Number((await db.rows("PRAGMA user_version"))[0]?.[0]);
    // Checked before the pragmas, since setting the journal mode writes to the file.
    if (found > MIGRATIONS.length) {
      throw new RuleError(
        "These records were saved by a newer version of the app. Update the app to open them.",
      );
    }
    await db.exec("PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
    // Off while migrating: rebuilding a table would otherwise cascade to its children.
    await db.exec("PRAGMA foreign_keys = OFF");
    return found;
  });

  if (version < MIGRATIONS.length) {
    await connection.write(async (db) => {
      for (const migration of MIGRATIONS.slice(version)) await db.exec(migration);
      await db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  await connection.read((db) => db.exec("PRAGMA foreign_keys = ON"));
  return version;
}
