import { BillSheet } from "@/components/money/BillSheet";
import { REPEAT_LABELS } from "@/components/money/kinds";
import { sourceIcon } from "@/components/money/sourceIcon";
import { SetupList } from "@/components/setup/SetupList";
import { RepeatIcon } from "@/components/ui/icons";
import { formatFullDay } from "@/domain/calendar";
import { useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";

export default function Bills() {
  const { money } = useFormat();
  return (
    <SetupList
      title="Repeating bills"
      noun="bill"
      icon={RepeatIcon}
      emptyMessage="Insurance, phone or rent: when one is due, Home offers to book it with one tap."
      items={useRead(["bills"], ({ bills }) => bills.list())}
      details={(bill) => [
        money(bill.amountCents),
        REPEAT_LABELS[bill.repeats],
        `next ${formatFullDay(bill.dueDay)}`,
        bill.note,
      ]}
      iconOf={({ kind, name }) => sourceIcon(kind, name)}
      tone={({ kind }) => METRIC_TONES[kind]}
      sheet={(bill) => <BillSheet bill={bill} />}
    />
  );
}
