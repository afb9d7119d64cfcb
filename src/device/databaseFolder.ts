// SQLite's files by name. expo-sqlite can't rename one, and leaves the log behind when it deletes one.
import { File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";
import { openSqlite } from "./sqlite";

const fileNamed = (name: string) => new File(`file://${defaultDatabaseDirectory}`, name);

export const databaseFolder = {
  open: openSqlite,
  has: async (name: string) => fileNamed(name).exists,
  rename: async (from: string, to: string) => fileNamed(from).rename(to),
  remove: async (name: string) => fileNamed(name).delete(),
};
