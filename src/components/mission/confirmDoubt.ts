import type { Doubt } from "@/domain/doubts";
import { confirm } from "@/store/overlays";

/** True if there is no doubt, or the driver stands by the entry. */
export async function confirmDoubt(doubt: Doubt | null, label = "Yes, it's right"): Promise<boolean> {
  return doubt === null || confirm({ ...doubt, label, cancelLabel: "Go back" });
}
