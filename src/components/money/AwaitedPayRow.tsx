import type { AwaitedPay } from "@/database/queries/payouts";
import { formatDays } from "@/domain/calendar";
import { openSheet } from "@/store/overlays";
import { awaitingText } from "../earned/wording";
import { HourglassIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { QuickMoneySheet } from "./QuickMoneySheet";

export function AwaitedPayRow({ awaited }: { awaited: AwaitedPay }) {
  return (
    <Row
      title={`Record payout from ${awaited.clientName}`}
      detail={`${awaitingText(awaited.missionCount)}, ${formatDays(awaited)}`}
      icon={HourglassIcon}
      tone="warning"
      onPress={() => openSheet(<QuickMoneySheet kind="income" mission={null} awaited={awaited} />)}
    />
  );
}
