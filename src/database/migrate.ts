import { RuleError } from "@/domain/errors";
import generated from "../../drizzle/migrations";
import type { Connection } from "./connection";

const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Brings the database up to this release. `PRAGMA user_version` counts the migrations that it has had. */
export async function migrate(connection: Connection): Promise<void> {
  const version = await connection.read(async (db) => {
    const found = Number((await db.rows("PRAGMA user_version"))[0]?.[0]);
    // Checked before the pragmas, since setting the journal mode writes to the file.
    if (found > MIGRATIONS.length) {
      throw new RuleError("These records were saved by a newer version of the app. Update the app to open them.");
    }
    for (const pragma of ["busy_timeout = 5000", "journal_mode = WAL", "synchronous = FULL"]) {
      await db.rows(`PRAGMA ${pragma}`);
    }
    // Off while migrating: rebuilding a table would otherwise cascade to its children.
    await db.rows("PRAGMA foreign_keys = OFF");
    return found;
  });

  if (version < MIGRATIONS.length) {
    await connection.write(async (db) => {
      for (const migration of MIGRATIONS.slice(version)) {
        for (const statement of migration.split("--> statement-breakpoint")) await db.rows(statement);
      }
      await db.rows(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  await connection.read((db) => db.rows("PRAGMA foreign_keys = ON"));
}
