// Who may open the vault: the PIN, its lock-out and biometrics.
import { checkBiometrics, hasBiometrics } from "@/device/biometrics";
import { newSalt, sha256 } from "@/device/digest";
import { readFlag, removeFlag, writeFlag } from "@/device/flags";
import { MINUTE_MS } from "@/domain/calendar";
import { RuleError } from "@/domain/errors";
import { countOf } from "@/domain/numberFormat";
import { createQueue } from "@/domain/queue";
import type { VaultEntry } from "@/domain/vault";
import { useVault } from "@/store/vault";
import {
  eraseStorage,
  hasStoredEntries,
  type PinRecord,
  readEntries,
  readPin,
  readRecentIds,
  writePin,
} from "./storage";

const MAX_WRONG_PINS = 5;
const LOCK_OUT_MS = 5 * MINUTE_MS;
const NO_ATTEMPTS = { wrongPins: 0, lockedOutUntil: 0 };

/** All vault work takes turns: two guesses at once must count as two. */
export const inTurn = createQueue();

async function saveAttempts(attempts: typeof NO_ATTEMPTS): Promise<void> {
  await writeFlag("vaultAttempts", JSON.stringify(attempts));
}

async function readAttempts(): Promise<typeof NO_ATTEMPTS> {
  const attempts = (JSON.parse((await readFlag("vaultAttempts")) ?? "null") as typeof NO_ATTEMPTS | null) ?? {
    ...NO_ATTEMPTS,
  };
  // A clock that was set back must not stretch five minutes into years.
  if (attempts.lockedOutUntil > Date.now() + LOCK_OUT_MS) {
    attempts.lockedOutUntil = Date.now() + LOCK_OUT_MS;
    await saveAttempts(attempts);
  }
  useVault.setState({ lockedOutUntil: attempts.lockedOutUntil });
  return attempts;
}

export function lockOutMessage(remainingMs: number): string {
  return `Too many wrong PINs. The vault is locked for ${countOf(Math.ceil(Math.min(remainingMs, LOCK_OUT_MS) / MINUTE_MS), "minute")}.`;
}

async function refuseIfLockedOut(): Promise<number> {
  const { wrongPins, lockedOutUntil } = await readAttempts();
  if (lockedOutUntil > Date.now()) throw new RuleError(lockOutMessage(lockedOutUntil - Date.now()), "pin");
  return wrongPins;
}

async function verify(pin: string): Promise<PinRecord> {
  const wrongPins = (await refuseIfLockedOut()) + 1;
  const record = await readPin();
  if (!record) throw new RuleError("No PIN is set.");
  // Counted before it is checked, so that killing the app wins no free guess.
  await saveAttempts(
    wrongPins < MAX_WRONG_PINS
      ? { wrongPins, lockedOutUntil: 0 }
      : { wrongPins: 0, lockedOutUntil: Date.now() + LOCK_OUT_MS },
  );
  if ((await sha256(record.pinSalt + pin)) === record.pinHash) {
    await saveAttempts(NO_ATTEMPTS);
    return record;
  }
  if (wrongPins >= MAX_WRONG_PINS) lockVault();
  await refuseIfLockedOut();
  const left = MAX_WRONG_PINS - wrongPins;
  throw new RuleError(`Wrong PIN. ${left} ${left === 1 ? "try" : "tries"} left.`, "pin");
}

async function open(): Promise<void> {
  const entries = await readEntries();
  useVault.setState(entries ? { entries, recentIds: await readRecentIds() } : { setup: "unreadable" });
}

async function storePin(pin: string, biometricOn: boolean): Promise<void> {
  const pinSalt = newSalt();
  await writePin({ pinSalt, pinHash: await sha256(pinSalt + pin), biometricOn });
}

async function readSetup(): Promise<void> {
  const pin = await readPin();
  await readAttempts();
  // Entries whose PIN is lost must not open to whoever sets a new one.
  const setup = pin ? "ready" : (await hasStoredEntries()) ? "unreadable" : "noPin";
  const isEnrolled = await hasBiometrics().catch(() => false);
  useVault.setState({ setup, biometricOn: pin?.biometricOn ?? false, hasBiometrics: isEnrolled });
}

export const loadVaultSetup = (): Promise<void> => inTurn(readSetup);

export const lockVault = (): void => useVault.setState({ entries: null, recentIds: [] });

export const unlockWithPin = (pin: string): Promise<void> => inTurn(() => verify(pin).then(open));

/** For an import, which changes nothing until it has worked. */
export const checkPin = (pin: string): Promise<void> => inTurn(async () => void (await verify(pin)));

/** For an export: reads the entries without unlocking the vault. */
export const entriesWithPin = (pin: string): Promise<VaultEntry[]> =>
  inTurn(async () => {
    const entries = await verify(pin).then(readEntries);
    if (!entries) throw new RuleError("The vault can't be read.");
    return entries;
  });

export async function unlockWithBiometrics(): Promise<void> {
  // Outside the queue: a prompt can wait for ever, and the PIN and Wipe must not wait with it.
  const answer = await checkBiometrics();
  if (answer === "failed") throw new RuleError("Face or fingerprint didn't work. Use the PIN.");
  if (answer === "declined") return;
  await inTurn(async () => {
    await refuseIfLockedOut();
    if ((await readPin())?.biometricOn) await open();
  });
}

/** Within a turn. It leaves the vault locked. */
export async function storeFirstPin(pin: string): Promise<void> {
  await readSetup();
  if (useVault.getState().setup !== "noPin") throw new RuleError("The vault already has a PIN.");
  await saveAttempts(NO_ATTEMPTS);
  await storePin(pin, false);
  useVault.setState({ setup: "ready" });
}

export const setFirstPin = (pin: string): Promise<void> => inTurn(() => storeFirstPin(pin).then(open));

export const changePin = (current: string, next: string): Promise<void> =>
  inTurn(async () => storePin(next, (await verify(current)).biometricOn));

/** Switching on needs the PIN; switching off needs none. */
export const setBiometrics = (change: { isOn: true; pin: string } | { isOn: false }): Promise<void> =>
  inTurn(async () => {
    const record = await (change.isOn ? verify(change.pin) : readPin());
    if (record) await writePin({ ...record, biometricOn: change.isOn });
    await readSetup();
  });

/** The only way past a forgotten PIN. */
export const eraseVault = (): Promise<void> =>
  inTurn(async () => {
    lockVault();
    await eraseStorage();
    await removeFlag("vaultAttempts");
    await readSetup();
  });
