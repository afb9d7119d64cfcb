import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo } from "react";
import { Platform, Pressable, View } from "react-native";
import { TAB_BAR_PT } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "../ui/Glyph";
import { ChartColumnIcon, HouseIcon, RouteIcon, WalletIcon } from "../ui/icons";
import { Text } from "../ui/Text";

export const TABS = [
  { name: "index", title: "Home", icon: HouseIcon },
  { name: "money", title: "Money", icon: WalletIcon },
  { name: "history", title: "History", icon: RouteIcon },
  { name: "stats", title: "Stats", icon: ChartColumnIcon },
];

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  tab: (typeof TABS)[number];
  isShown: boolean;
}

const Tab = memo(function Tab({ tab: { name, title, icon }, isShown, navigation }: TabProps) {
  const tone = isShown ? "gain" : "soft";
  return (
    <Pressable
      // iOS has no trait for a tab.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={title}
      aria-selected={isShown}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center justify-center gap-1 active:opacity-60"
      style={{ height: TAB_BAR_PT }}
    >
      <Glyph icon={icon} size={22} color={usePalette()[tone]} />
      <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Pressable>
  );
});

/** The stock bar redraws every tab, and each icon twice, on every switch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const shown = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-canvas"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <Tab key={tab.name} tab={tab} isShown={tab.name === shown} navigation={navigation} />
      ))}
    </View>
  );
}
