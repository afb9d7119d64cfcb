// The entries are one JSON text, cut into pieces since some iOS versions refuse items over 2 kB.
// A save fills the unused one of two slots and then moves the index, so a kill leaves one whole copy.
import { deleteSecret, readSecret, writeSecret } from "@/device/secureStore";
import type { VaultEntry } from "@/domain/vault";

const PIN_KEY = "vault.pin";
const INDEX_KEY = "vault.index";
const RECENT_KEY = "vault.recent";
const PIECE_LENGTH = 1800;
const SLOTS = ["a", "b"] as const;

type Slot = (typeof SLOTS)[number];

export interface PinRecord {
  pinSalt: string;
  pinHash: string;
  biometricOn: boolean;
}

const pieceKey = (slot: Slot, index: number) => `vault.${slot}.${index}`;

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await readSecret(key)) ?? "null") as Value | null;
}

interface Index {
  slot: Slot;
  pieces: number;
  /** When a backup was made that holds these very entries. */
  exportedAt?: number;
}

const readIndex = () => readJson<Index>(INDEX_KEY);
const writeIndex = (index: Index) => writeSecret(INDEX_KEY, JSON.stringify(index));

export const readExportedAt = async (): Promise<number | null> => (await readIndex())?.exportedAt ?? null;

export async function writeExportedAt(exportedAt: number): Promise<void> {
  const index = await readIndex();
  if (index) await writeIndex({ ...index, exportedAt });
}

export const readPin = (): Promise<PinRecord | null> => readJson(PIN_KEY);
export const writePin = (pin: PinRecord): Promise<void> => writeSecret(PIN_KEY, JSON.stringify(pin));
export const hasStoredEntries = async (): Promise<boolean> => (await readIndex()) !== null;

/** It only orders the list, so losing it must not keep the vault shut. */
export const readRecentIds = async (): Promise<string[]> =>
  (await readJson<string[]>(RECENT_KEY).catch(() => null)) ?? [];
export const writeRecentIds = (ids: readonly string[]): Promise<void> =>
  writeSecret(RECENT_KEY, JSON.stringify(ids));

/** The store can't list its keys. Deleting from the end leaves no hole for a later search to stop at. */
async function clearSlot(slot: Slot, knownPieces = 0): Promise<void> {
  let count = knownPieces;
  while ((await readSecret(pieceKey(slot, count))) !== null) count++;
  while (count > 0) await deleteSecret(pieceKey(slot, --count));
}

/** Null if a piece is missing. */
export async function readEntries(): Promise<VaultEntry[] | null> {
  const index = await readIndex();
  if (!index) return [];
  const pieces = await Promise.all(
    Array.from({ length: index.pieces }, (_, piece) => readSecret(pieceKey(index.slot, piece))),
  );
  return pieces.includes(null) ? null : (JSON.parse(pieces.join("")) as VaultEntry[]);
}

export interface StagedEntries {
  commit(exportedAt?: number): Promise<void>;
  /** Never fails: what can't be cleared now is cleared by the next save. */
  discard(): Promise<void>;
}

/** Writes the entries without yet using them. */
export async function stageEntries(entries: readonly VaultEntry[]): Promise<StagedEntries> {
  const [slot, oldSlot] = (await readIndex())?.slot === "a" ? (["b", "a"] as const) : SLOTS;
  const drop = (unused: Slot) => clearSlot(unused).catch(() => {});
  // In ASCII a piece's length is its size, and no cut falls inside a character.
  const json = JSON.stringify(entries).replace(
    /[^\x20-\x7e]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  const pieces = Math.ceil(json.length / PIECE_LENGTH);
  await clearSlot(slot);
  try {
    for (let piece = 0; piece < pieces; piece++)
      await writeSecret(pieceKey(slot, piece), json.slice(piece * PIECE_LENGTH, (piece + 1) * PIECE_LENGTH));
  } catch (error) {
    await drop(slot);
    throw error;
  }
  return {
    commit: (exportedAt) => writeIndex({ slot, pieces, exportedAt }).then(() => drop(oldSlot)),
    discard: () => drop(slot),
  };
}

/** The PIN goes last, so that no entry is ever left without one. */
export async function eraseStorage(): Promise<void> {
  const index = await readIndex();
  for (const slot of SLOTS) await clearSlot(slot, slot === index?.slot ? index.pieces : 0);
  await deleteSecret(RECENT_KEY);
  await deleteSecret(INDEX_KEY);
  await deleteSecret(PIN_KEY);
}
