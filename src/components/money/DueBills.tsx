import type { NamedBill } from "@/database/queries/bills";
import { newId } from "@/device/ids";
import { formatDay } from "@/domain/calendar";
import { useAction, useRead } from "@/hooks/records";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useNow";
import { openSheet, showToast } from "@/store/overlays";
import { METRIC_TONES } from "@/theme/tokens";
import { RoundButton } from "../ui/Button";
import { CheckIcon, XIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { BillSheet } from "./BillSheet";
import { sourceIcon } from "./sourceIcon";

function DueBill({ bill }: { bill: NamedBill }) {
  const act = useAction();
  const { money } = useFormat();
  const { name, enteredOn } = bill;
  const day = formatDay(bill.dueDay, "MMM d");
  async function settle(transactionId: string | null) {
    if (!(await act(({ bills }) => bills.settle(bill, transactionId)))) return;
    showToast(`${name} of ${day} ${transactionId ? "booked" : "skipped"}`, {
      label: "Undo",
      onPress: () => void act(({ bills }) => bills.unsettle(bill, transactionId)),
    });
  }
  return (
    <Row
      title={name}
      detail={`${money(bill.amountCents)} due ${day.replace(" ", "\u00a0")}${enteredOn ? `. Entered already on ${formatDay(enteredOn, "MMM d")}?` : ""}`}
      icon={sourceIcon(bill.kind, name)}
      tone={METRIC_TONES[bill.kind]}
      onPress={() => openSheet(<BillSheet bill={bill} />)}
      actions={
        <>
          <RoundButton label={`Skip ${name} of ${day}`} icon={XIcon} onPress={() => settle(null)} />
          <RoundButton
            label={`Book ${name} of ${day}`}
            icon={CheckIcon}
            activeTone={enteredOn ? undefined : "gain"}
            onPress={() => settle(newId())}
          />
        </>
      }
    />
  );
}

export function useDueBills(): NamedBill[] | undefined {
  const day = useToday();
  return useRead(["dueBills", day], ({ bills }) => bills.due(day), { keepPrevious: true });
}

/** Each is booked with one tap. Nothing is booked without one. */
export function DueBills({ bills }: { bills: readonly NamedBill[] }) {
  return bills.map((bill) => <DueBill key={bill.id} bill={bill} />);
}
