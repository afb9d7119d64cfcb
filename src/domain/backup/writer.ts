import { toBase64 } from "@exodus/bytes/base64.js";
import type { VaultEntry } from "../vault";
import {
  FORMAT,
  type ListName,
  type Parsed,
  type RecordCounts,
  type RecordLists,
  VERSION,
  type WholeMission,
  type Written,
} from "./format";

/** The records of one moment, a page at a time. */
export interface RecordPages {
  counts: RecordCounts;
  settings: Parsed<"settings">;
  each<Name extends keyof RecordLists>(
    list: Name,
    take: (page: RecordLists[Name]) => Promise<void>,
  ): Promise<void>;
}

const iso = (instant: number) => new Date(instant).toISOString();
const isoOrNull = (instant: number | null) => (instant === null ? null : iso(instant));
const isoSpan = (startAt: number, endAt: number | null) => ({
  startAt: iso(startAt),
  endAt: isoOrNull(endAt),
});

type Lists = RecordLists & { vault: VaultEntry[] };

const json = <Name extends ListName>(record: Written<Name>) => JSON.stringify(record);

function missionJson({ route, ...mission }: WholeMission): string {
  const written: Omit<Written<"missions">, "route"> = {
    ...mission,
    startAt: iso(mission.startAt),
    endAt: isoOrNull(mission.endAt),
    clockChangeAt: isoOrNull(mission.clockChangeAt),
    pauses: mission.pauses.map(({ startAt, endAt }) => isoSpan(startAt, endAt)),
    outages: mission.outages.map(({ startAt, endAt, cause }) => ({ ...isoSpan(startAt, endAt), cause })),
    foundStops: mission.foundStops.map((found) => ({
      ...found,
      startAt: iso(found.startAt),
      endAt: iso(found.endAt),
    })),
    stops: mission.stops.map((stop) => ({
      ...stop,
      arrivedAt: iso(stop.arrivedAt),
      markedAt: isoOrNull(stop.markedAt),
    })),
    activityNotes: mission.activityNotes.map((note) => ({ ...note, writtenAt: iso(note.writtenAt) })),
  };
  // Routes are four fifths of the file, and base64 needs no escaping.
  return `${JSON.stringify(written).slice(0, -1)},"route":${route ? `"${toBase64(route)}"` : null}}`;
}

const WRITERS: { [Name in ListName]: (record: Lists[Name][number]) => string } = {
  clients: (client) => json<"clients">({ ...client, createdAt: iso(client.createdAt) }),
  vehicles: json<"vehicles">,
  sources: json<"sources">,
  missions: missionJson,
  transactions: (transaction) =>
    json<"transactions">({ ...transaction, createdAt: iso(transaction.createdAt) }),
  vault: (entry) => json<"vault">({ ...entry, updatedAt: iso(entry.updatedAt) }),
};

export interface WriteOptions {
  exportedAt: number;
  vault: VaultEntry[];
  write(text: string): Promise<void>;
  onProgress(share: number): void;
}

/** Writes the file a page at a time, one record a line. */
export async function writeBackup(
  records: RecordPages,
  { exportedAt, vault, write, onProgress }: WriteOptions,
): Promise<void> {
  const { counts, settings } = records;
  const header = {
    format: FORMAT,
    version: VERSION,
    exportedAt: iso(exportedAt),
    counts: { ...counts, vault: vault.length },
    settings,
  };
  await write(JSON.stringify(header).slice(0, -1));

  async function writeList<Name extends ListName>(
    list: Name,
    each: (take: (page: Lists[Name][number][]) => Promise<void>) => Promise<void>,
  ) {
    let written = 0;
    await write(`,\n"${list}":[`);
    await each(async (page) => {
      await write(page.map((record) => `${written++ ? "," : ""}\n${WRITERS[list](record)}`).join(""));
      if (list === "missions") onProgress(written / counts.missions);
    });
    await write("]");
  }

  for (const list of ["clients", "vehicles", "sources", "missions", "transactions"] as const) {
    await writeList(list, (take) => records.each(list, take));
  }
  await writeList("vault", (take) => take(vault));
  await write("}\n");
}
