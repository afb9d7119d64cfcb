// The vault's part in export and import.
import type { VaultEntry } from "@/domain/vault";
import { useVault } from "@/store/vault";
import { eraseVault, inTurn, storeFirstPin } from "./access";
import { showEntries } from "./entries";
import { readEntries, readExportedAt, stageEntries, writeExportedAt } from "./storage";

/** Never fails, and does nothing if the entries have changed since they were read. */
export const noteExport = (entries: readonly VaultEntry[], exportedAt: number): Promise<void> =>
  inTurn(async () => {
    if (JSON.stringify(await readEntries()) === JSON.stringify(entries)) await writeExportedAt(exportedAt);
  }).catch(() => {});

/** When the entries, as they are now, were last exported; "empty" if there are none to lose. */
export const vaultExportedAt = (): Promise<number | null | "empty"> =>
  inTurn(async () => ((await readEntries())?.length === 0 ? "empty" : readExportedAt()));

export interface VaultImport {
  entries: VaultEntry[];
  exportedAt: number;
  /** For a vault that has none yet. */
  firstPin?: string;
}

export interface StagedVault {
  commit(): Promise<void>;
  discard(): Promise<void>;
}

/** Writes the entries beside the present ones. Until `commit` has worked, neither they nor the PIN are in force. */
export async function stageVault({ entries, exportedAt, firstPin }: VaultImport): Promise<StagedVault> {
  const staged = await inTurn(() => stageEntries(entries));
  const discard = () => inTurn(staged.discard);
  async function commit() {
    const hadPin = useVault.getState().setup !== "noPin";
    try {
      await inTurn(async () => {
        if (firstPin) await storeFirstPin(firstPin);
        await staged.commit(exportedAt);
      });
    } catch (error) {
      await (hadPin ? discard() : eraseVault().catch(() => {}));
      throw error;
    }
    showEntries(entries);
  }
  return { commit, discard };
}
