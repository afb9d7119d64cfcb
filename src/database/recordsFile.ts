// The file behind the repository. Restoring and wiping work on files, so they need nothing from a damaged one.
import type { Loss } from "@/domain/damage";
import { connect, type Connection, type SqlDriver } from "./connection";
import { isSound } from "./readableRows";
import { type Repository, repositoryOn } from "./repository";
import { copyReadable } from "./salvage";

/** Where the database files are: the phone's, the browser's, or a folder on Node. */
export interface DatabaseFolder {
  /** Creates the file if there is none. */
  open(name: string): Promise<SqlDriver>;
  has(name: string): Promise<boolean>;
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export const LIVE = "records.db";
/** Being built, and worth nothing after a kill. */
const DRAFT = "draft.db";
/** Whole, and about to become the live file. Taking this name is what commits a restore. */
const READY = "ready.db";
const keptAside = (number: number) => `damaged-${number}.db`;
/** A database and the files that SQLite keeps beside it. */
const SUFFIXES = ["", "-wal", "-shm", "-journal"];

export function createRecordsFile(folder: DatabaseFolder) {
  async function remove(name: string) {
    for (const suffix of SUFFIXES) if (await folder.has(name + suffix)) await folder.remove(name + suffix);
  }

  async function rename(from: string, to: string) {
    // A log that was left there would be played into the wrong database.
    await remove(to);
    for (const suffix of SUFFIXES)
      if (await folder.has(from + suffix)) await folder.rename(from + suffix, to + suffix);
  }

  async function countKeptAside() {
    let count = 0;
    while (await folder.has(keptAside(count + 1))) count++;
    return count;
  }

  /** Finishes a switch or drops a draft, wherever a kill left it. */
  async function settle() {
    if (await folder.has(DRAFT)) {
      // Android 7 renames by copying, so beside a draft the ready file may be half there.
      await remove(READY);
      await remove(DRAFT);
    }
    if (!(await folder.has(READY))) return;
    if (await folder.has(LIVE)) await rename(LIVE, keptAside((await countKeptAside()) + 1));
    await rename(READY, LIVE);
  }

  async function using<Result>(name: string, work: (file: Connection) => Promise<Result>): Promise<Result> {
    const file = connect(() => folder.open(name));
    return work(file).finally(file.close);
  }

  const isLiveSound = () =>
    using(LIVE, (file) => repositoryOn(file).then(() => file.read(isSound))).catch(() => false);

  const connection = connect(() => settle().then(() => folder.open(LIVE)));
  let opening: Promise<Repository> | undefined;

  /** Reads and writes wait meanwhile, so none lands in a file that is about to go. */
  const withDraft = <Result>(work: () => Promise<Result>) =>
    connection.whileClosed(async () => {
      await settle();
      try {
        return await work();
      } finally {
        // What can't be done now is done when the records are next opened.
        await settle().catch(() => {});
      }
    });

  return {
    repository(): Promise<Repository> {
      opening ??= repositoryOn(connection).catch((error: unknown) => {
        opening = undefined;
        throw error;
      });
      return opening;
    },

    /** Has `fill` write a fresh file and switches to it, or changes nothing. A damaged old file is kept aside. */
    replace: (fill: (fresh: Repository) => Promise<void>, { keepsOld = false } = {}): Promise<void> =>
      withDraft(async () => {
        await using(DRAFT, async (draft) => fill(await repositoryOn(draft)));
        const mayGo = !keepsOld && (await isLiveSound());
        await rename(DRAFT, READY);
        if (mayGo) await remove(LIVE).catch(() => {});
      }),

    /** Lends `use` a sound copy of all that can be read, and returns what could not be. The file is not changed. */
    salvage: (use: (copy: Repository) => Promise<void>): Promise<Loss[]> =>
      withDraft(() =>
        using(DRAFT, async (draft) => {
          const losses = await using(LIVE, (old) =>
            old.read((from) => draft.write((to) => copyReadable(from, to), "tables")),
          );
          await use(await repositoryOn(draft));
          return losses;
        }),
      ),

    /** Deletes every file, those kept aside too, and leaves an empty database. It needs no free space first. */
    erase: (): Promise<void> =>
      connection.whileClosed(async () => {
        for (let number = await countKeptAside(); number > 0; number--) await remove(keptAside(number));
        for (const name of [READY, DRAFT, LIVE]) await remove(name);
        await using(LIVE, repositoryOn).catch((error: unknown) => {
          opening = undefined;
          throw error;
        });
      }),
  };
}

export type RecordsFile = ReturnType<typeof createRecordsFile>;
