import { compile, type core, type ZodMiniType } from "zod/mini";
import { DAY_MS } from "../calendar";
import { RuleError } from "../errors";
import { createNameRegister, nameIsTaken } from "../names";
import { formatNumber } from "../numberFormat";
import { faultText } from "../recordRules";
import { VAULT_LIMITS, type VaultEntry } from "../vault";
import {
  FORMAT,
  LIMITS,
  LIST_NAMES,
  LIST_NOUNS,
  type ListName,
  type Parsed,
  type PartName,
  PARTS,
  type RecordBatch,
  VERSION,
} from "./format";
import { checkedMission, type ReadOptions } from "./missionRules";
import { createScanner, NOT_A_BACKUP, type Scanned } from "./scanner";
import { upgraderFrom } from "./upgrade";

/** A file that is read a piece at a time. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface BackupHeader {
  version: number;
  exportedAt: number;
  counts: Parsed<"counts">;
}

/** Small enough that its text is never a "large object", which an engine allocates and frees slowly. */
const CHUNK_BYTES = 120 * 1024;
const HEADER_KEYS = ["format", "version", "exportedAt", "counts"];

/** Of these lists, the entries or names are held in memory. */
const LIST_LIMITS: Partial<Record<ListName, number>> = {
  clients: 50_000,
  vehicles: 50_000,
  sources: 50_000,
  vault: VAULT_LIMITS.entries,
};

const isList = (key: string): key is ListName => LIST_NAMES.some((name) => name === key);

/** Compiled on first use, which makes checking a record several times faster. */
const compiled: Partial<Record<PartName, ZodMiniType>> = {};

/** Zod would otherwise gather every fault, which for a long list takes more memory than a phone has. */
const FIRST_FAULT: core.ParseContextInternal<core.$ZodIssue> = { abortEarly: true };

function parse<Name extends PartName>(name: Name, value: unknown): Parsed<Name> {
  if (value === undefined) throw new RuleError(`The backup has no “${name}”.`);
  const { data, error } = (compiled[name] ??= compile<ZodMiniType>(PARTS[name])).safeParse(
    value,
    FIRST_FAULT,
  );
  const issue = error?.issues[0];
  if (!issue) return data as Parsed<Name>;
  throw new RuleError(faultText(issue.path.join(".") || (isList(name) ? "" : name), issue.message));
}

async function scan(
  source: ByteSource,
  take: (found: Scanned[], share: number) => Promise<boolean>,
): Promise<void> {
  if (source.size > LIMITS.fileBytes)
    throw new RuleError(`The file is larger than ${LIMITS.fileBytes / 1024 ** 3} GB.`);
  const scanner = createScanner();
  for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, source.size - offset);
    const wantsMore = await take(
      scanner.write(await source.read(offset, length)),
      (offset + length) / source.size,
    );
    if (!wantsMore) return;
  }
  scanner.end();
}

function checkIdentity(key: string, value: unknown): void {
  if (key === "format" && value !== FORMAT) throw new RuleError(NOT_A_BACKUP);
  if (key !== "version") return;
  if (!Number.isInteger(value) || Number(value) < 1) throw new RuleError("The backup has no valid version.");
  if (Number(value) > VERSION)
    throw new RuleError(
      `The backup is version ${value}, and this app reads up to version ${VERSION}. Update the app.`,
    );
}

/** What the file says it holds. It stops early, since an export puts this first. */
export async function readHeader(source: ByteSource): Promise<BackupHeader> {
  const head = new Map<string, unknown>();
  await scan(source, async (found) => {
    for (const { key, index, value } of found)
      if (index === null && HEADER_KEYS.includes(key)) head.set(key, value);
    for (const key of ["format", "version"])
      if (head.has(key) && head.has("format")) checkIdentity(key, head.get(key));
    return head.size < HEADER_KEYS.length;
  });
  for (const key of ["format", "version"]) checkIdentity(key, head.get(key));
  return {
    version: Number(head.get("version")),
    exportedAt: parse("exportedAt", head.get("exportedAt")),
    counts: parse("counts", head.get("counts")),
  };
}

