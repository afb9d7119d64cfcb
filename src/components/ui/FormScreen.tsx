import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type FormStatus, mayLeave } from "@/hooks/useEntryForm";
import { Button } from "./Button";
import { Banner } from "./Notice";
import { Screen, type ScreenProps, Scroll } from "./Screen";

export interface SaveProps {
  status: FormStatus;
  saveLabel?: string;
  saveDisabled?: boolean;
}

export function SaveButton({ status, saveLabel = "Save", saveDisabled }: SaveProps) {
  return (
    <>
      {status.failure && <Banner tone="danger" message={status.failure} />}
      <Button
        kind="primary"
        large
        label={saveLabel}
        onPress={status.submit}
        busy={status.isSlow}
        disabled={saveDisabled}
      />
    </>
  );
}

export function FormScreen({
  status,
  saveLabel,
  saveDisabled,
  children,
  ...screen
}: SaveProps & Omit<ScreenProps, "footer">) {
  const navigation = useNavigation();
  usePreventRemove(status.hasUnsavedText(), async ({ data }) => {
    if (await mayLeave(status)) navigation.dispatch(data.action);
  });
  return (
    <Screen
      {...screen}
      footer={<SaveButton status={status} saveLabel={saveLabel} saveDisabled={saveDisabled} />}
    >
      <Scroll gap={20} attempts={status.attempts}>
        {children}
      </Scroll>
    </Screen>
  );
}
