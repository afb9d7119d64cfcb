import { router } from "expo-router";
import { RoundButton } from "../ui/Button";
import { KeyRoundIcon, SettingsIcon } from "../ui/icons";
import { Screen, type ScreenProps } from "../ui/Screen";

export function TabScreen(props: Omit<ScreenProps, "isTab" | "actions">) {
  const actions = (
    <>
      <RoundButton label="Open vault" icon={KeyRoundIcon} onPress={() => router.navigate("/vault")} />
      <RoundButton label="Settings" icon={SettingsIcon} onPress={() => router.navigate("/settings")} />
    </>
  );
  return <Screen isTab actions={actions} {...props} />;
}
