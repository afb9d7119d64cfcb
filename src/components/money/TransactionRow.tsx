import { router } from "expo-router";
import { formatDays } from "@/domain/calendar";
import { coveredDays } from "@/domain/earned/cover";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Row } from "../ui/Row";
import { KINDS } from "./kinds";
import { sourceIcon } from "./sourceIcon";

interface TransactionRowProps {
  transaction: NamedTransaction;
  /** Left out under a heading that says it. */
  when?: string;
  /** The link goes without saying there. */
  isOnItsMission?: boolean;
  isMarked?: boolean;
  disabled?: boolean;
}

export function TransactionRow({ transaction, when, isOnItsMission, ...row }: TransactionRowProps) {
  const { money } = useFormat();
  const { id, kind, sourceName, clientName, note, amountCents } = transaction;
  const days = coveredDays(transaction);
  const link = days
    ? `For ${clientName ? `${clientName}, ` : ""}${formatDays(days)}`
    : !isOnItsMission && clientName && `Mission for ${clientName}`;
  return (
    <Row
      title={sourceName}
      {...row}
      detail={[when, link, note].filter(Boolean).join(" · ")}
      icon={sourceIcon(kind, sourceName)}
      tone={METRIC_TONES[kind]}
      value={{ text: KINDS[kind].sign + money(amountCents), tone: METRIC_TONES[kind] }}
      onPress={() => router.navigate({ pathname: "/transaction", params: { id } })}
    />
  );
}
