import { create } from "zustand";
import type { VaultEntry } from "@/domain/vault";

export interface VaultState {
  /** "unreadable": the phone has lost part of what it stored, as after a restore to another device. */
  setup: "unknown" | "noPin" | "ready" | "unreadable";
  biometricOn: boolean;
  /** Whether the phone has a face or fingerprint that is strong enough. */
  hasBiometrics: boolean;
  lockedOutUntil: number;
  /** Null while locked. Only an entry that is being edited stays in memory then, in its form. */
  entries: VaultEntry[] | null;
  /** The entries last revealed, copied or saved, the latest first. */
  recentIds: string[];
  /** The list starts afresh when this changes, so that no search hides what was just saved. */
  saveCount: number;
}

export const useVault = create<VaultState>(() => ({
  setup: "unknown",
  biometricOn: false,
  hasBiometrics: false,
  lockedOutUntil: 0,
  entries: null,
  recentIds: [],
  saveCount: 0,
}));
