import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { useCallback, useState } from "react";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { ScreenTrouble } from "@/components/shell/Trouble";
import { useWhenQuiet } from "@/hooks/quietTime";

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabsLayout() {
  // Home comes first; the other tabs are drawn behind it, one at a time, before they are asked for.
  const [drawnCount, setDrawnCount] = useState(1);
  const drawNext = useCallback(() => setDrawnCount(drawnCount + 1), [drawnCount]);
  useWhenQuiet(drawnCount < TABS.length && drawNext);
  return (
    <Tabs tabBar={tabBar} unstable_screenErrorBoundary={ScreenTrouble} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }, index) => (
        <Tabs.Screen key={name} name={name} options={{ title, lazy: index >= drawnCount }} />
      ))}
    </Tabs>
  );
}
