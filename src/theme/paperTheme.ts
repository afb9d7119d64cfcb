import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { type Palette, PALETTES, RADII, tint } from "./tokens";

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette === PALETTES.dark ? MD3DarkTheme : MD3LightTheme;
  const { card, raised } = palette;
  return {
    ...base,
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
      outlineVariant: palette.hairline,
      error: palette.danger,
      backdrop: tint(PALETTES.dark.canvas, 0.6),
      inverseSurface: palette.ink,
      inverseOnSurface: palette.canvas,
      inversePrimary: palette === PALETTES.dark ? PALETTES.light.gain : PALETTES.dark.gain,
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
