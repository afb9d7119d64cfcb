import { router } from "expo-router";
import { RoundButton } from "../ui/Button";
import { KeyRoundIcon, SettingsIcon } from "../ui/icons";
import { Screen, type ScreenProps } from "../ui/Screen";

const ACTIONS = (
  <>
    <RoundButton label="Open vault" icon={KeyRoundIcon} onPress={() => router.navigate("/vault")} />
    <RoundButton label="Settings" icon={SettingsIcon} onPress={() => router.navigate("/settings")} />
  </>
);

export function TabScreen(props: Omit<ScreenProps, "isTab" | "actions">) {
  return <Screen isTab actions={ACTIONS} {...props} />;
}
