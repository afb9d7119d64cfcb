import { router } from "expo-router";
import { memo } from "react";
import { Ledger } from "@/components/money/Ledger";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { PlusIcon } from "@/components/ui/icons";
import { useMonthRead } from "@/hooks/useMonthRead";
import { useLedger } from "@/store/ledger";

const ADD = (
  <Button
    kind="primary"
    large
    icon={PlusIcon}
    label="Add transaction"
    onPress={() => router.navigate("/transaction")}
  />
);

export default memo(function Money() {
  const narrowing = useLedger((state) => state.narrowing);
  const page = useMonthRead(["money", narrowing], async ({ transactions }, month) => ({
    month,
    ...(await transactions.month({ month, ...narrowing })),
  }));
  return (
    <TabScreen title="Money" footer={ADD}>
      {page && <Ledger page={page} narrowing={narrowing} />}
    </TabScreen>
  );
});
