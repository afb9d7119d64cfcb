import { EntryList } from "@/components/vault/EntryList";
import { VaultGate } from "@/components/vault/VaultGate";
import { usePlacesAtHand } from "@/hooks/usePlacesAtHand";
import { useVault } from "@/store/vault";

export default function Vault() {
  const places = usePlacesAtHand();
  const saveCount = useVault((state) => state.saveCount);
  return (
    <VaultGate>
      <EntryList key={saveCount} places={places} />
    </VaultGate>
  );
}
