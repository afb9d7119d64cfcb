import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider as PaperThemeProvider, useTheme } from "react-native-paper";
import { paperTheme } from "@/theme/paperTheme";
import { MAX_CONTENT_WIDTH, PALETTES } from "@/theme/tokens";
import { PaletteContext } from "@/theme/usePalette";
import { TapShield } from "../ui/Touchable";

/** Follows the system's dark or light setting, and keeps a phone's width on anything wider. */
export function Appearance({ children }: { children: ReactNode }) {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  const paperDefault = useTheme();
  const themes = useMemo(() => {
    const paper = paperTheme(paperDefault, palette);
    const base = paper.dark ? DarkTheme : DefaultTheme;
    const colors = {
      ...base.colors,
      background: palette.canvas,
      card: palette.canvas,
      border: palette.divider,
    };
    return { paper, navigation: { ...base, colors } };
  }, [paperDefault, palette]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.canvas }}>
      <StatusBar style="auto" />
      <PaperThemeProvider theme={themes.paper}>
        <ThemeProvider value={themes.navigation}>
          <View className="w-full flex-1 self-center overflow-hidden" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
            <PaletteContext value={palette}>{children}</PaletteContext>
          </View>
        </ThemeProvider>
      </PaperThemeProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
