import { useLocalSearchParams } from "expo-router";
import { EntryForm } from "@/components/vault/EntryForm";
import { VaultGate } from "@/components/vault/VaultGate";

export default function VaultEntry() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <VaultGate>
      <EntryForm entryId={id} />
    </VaultGate>
  );
}
