import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { ScreenTrouble } from "@/components/shell/Trouble";

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabsLayout() {
  return (
    <Tabs tabBar={tabBar} unstable_screenErrorBoundary={ScreenTrouble} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
