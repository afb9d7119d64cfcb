import { RuleError } from "@/domain/errors";
import generated from "../../drizzle/migrations";
import type { Connection } from "./connection";
import { finishFromVersion1 } from "./fromVersion1";
import { findBrokenReference } from "./tables";

const MIGRATIONS: string[] = Object.values(generated.migrations);

/** Brings the database up to this release, and returns how many migrations it had had (`user_version`). */
export async function migrate(connection: Connection): Promise<number> {
  const version = Number((await connection.read((db) => db.rows("PRAGMA user_version")))[0]?.[0]);
  if (version > MIGRATIONS.length)
    throw new RuleError(
      "These records were saved by a newer version of the app. Update the app to open them.",
    );

  if (version < MIGRATIONS.length) {
    await connection.write(async (db) => {
      for (const migration of MIGRATIONS.slice(version)) await db.exec(migration);
      if (version === 1) await finishFromVersion1(db);
      const broken = await findBrokenReference(db);
      if (broken)
        throw new RuleError(
          `The records can't be upgraded: one of the ${broken.table} names a missing one of the ${broken.parent}.`,
        );
      await db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    }, "tables");
  }
  return version;
}
