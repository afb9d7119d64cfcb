import { router } from "expo-router";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Row } from "../ui/Row";
import { KINDS } from "./kinds";

interface TransactionRowProps {
  transaction: NamedTransaction;
  when: string;
  disabled?: boolean;
}

export function TransactionRow({ transaction, when, disabled }: TransactionRowProps) {
  const { money } = useFormat();
  const { id, kind, sourceName, note, amountCents } = transaction;
  return (
    <Row
      title={sourceName}
      disabled={disabled}
      detail={note ? `${when} · ${note}` : when}
      icon={KINDS[kind].icon}
      tone={METRIC_TONES[kind]}
      value={{ text: KINDS[kind].sign + money(amountCents), tone: METRIC_TONES[kind] }}
      onPress={() => router.navigate({ pathname: "/transaction", params: { id } })}
    />
  );
}
