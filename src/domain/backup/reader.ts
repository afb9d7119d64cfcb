import { compile, type ZodMiniType } from "zod/mini";
import { RuleError } from "../errors";
import { formatNumber } from "../numberFormat";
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
import { createScanner, type Scanned } from "./scanner";

/** A file that is read a piece at a time. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface BackupHeader {
  exportedAt: number;
  counts: Parsed<"counts">;
}

/** Small enough that its text is never a "large object", which an engine allocates and frees slowly. */
const CHUNK_BYTES = 120 * 1024;
const HEADER_KEYS = ["format", "version", "exportedAt", "counts"];
const NOT_A_BACKUP = "This file is not a Courier Mileage backup.";

const isList = (key: string): key is ListName => LIST_NAMES.some((name) => name === key);

/** Compiled on first use, which makes checking a record several times faster. */
const compiled: Partial<Record<PartName, ZodMiniType>> = {};

function parse<Name extends PartName>(name: Name, value: unknown): Parsed<Name> {
  if (value === undefined) throw new RuleError(`The backup has no “${name}”.`);
  const { data, error } = (compiled[name] ??= compile<ZodMiniType>(PARTS[name])).safeParse(value);
  const issue = error?.issues[0];
  if (!issue) return data as Parsed<Name>;
  const path = issue.path.join(".") || (isList(name) ? "" : name);
  throw new RuleError(
    /^[A-Z]/.test(issue.message) ? issue.message : `${path ? `“${path}”` : "It"} ${issue.message}.`,
  );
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
  if (key !== "version" || value === VERSION) return;
  if (typeof value !== "number" || value < VERSION) throw new RuleError("The backup has no valid version.");
  throw new RuleError(
    `The backup is version ${value}, and this app reads version ${VERSION}. Update the app.`,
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
    exportedAt: parse("exportedAt", head.get("exportedAt")),
    counts: parse("counts", head.get("counts")),
  };
}

function parseRecord(list: ListName, index: number, value: unknown, options: ReadOptions): object {
  try {
    return list === "missions" ? checkedMission(parse(list, value), options) : parse(list, value);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    throw new RuleError(
      `The backup's ${LIST_NOUNS[list]} no. ${index + 1} is not valid. ${error.message}`,
      error.field,
    );
  }
}

export interface BackupBody {
  vault: VaultEntry[];
  /** Throws unless the file held what its header said. Called last, as other faults have plainer causes. */
  checkCounts(header: BackupHeader): void;
}

/** Hands over the file's records in checked batches. Lists may come in any order. */
export async function readBody(
  source: ByteSource,
  take: (batch: RecordBatch, share: number) => Promise<void>,
  options: ReadOptions = {},
): Promise<BackupBody> {
  const vault: VaultEntry[] = [];
  const counts = new Map<string, number>();
  const topLevel = new Map<string, unknown>();

  await scan(source, async (found, share) => {
    const batch: Partial<Record<ListName, object[]>> = { vault };
    for (const { key, index, value } of found) {
      if (index === null && key in PARTS) topLevel.set(key, value);
      if (index === null || !isList(key)) continue;
      counts.set(key, (counts.get(key) ?? 0) + 1);
      (batch[key] ??= []).push(parseRecord(key, index, value, options));
    }
    if (vault.length > VAULT_LIMITS.entries)
      throw new RuleError(`The backup has more than ${formatNumber(VAULT_LIMITS.entries)} vault entries.`);
    await take(batch as RecordBatch, share);
    return true;
  });

  const missing = LIST_NAMES.find((name) => name !== "vault" && !Array.isArray(topLevel.get(name)));
  if (missing) throw new RuleError(`The backup has no list of ${missing}.`);
  if (new Set(vault.map(({ id }) => id)).size < vault.length)
    throw new RuleError("Two vault entries in the backup have the same id.");
  await take({ settings: parse("settings", topLevel.get("settings")) }, 1);

  function checkCounts(header: BackupHeader) {
    for (const name of LIST_NAMES) {
      const [said, held] = [header.counts[name], counts.get(name) ?? 0];
      if (said !== held)
        throw new RuleError(`The backup's “counts” gives ${said} for ${name}, but it holds ${held}.`);
    }
  }
  return { vault, checkCounts };
}
