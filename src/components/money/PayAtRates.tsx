import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { chargesAt, chargeText, type RatedWork } from "@/domain/clientRates";
import { editableAmount } from "@/domain/money";
import type { SourceChoice } from "@/domain/sourceChoices";
import { useClients } from "@/hooks/reads";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { BanknoteIcon } from "../ui/icons";
import { Row } from "../ui/Row";

export interface TypedIncome {
  amountCents: string;
  source: SourceChoice;
  /** What the rates filled in. Until the driver changes the amount, it follows the reading and the times. */
  atRates?: string;
}

interface PayAtRatesProps {
  clientId: string;
  work: RatedWork;
  onAdd(pay: Omit<TypedIncome, "source">): void;
}

/** Offers the sum at the client's rates as one of the form's `incomes`. It never replaces a typed amount. */
export function PayAtRates({ clientId, work, onAdd }: PayAtRatesProps) {
  const { money, currency } = useFormat();
  const { control, setValue } = useFormContext<{ incomes: TypedIncome[] }>();
  const incomes = useWatch({ control, name: "incomes" });
  const client = useClients()?.find(({ id }) => id === clientId);
  const charges = client && work.distanceM >= 0 ? chargesAt(client, work) : null;
  const pay = charges?.totalCents ? editableAmount(charges.totalCents, currency) : "";

  const behind = incomes.findIndex(({ amountCents, atRates }) => amountCents === atRates && atRates !== pay);
  useEffect(() => {
    if (behind < 0) return;
    setValue(`incomes.${behind}.amountCents`, pay);
    setValue(`incomes.${behind}.atRates`, pay);
  }, [behind, pay, setValue]);

  const isTaken = incomes.some(({ amountCents, atRates }) => amountCents === pay || (atRates && amountCents));
  if (!client || !charges || !pay || isTaken) return null;
  return (
    <Row
      title="Add pay at its rates"
      detail={charges.lines.map((line) => chargeText(line, client.rateUnit)).join("\n")}
      icon={BanknoteIcon}
      tone={METRIC_TONES.income}
      value={{ text: money(charges.totalCents), tone: METRIC_TONES.income }}
      onPress={() => onAdd({ amountCents: pay, atRates: pay })}
    />
  );
}
