import { router } from "expo-router";
import type { NamedTransaction } from "@/domain/records";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { KINDS } from "./kinds";

export function TransactionRow({ transaction, when }: { transaction: NamedTransaction; when: string }) {
  const { money } = useFormat();
  const { id, kind, sourceName, note, amountCents } = transaction;
  return (
    <Row
      title={sourceName}
      detail={note ? `${when} · ${note}` : when}
      icon={KINDS[kind].icon}
      tone={METRIC_TONES[kind]}
      value={
        <Text variant="strong" tone={METRIC_TONES[kind]} maxFontSizeMultiplier={1.3}>
          {KINDS[kind].sign + money(amountCents)}
        </Text>
      }
      onPress={() => router.navigate({ pathname: "/transaction", params: { id } })}
    />
  );
}
