import { RuleError } from "@/domain/errors";
import { formatNumber } from "@/domain/numberFormat";
import { VAULT_LIMITS, type VaultEntry } from "@/domain/vault";
import { useVault } from "@/store/vault";
import { inTurn } from "./access";
import { stageEntries, writeRecentIds } from "./storage";

const RECENT_COUNT = 20;

export function unlockedEntries(): VaultEntry[] {
  const { entries } = useVault.getState();
  if (!entries) throw new RuleError("The vault is locked. Unlock it and try again.");
  return entries;
}

/** A vault that has locked meanwhile stays locked. */
export const showEntries = (entries: VaultEntry[]): void =>
  useVault.setState((state) => ({ entries: state.entries && entries }));

function change(edit: (entries: VaultEntry[]) => VaultEntry[]): Promise<void> {
  return inTurn(async () => {
    const entries = edit(unlockedEntries());
    if (entries.length > VAULT_LIMITS.entries)
      throw new RuleError(`The vault holds at most ${formatNumber(VAULT_LIMITS.entries)} entries.`);
    await (await stageEntries(entries)).commit();
    showEntries(entries);
  });
}

/** Moves the entry up the list. Never fails: the order is not worth an error at a gate. */
export const noteUse = (id: string): Promise<void> =>
  inTurn(async () => {
    const { entries, recentIds: before } = useVault.getState();
    if (!entries?.some((entry) => entry.id === id)) return;
    const recentIds = [...new Set([id, ...before])].slice(0, RECENT_COUNT);
    useVault.setState({ recentIds });
    await writeRecentIds(recentIds);
  }).catch(() => {});

export async function saveEntry(entry: VaultEntry): Promise<void> {
  await change((entries) => [...entries.filter(({ id }) => id !== entry.id), entry]);
  await noteUse(entry.id);
  useVault.setState(({ saveCount }) => ({ saveCount: saveCount + 1 }));
}

export const deleteEntry = (id: string): Promise<void> =>
  change((entries) => entries.filter((entry) => entry.id !== id));
