import { router, useFocusEffect } from "expo-router";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { useDueBills } from "@/components/money/DueBills";
import { Ledger } from "@/components/money/Ledger";
import { ReportsButton } from "@/components/money/ReportsButton";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button, RoundButton } from "@/components/ui/Button";
import { PlusIcon, RepeatIcon } from "@/components/ui/icons";
import { useMonth, usePeriodRead } from "@/hooks/usePeriodRead";
import { useIsNarrow } from "@/hooks/useWidth";
import { turnToSavedMonth, useLedger } from "@/store/ledger";

function AddButton() {
  return (
    <Button
      kind="primary"
      large
      grow
      icon={useIsNarrow() ? undefined : PlusIcon}
      label="Add transaction"
      onPress={() => router.navigate("/transaction")}
    />
  );
}

export default memo(function Money() {
  const narrowing = useLedger((state) => state.narrowing);
  const savedMonth = useLedger((state) => state.savedMonth);
  useFocusEffect(useCallback(() => void (savedMonth && turnToSavedMonth(savedMonth)), [savedMonth]));
  const chosen = useMonth();
  const page = usePeriodRead(["money", narrowing], chosen, async ({ transactions }, month) => ({
    month,
    ...(await transactions.month({ month, ...narrowing })),
  }));
  // The ledger waits for these, or they would push its rows from under a thumb.
  const dueBills = useDueBills();
  const footer = (
    <View className="flex-row items-center gap-1">
      <AddButton />
      <RoundButton label="Repeating bills" icon={RepeatIcon} onPress={() => router.navigate("/bills")} />
      <ReportsButton period={chosen} />
    </View>
  );
  return (
    <TabScreen title="Money" footer={footer}>
      {page && dueBills && <Ledger page={page} dueBills={dueBills} narrowing={narrowing} />}
    </TabScreen>
  );
});
