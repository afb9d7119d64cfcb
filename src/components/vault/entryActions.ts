import { VAULT_CATEGORIES } from "@/domain/vault";
import { showFailure } from "@/hooks/records";
import { CLEAR_AFTER_MS, copySecret } from "@/services/vault/clipboard";
import { showToast } from "@/store/overlays";

export const CATEGORY_LABELS = { gate: "Gate", door: "Door", login: "Login", other: "Other" };
export const CATEGORY_OPTIONS = VAULT_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function copyWithToast(secret: string): void {
  copySecret(secret).then(
    () => showToast(`Copied. Cleared in ${CLEAR_AFTER_MS / 1000} s, or when you come back here after that.`),
    showFailure,
  );
}
