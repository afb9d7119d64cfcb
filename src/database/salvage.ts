// Copies what can be read of a damaged database into an empty one, which an export can then take as it is.
// It goes by the damaged file's own schema, so it serves every table, and a file too damaged to be upgraded.
import { routeLength } from "@/domain/backup/routeRules";
import type { Loss } from "@/domain/damage";
import type { Db, SqlValue } from "./connection";
import { definitionOf, eachReadableRow, insertReadRow, rowsOrNull } from "./readableRows";
import { tableNames } from "./tables";

/** An index holds these, so it still tells the days of rows that are lost. */
const DAY_COLUMNS: Record<string, string> = { missions: "day", transactions: "date" };

/** Without these, a lost client, vehicle or source would take its missions and money with it. `key` is a JSON list. */
const STAND_INS: Record<string, string> = {
  clients: `into clients (id, name, created_at)
    select key ->> 0, 'Unreadable client ' || (select count(*) + 1 from clients), unixepoch() * 1000`,
  sources: `into sources (id, kind, name)
    select key ->> 0, coalesce(key ->> 1, 'expense'), 'Unreadable source ' || (select count(*) + 1 from sources)`,
  // A mile is 1,609 m, so its missions' distances tell which unit it read in.
  vehicles: `into vehicles (id, name, unit)
    select key ->> 0, 'Unreadable vehicle ' || (select count(*) + 1 from vehicles),
      coalesce(
        (select iif(sum(distance_m) / sum(end_odometer - start_odometer) > 1300, 'mi', 'km') from missions
          where vehicle_id = key ->> 0 and end_odometer > start_odometer group by vehicle_id),
        (select unit from settings), 'mi')`,
};

/** Routes are the only blobs, and SQLite doesn't notice when the last page of one is spoilt. */
const isWhole = (row: SqlValue[]) =>
  row.every((value) => !ArrayBuffer.isView(value) || routeLength(value) !== null);

async function copyTable(from: Db, to: Db, table: string): Promise<Loss | null> {
  const copied = new Set<unknown>();
  let refused = 0;
  const hasSkipped = await eachReadableRow(from, table, async (row) => {
    if (isWhole(row) && (await insertReadRow(to, table, row))) copied.add(row[0]);
    else refused++;
  });
  if (!hasSkipped && refused === 0) return null;

  const total = (await rowsOrNull(from, `select count(*) from "${table}"`))?.[0]?.[0];
  const count = hasSkipped ? Number(total) - copied.size : refused;
  const column = DAY_COLUMNS[table];
  const dated = column
    ? await rowsOrNull(from, `select rowid, ${column} from ${table} order by ${column}`)
    : null;
  const lostDays = dated?.filter(([rowid]) => !copied.has(rowid)).map(([, day]) => String(day)) ?? [];
  const [first, last] = [lostDays[0], lostDays.at(-1)];
  return {
    table,
    count: count > 0 ? count : null,
    days: first && last ? { from: first, to: last } : undefined,
  };
}

/** Deals with rows that name a lost one as the schema would on its deletion. */
async function mendReferences(db: Db): Promise<void> {
  const broken = await db.rows(
    `select broken."table", broken.rowid, parent, on_delete, group_concat('"' || "from" || '"' order by seq)
     from pragma_foreign_key_check as broken, pragma_foreign_key_list(broken."table") as list
     where list.id = fkid group by 1, 2, fkid`,
  );
  for (const [table, rowid, parent, onDelete, key] of broken as [string, number, string, string, string][]) {
    const standIn = STAND_INS[parent];
    if (standIn) {
      const lost = `select json_array(${key}) as key from "${table}" where rowid = ?`;
      await db.rows(`insert or ignore ${standIn} from (${lost})`, [rowid]);
    } else if (onDelete === "SET NULL") {
      await db.rows(`update "${table}" set ${key} = null where rowid = ?`, [rowid]);
    } else {
      await db.rows(`delete from "${table}" where rowid = ?`, [rowid]);
    }
  }
}

export async function copyReadable(from: Db, to: Db): Promise<Loss[]> {
  const losses: Loss[] = [];
  for (const table of await tableNames(from)) {
    await to.exec(await definitionOf(from, table));
    const loss = await copyTable(from, to, table);
    if (loss) losses.push(loss);
  }
  await mendReferences(to);
  await to.exec(
    `update missions set status = 'active'
     where status = 'paused' and id not in (select mission_id from pauses where end_at is null)`,
  );
  const [version] = (await from.rows("PRAGMA user_version")).flat();
  await to.exec(`PRAGMA user_version = ${Number(version)}`);
  return losses;
}
