import { create } from "zustand";
import type { VaultEntry } from "@/domain/vault";

export interface VaultState {
  /** "unreadable": the phone has lost part of what it stored, as after a restore to another device. */
  setup: "unknown" | "noPin" | "ready" | "unreadable";
  biometricOn: boolean;
  lockedOutUntil: number;
  /** Null while locked. This is the only copy in memory. */
  entries: VaultEntry[] | null;
}

export const useVault = create<VaultState>(() => ({
  setup: "unknown",
  biometricOn: false,
  lockedOutUntil: 0,
  entries: null,
}));
