import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";
import type { TransactionInput } from "@/database/queries/transactions";
import { newId } from "@/device/ids";
import { chargesAt, chargeText, type RatedWork } from "@/domain/clientRates";
import { fields } from "@/domain/fields";
import { editableAmount } from "@/domain/money";
import { sumOf } from "@/domain/numberFormat";
import type { Mission } from "@/domain/records";
import type { SourceChoice, SourcesOfKind } from "@/domain/sourceChoices";
import { useClients } from "@/hooks/reads";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { Button, RoundButton } from "../ui/Button";
import { FormText } from "../ui/FormFields";
import { BanknoteIcon, XIcon } from "../ui/icons";
import { Row } from "../ui/Row";
import { SourceField } from "./SourceField";

export interface TypedIncome {
  amountCents: string;
  source: SourceChoice;
}

/** A source is hidden, and so can't be at fault, until it has an amount. */
export const incomesField = (currency: string) =>
  z.array(
    z.object({ amountCents: fields.optionalAmountCents(currency), source: fields.anySource }).check(
      z.superRefine(({ amountCents, source }, context) => {
        const message = amountCents !== null && fields.source.safeParse(source).error?.issues[0]?.message;
        if (message) context.addIssue({ code: "custom", message, path: ["source"] });
      }),
    ),
  );

export const typedIncomeCents = (incomes: readonly TypedIncome[], currency: string): number =>
  sumOf(incomes, ({ amountCents }) => fields.optionalAmountCents(currency).safeParse(amountCents).data ?? 0);

export function incomeEntries(
  incomes: z.output<ReturnType<typeof incomesField>>,
  mission: Pick<Mission, "id" | "day">,
): TransactionInput[] {
  const linked = { kind: "income", date: mission.day, missionId: mission.id, note: null } as const;
  return incomes.flatMap(({ amountCents, source }) =>
    amountCents === null ? [] : { ...linked, amountCents, source, id: newId(), newSourceId: newId() },
  );
}

interface IncomeFieldsProps {
  sources: SourcesOfKind;
  clientId: string;
  work: RatedWork;
}

/** The `incomes` of the form around it: an amount for each source that paid for the mission. */
export function IncomeFields({ sources, clientId, work }: IncomeFieldsProps) {
  const { money, currency } = useFormat();
  const { control, setValue } = useFormContext<{ incomes: TypedIncome[] }>();
  const { fields: rows, append, remove } = useFieldArray({ control, name: "incomes" });
  const incomes = useWatch({ control, name: "incomes" });
  const client = useClients()?.find(({ id }) => id === clientId);
  const charges = client && chargesAt(client, work);
  const offered =
    charges && work.distanceM >= 0 && charges.totalCents > 0 && editableAmount(charges.totalCents, currency);

  function addSource() {
    const unused = sources.options.find(({ name }) => !incomes.some(({ source }) => source.name === name));
    append({ amountCents: "", source: unused ?? sources.preselected });
  }
  return (
    <View className="gap-3">
      {offered && offered !== incomes[0]?.amountCents && (
        <Row
          title="Add pay at its rates"
          detail={charges.lines.map((line) => chargeText(line, client.rateUnit)).join("\n")}
          icon={BanknoteIcon}
          tone={METRIC_TONES.income}
          value={{ text: money(charges.totalCents), tone: METRIC_TONES.income }}
          onPress={() => setValue("incomes.0.amountCents", offered, { shouldDirty: true })}
        />
      )}
      {rows.map(({ id }, index) => (
        <View key={id} className="gap-3">
          <FormText
            control={control}
            name={`incomes.${index}.amountCents`}
            kind="number"
            label={index === 0 ? "Income to add (optional)" : `Income ${index + 1}`}
            placeholder={money(0)}
            trailing={
              index > 0 && (
                <RoundButton
                  label={`Remove income ${index + 1}`}
                  icon={XIcon}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          {(index > 0 || incomes[0]?.amountCents !== "") && (
            <SourceField control={control} name={`incomes.${index}.source`} options={sources.options} />
          )}
        </View>
      ))}
      {incomes.at(-1)?.amountCents !== "" && (
        <Button kind="link" label="Add income from another source" onPress={addSource} />
      )}
    </View>
  );
}
