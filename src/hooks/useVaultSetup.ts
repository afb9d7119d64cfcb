import { useEffect } from "react";
import { loadVaultSetup } from "@/services/vault/access";
import { useVault, type VaultState } from "@/store/vault";
import { showFailure } from "./records";

/** Read when a screen first needs it, so that launch never waits for the secure store. */
export function useVaultSetup(): VaultState["setup"] {
  useEffect(() => void loadVaultSetup().catch(showFailure), []);
  return useVault((state) => state.setup);
}
