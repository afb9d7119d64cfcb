// The browser's SQLite can neither rename a file nor tell whether it exists, so IndexedDB keeps each name's file.
import { deleteDatabaseAsync } from "expo-sqlite";
import { createStore, get, set } from "idb-keyval";
import { newId } from "./ids";
import { openSqlite } from "./sqlite";

type Files = Record<string, string | undefined>;

const KEY = "files";
/** Version 1 kept no list. */
const FIRST_FILES: Files = { "records.db": "records.db" };
const store = createStore("databases", "names");

const readFiles = async () => (await get<Files>(KEY, store)) ?? FIRST_FILES;
const note = async (change: Files) => set(KEY, { ...(await readFiles()), ...change }, store);

// SQLite's worker starts while the names are read and the screens load. It can't take a second request meanwhile.
const workerStarted = openSqlite(":memory:").then(({ close }) => close());
workerStarted.catch(() => {});

export const databaseFolder = {
  async open(name: string) {
    const known = (await readFiles())[name];
    const file = known ?? `${newId()}.db`;
    if (!known) await note({ [name]: file });
    await workerStarted;
    return openSqlite(file);
  },
  has: async (name: string) => (await readFiles())[name] !== undefined,
  /** The journal is named after the file, so it follows. */
  rename: async (from: string, to: string) => note({ [to]: (await readFiles())[from], [from]: undefined }),
  async remove(name: string) {
    const file = (await readFiles())[name];
    for (const suffix of ["", "-journal"]) await deleteDatabaseAsync(file + suffix);
    await note({ [name]: undefined });
  },
};
