import { create } from "zustand";
import type { Stop, StopStatus } from "@/domain/records";

export interface Mark {
  stopId: string;
  status: StopStatus;
  /** Null where the mark made the stop. */
  before: Stop | null;
}

/** What Undo takes back, whether the buttons or a row made it. */
export const useLastMark = create<{ mark: Mark | null }>(() => ({ mark: null }));

export const rememberMark = (mark: Mark | null): void => useLastMark.setState({ mark });
