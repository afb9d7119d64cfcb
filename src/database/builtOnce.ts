import type { Db } from "./connection";

/** Keeps a query for each connection, since Drizzle takes longer to build one than SQLite to run it. */
export function builtOnce<Prepared>(build: (db: Db) => { prepare(): Prepared }): (db: Db) => Prepared {
  const built = new WeakMap<Db, Prepared>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare();
    built.set(db, query);
    return query;
  };
}
