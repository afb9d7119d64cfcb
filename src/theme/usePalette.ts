import { useColorScheme } from "react-native";
import { type Palette, PALETTES } from "./tokens";

export function usePalette(): Palette {
  return PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
}
