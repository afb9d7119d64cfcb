import { createContext } from "react";

/** True once the sheet has slid in. */
export const SheetIsOpen = createContext(false);
