import { create } from "zustand";
import type { RouteProgress } from "@/database/queries/routeRecording";
import type { LocationAccess } from "@/device/locationAccess";

export interface RecorderState {
  mode: "off" | "whileOpen" | "background";
  /** When this process began to listen for fixes. */
  listeningSince: number;
  /** Null until it has been read. */
  access: LocationAccess | null;
  progress: RouteProgress | null;
  /** Why fixes can't be had or saved, until they can again. */
  fault: string | null;
}

export const useRecorder = create<RecorderState>(() => ({
  mode: "off",
  listeningSince: 0,
  access: null,
  progress: null,
  fault: null,
}));
