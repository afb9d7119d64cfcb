import { createContext, useContext } from "react";
import { type Palette, PALETTES } from "./tokens";

/** A context, so that each of a screen's hundreds of texts needn't listen to the system itself. */
export const PaletteContext = createContext(PALETTES.light);

export const usePalette = (): Palette => useContext(PaletteContext);