/** Upgrades and checks the file's records, each list's in order. */
function createRecordReader(header: BackupHeader, options: ReadOptions) {
  const upgrade = upgraderFrom(header.version);
  const takeName = createNameRegister();
  const counts = new Map<ListName, number>();
  // Two phones' clocks never quite agree.
  const latestAt = Math.max(Date.now(), header.exportedAt) + DAY_MS;

  function checkedRecord(list: ListName, value: unknown): object {
    if (list === "missions") return checkedMission(parse(list, value), latestAt, options);
    if (list === "transactions" || list === "vault") return parse(list, value);
    const record = parse(list, value);
    if (!takeName(list, record)) throw nameIsTaken(LIST_NOUNS[list], record.name);
    return record;
  }

  return {
    checkCount(list: ListName) {
      const [said, held] = [header.counts[list], counts.get(list) ?? 0];
      if (said !== held)
        throw new RuleError(`The backup's “counts” gives ${said} for ${list}, but it holds ${held}.`);
    },
    settings: (value: unknown) => parse("settings", upgrade("settings", value)),
    record(list: ListName, index: number, value: unknown): object {
      const count = counts.get(list) ?? 0;
      if (count === LIST_LIMITS[list])
        throw new RuleError(`The backup's “${list}” has more than ${formatNumber(count)} entries.`);
      counts.set(list, count + 1);
      try {
        return checkedRecord(list, upgrade(list, value));
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        throw new RuleError(
          `The backup's ${LIST_NOUNS[list]} no. ${index + 1} is not valid. ${error.message}`,
          error.field,
        );
      }
    },
  };
}

function checkedVault(vault: VaultEntry[]): VaultEntry[] {
  if (new Set(vault.map(({ id }) => id)).size < vault.length)
    throw new RuleError("Two vault entries in the backup have the same id.");
  return vault;
}

export interface BackupBody {
  vault: VaultEntry[];
  /** Throws unless the file held what its header said. Called last, as other faults have plainer causes. */
  checkCounts(): void;
}

/** Hands over the file's records in checked batches. Lists may come in any order. */
export async function readBody(
  source: ByteSource,
  header: BackupHeader,
  take: (batch: RecordBatch, share: number) => Promise<void>,
  options: ReadOptions = {},
): Promise<BackupBody> {
  const vault: VaultEntry[] = [];
  const topLevel = new Map<string, unknown>();

  const read = createRecordReader(header, options);

  /** Reads the lists that are wanted, and stops once the list `until` has ended. */
  const readLists = (isWanted: (list: ListName) => boolean, until?: ListName) =>
    scan(source, async (found, share) => {
      const batch: Partial<Record<ListName, object[]>> = { vault };
      for (const { key, index, value } of found) {
        if (index === null && key in PARTS) topLevel.set(key, value);
        if (index === null || !isList(key) || !isWanted(key)) continue;
        (batch[key] ??= []).push(read.record(key, index, value));
      }
      await take(batch as RecordBatch, until ? 0 : share);
      return !until || !topLevel.has(until);
    });
  // Missions need their vehicles' units. An export has the vehicles near its top, so this pass is short.
  await readLists((list) => list === "vehicles", "vehicles");
  await readLists((list) => list !== "vehicles");

  const missing = LIST_NAMES.find((name) => name !== "vault" && !Array.isArray(topLevel.get(name)));
  if (missing) throw new RuleError(`The backup has no list of ${missing}.`);
  // The file itself is the latest export of the records that it brings.
  await take(
    { settings: { ...read.settings(topLevel.get("settings")), lastExportAt: header.exportedAt } },
    1,
  );

  return {
    vault: checkedVault(vault),
    checkCounts: () => LIST_NAMES.forEach(read.checkCount),
  };
}

/** The file's vault entries alone. No other record is looked at, so a fault in one doesn't stand in the way. */
export async function readVault(
  source: ByteSource,
  header: BackupHeader,
  onProgress: (share: number) => void,
): Promise<VaultEntry[]> {
  const read = createRecordReader(header, {});
  const vault: VaultEntry[] = [];
  await scan(source, async (found, share) => {
    for (const { key, index, value } of found)
      if (key === "vault" && index !== null) vault.push(read.record(key, index, value) as VaultEntry);
    onProgress(share);
    return true;
  });
  read.checkCount("vault");
  return checkedVault(vault);
}
