import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import type { MissionChoices } from "@/domain/records";
import { showFailure, useSettings } from "@/hooks/records";
import { enterSample } from "@/services/sample";
import { openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { CARD } from "../ui/Card";
import { CarIcon, CheckIcon, FileSpreadsheetIcon, RouteIcon, SparklesIcon, UsersIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { ClientSheet } from "./ClientSheet";
import { VehicleSheet } from "./VehicleSheet";

export function FirstSteps({ choices }: { choices: MissionChoices }) {
  const [vehicle, client] = [choices.vehicles[0], choices.clients[0]];
  return (
    <View className={`${CARD} px-2`}>
      <EmptyState
        icon={RouteIcon}
        title="Add a vehicle and client to start"
        message="There is no account, and the app uploads nothing."
      >
        <Button
          kind={vehicle ? "secondary" : "primary"}
          icon={vehicle ? CheckIcon : CarIcon}
          label={vehicle?.name ?? "Add vehicle"}
          onPress={() => openSheet(<VehicleSheet vehicle={vehicle} />)}
        />
        <Button
          kind={client ? "secondary" : "primary"}
          icon={client ? CheckIcon : UsersIcon}
          label={client?.name ?? "Add client"}
          onPress={() => openSheet(<ClientSheet client={client} />)}
        />
      </EmptyState>
    </View>
  );
}

function SampleOffer() {
  const settings = useSettings();
  const [isBusy, setBusy] = useState(false);
  function enter() {
    if (isBusy) return;
    setBusy(true);
    enterSample(settings)
      .catch(showFailure)
      .finally(() => setBusy(false));
  }
  return (
    <Button
      kind="link"
      icon={SparklesIcon}
      label="Look around with sample data"
      busy={isBusy}
      onPress={enter}
    />
  );
}

/** For a Home that has no mission to show yet. */
export function WaysToFill() {
  return (
    <View>
      <SampleOffer />
      <Button
        kind="link"
        icon={FileSpreadsheetIcon}
        label="Bring in past work"
        onPress={() => router.navigate("/sheet")}
      />
    </View>
  );
}
