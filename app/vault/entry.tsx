import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { EntryForm } from "@/components/vault/EntryForm";
import { VaultGate } from "@/components/vault/VaultGate";
import { useVault } from "@/store/vault";

export default function VaultEntry() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [hadForm, setHadForm] = useState(false);
  // The form outlives a lock but not an erase, or a new PIN would open what it holds.
  const hasForm = useVault(({ entries, setup }) => entries !== null || (hadForm && setup === "ready"));
  if (hasForm !== hadForm) setHadForm(hasForm);
  return hasForm ? <EntryForm entryId={id} /> : <VaultGate />;
}
