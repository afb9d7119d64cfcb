import type { MD3Theme } from "react-native-paper";
import { type Palette, PALETTES, RADII, tint } from "./tokens";

/** `base` is Paper's default theme. Importing that by name would bundle every Paper component. */
export function paperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  const dark = palette === PALETTES.dark;
  const { card, raised } = palette;
  return {
    ...base,
    dark,
    roundness: RADII.button / 4,
    colors: {
      ...base.colors,
      primary: palette.gain,
      onPrimary: palette.canvas,
      background: palette.canvas,
      surface: card,
      surfaceVariant: raised,
      surfaceDisabled: palette.pressed,
      onSurface: palette.ink,
      onSurfaceVariant: palette.soft,
      onSurfaceDisabled: tint(palette.soft, 0.7),
      outline: palette.line,
      outlineVariant: palette.divider,
      error: palette.danger,
      backdrop: tint(PALETTES.dark.canvas, 0.6),
      inverseSurface: palette.ink,
      inverseOnSurface: palette.canvas,
      inversePrimary: dark ? PALETTES.light.gain : PALETTES.dark.gain,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
