import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";
import type { TransactionInput } from "@/database/queries/transactions";
import { newId } from "@/device/ids";
import type { RatedWork } from "@/domain/clientRates";
import { fields } from "@/domain/fields";
import { sumOf } from "@/domain/numberFormat";
import type { Mission } from "@/domain/records";
import { isForExtras, type SourcesOfKind } from "@/domain/sourceChoices";
import { useFormat } from "@/hooks/useFormat";
import { Button, RoundButton } from "../ui/Button";
import { FormText } from "../ui/FormFields";
import { XIcon } from "../ui/icons";
import { PayAtRates, type TypedIncome } from "./PayAtRates";
import { SourceField } from "./SourceField";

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
  const { money } = useFormat();
  const { control } = useFormContext<{ incomes: TypedIncome[] }>();
  const { fields: rows, append, update, remove } = useFieldArray({ control, name: "incomes" });
  const incomes = useWatch({ control, name: "incomes" });

  function addPay(pay: Omit<TypedIncome, "source">) {
    const index = incomes.findIndex(({ amountCents }) => amountCents === "");
    const source = incomes[index]?.source;
    if (source) update(index, { ...pay, source: isForExtras(source) ? sources.forPay : source });
    else append({ ...pay, source: sources.forPay }, { shouldFocus: false });
  }

  function addSource() {
    const unused = sources.options.find(({ name }) => !incomes.some(({ source }) => source.name === name));
    append({ amountCents: "", source: unused ?? sources.preselected });
  }
  return (
    <View className="gap-3">
      <PayAtRates clientId={clientId} work={work} onAdd={addPay} />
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
