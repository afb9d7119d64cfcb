import { router } from "expo-router";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Row } from "../ui/Row";
import { KINDS } from "./kinds";

interface TransactionRowProps {
  transaction: NamedTransaction;
  when: string;
  /** The link goes without saying there. */
  isOnItsMission?: boolean;
  isMarked?: boolean;
  disabled?: boolean;
}

export function TransactionRow({ transaction, when, isOnItsMission, ...row }: TransactionRowProps) {
  const { money } = useFormat();
  const { id, kind, sourceName, clientName, note, amountCents } = transaction;
  const link = !isOnItsMission && clientName && `Mission for ${clientName}`;
  return (
    <Row
      title={sourceName}
      {...row}
      detail={[when, link, note].filter(Boolean).join(" · ")}
      icon={KINDS[kind].icon}
      tone={METRIC_TONES[kind]}
      value={{ text: KINDS[kind].sign + money(amountCents), tone: METRIC_TONES[kind] }}
      onPress={() => router.navigate({ pathname: "/transaction", params: { id } })}
    />
  );
}
