import { RuleError } from "@/domain/errors";
import { formatNumber } from "@/domain/numberFormat";
import { VAULT_LIMITS, type VaultEntry } from "@/domain/vault";
import { useVault } from "@/store/vault";
import { inTurn } from "./access";
import { stageStoredEntries } from "./storage";

export function unlockedEntries(): VaultEntry[] {
  const { entries } = useVault.getState();
  if (!entries) throw new RuleError("The vault is locked. Unlock it and try again.");
  return entries;
}

/** Writes these entries in place of all others, to take effect when the returned function is called. */
export async function stageEntries(entries: VaultEntry[]): Promise<() => Promise<void>> {
  unlockedEntries();
  const switchOver = await stageStoredEntries(entries);
  return async () => {
    await switchOver();
    useVault.setState((state) => ({ entries: state.entries && entries }));
  };
}

function change(edit: (entries: VaultEntry[]) => VaultEntry[]): Promise<void> {
  return inTurn(async () => {
    const entries = edit(unlockedEntries());
    if (entries.length > VAULT_LIMITS.entries)
      throw new RuleError(`The vault holds at most ${formatNumber(VAULT_LIMITS.entries)} entries.`);
    const switchOver = await stageEntries(entries);
    await switchOver();
  });
}

export const saveEntry = (entry: VaultEntry): Promise<void> =>
  change((entries) => [...entries.filter(({ id }) => id !== entry.id), entry]);

export const deleteEntry = (id: string): Promise<void> =>
  change((entries) => entries.filter((entry) => entry.id !== id));
