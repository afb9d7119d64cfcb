import { useEffect, useState } from "react";
import { View } from "react-native";
import { canRecordInBackground } from "@/device/backgroundLocation";
import { readFlag, writeFlag } from "@/device/flags";
import { showFailure, useRead, useSettings } from "@/hooks/records";
import { Button } from "../ui/Button";
import { CARD } from "../ui/Card";
import { Text } from "../ui/Text";
import { usePlusSwitch } from "./usePlusSwitch";

/** Asked once, before the first mission: without Plus, a round driven by a map app is mostly gaps. */
export function PlusOffer() {
  const { plusMode } = useSettings();
  const switchPlus = usePlusSwitch();
  const isFirst = useRead(
    ["isFirstMission"],
    async ({ missions }) => (await missions.history(undefined, 1)).length === 0,
  );
  const [isUnanswered, setUnanswered] = useState(false);
  useEffect(() => void readFlag("plusOffered").then((flag) => setUnanswered(flag === null), showFailure), []);
  if (!canRecordInBackground || plusMode || !isFirst || !isUnanswered) return null;

  function answer(wantsPlus: boolean) {
    setUnanswered(false);
    writeFlag("plusOffered", "yes").catch(showFailure);
    if (wantsPlus) void switchPlus(true);
  }
  return (
    <View className={`${CARD} gap-2 p-3`}>
      <View>
        <Text variant="strong">Will another app be in front?</Text>
        <Text variant="small" tone="soft">
          Behind a map or delivery app, only Plus mode records the route and finds your stops. It is free.
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button grow label="No" onPress={() => answer(false)} />
        <Button grow kind="primary" label="Yes, turn Plus on" onPress={() => answer(true)} />
      </View>
    </View>
  );
}
