import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenTrouble } from "@/components/shell/Trouble";
import { ChartColumnIcon, HouseIcon, RouteIcon, WalletIcon } from "@/components/ui/icons";
import { usePalette } from "@/theme/usePalette";

const TABS = [
  { name: "index", title: "Home", Glyph: HouseIcon },
  { name: "money", title: "Money", Glyph: WalletIcon },
  { name: "history", title: "History", Glyph: RouteIcon },
  { name: "stats", title: "Stats", Glyph: ChartColumnIcon },
];

export default function TabsLayout() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      unstable_screenErrorBoundary={ScreenTrouble}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.gain,
        tabBarInactiveTintColor: palette.soft,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
        tabBarStyle: { height: 58 + bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Glyph size={22} color={focused ? palette.gain : palette.soft} />,
          }}
        />
      ))}
    </Tabs>
  );
}
