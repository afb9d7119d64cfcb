import { create } from "zustand";
import type { RouteProgress } from "@/database/queries/routeRecording";
import type { LocationAccess } from "@/device/locationAccess";

export interface RecorderState {
  mode: "off" | "whileOpen" | "background";
  /** When this process began to listen for fixes, or access last changed. */
  listeningSince: number;
  /** Whether the screens are mounted, even if behind another app. Only then does Android leave the runtime alone. */
  hasScreen: boolean;
  /** Null until it has been read. */
  access: LocationAccess | null;
  progress: RouteProgress | null;
  /** Why fixes can't be had, or can't be saved, until they can again. */
  sourceFault: string | null;
  saveFault: string | null;
}

export const useRecorder = create<RecorderState>(() => ({
  mode: "off",
  listeningSince: 0,
  hasScreen: false,
  access: null,
  progress: null,
  sourceFault: null,
  saveFault: null,
}));
