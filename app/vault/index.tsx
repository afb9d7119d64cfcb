import { EntryList } from "@/components/vault/EntryList";
import { VaultGate } from "@/components/vault/VaultGate";

export default function Vault() {
  return (
    <VaultGate>
      <EntryList />
    </VaultGate>
  );
}
