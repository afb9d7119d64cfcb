import { create } from "zustand";
import type { Repository } from "@/database/repository";

/** The sample's own in-memory database, while the driver looks around. */
export const useSample = create<{ repository: Repository | null }>(() => ({ repository: null }));
