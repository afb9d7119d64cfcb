import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { DayPicker } from "@/device/DatePicker";
import { type DayRange, formatDay, formatDays } from "@/domain/calendar";
import { coveredDays, coverFault, coverOf } from "@/domain/earned/cover";
import {
  type CoverChoice,
  isSet,
  NOTHING_NAMED,
  type PayFacts,
  type PaysFor,
} from "@/domain/earned/proposal";
import { countOf } from "@/domain/numberFormat";
import type { MoneyKind } from "@/domain/records";
import { useRead } from "@/hooks/records";
import { Button } from "../ui/Button";
import { Chips } from "../ui/Choices";
import type { Bound } from "../ui/FormFields";
import { Text } from "../ui/Text";
import { Labelled } from "../ui/TextField";
import { Touchable } from "../ui/Touchable";

const ALL_CLIENTS = "All clients";
const WORDING = {
  income: { label: "Pays for", add: "Say which days it pays for", remove: "No particular days" },
  expense: { label: "Spread over", add: "Spread it over a range of days", remove: "Don't spread it" },
};

/** "Dash · 5 missions, Dec 21–27" */
function useWorkText(paysFor: PaysFor, { clients, missions }: PayFacts): string {
  const days = coveredDays(paysFor);
  const linked = missions.find(({ id }) => id === paysFor.missionId);
  const clientId = linked?.clientId ?? paysFor.coversClientId;
  const count = useRead(
    ["covered", days, clientId],
    async ({ payouts }) => days && payouts.countCovered(days, clientId),
  );
  const client =
    clientId === null ? ALL_CLIENTS : (clients.find(({ id }) => id === clientId)?.name ?? "A deleted client");
  if (linked) return `${client} · mission of ${formatDay(linked.day, "MMM d")}`;
  const counted =
    typeof count === "number" ? `${count > 0 ? countOf(count, "mission") : "no missions"}, ` : "";
  return `${client} · ${counted}${days ? formatDays(days) : ""}`;
}

interface CoverFieldProps {
  kind: MoneyKind;
  facts: PayFacts;
  /** What the field's choice comes to. */
  shown: PaysFor;
}

/** What money is for, as one line that opens to be changed. */
export function CoverField<Typed extends FieldValues, Values>({
  kind,
  facts,
  shown,
  ...bound
}: Bound<Typed, Values, CoverChoice> & CoverFieldProps) {
  const { field, fieldState } = useController(bound);
  const [isOpen, setOpen] = useState(false);
  const workText = useWorkText(shown, facts);
  const wording = WORDING[kind];
  const days = coveredDays(shown);
  const choose = (choice: CoverChoice, staysOpen = true) => (field.onChange(choice), setOpen(staysOpen));
  if (!days && !shown.missionId)
    return <Button kind="link" label={wording.add} onPress={() => choose({ wantsDays: true })} />;

  const change = (range: DayRange, clientId = shown.coversClientId) =>
    choose({ ...coverOf(range, clientId), missionId: null });
  const text = kind === "expense" && days ? formatDays(days) : workText;
  const clientOptions = [
    { value: null, label: ALL_CLIENTS },
    ...facts.clients.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Labelled
      label={wording.label}
      error={fieldState.error?.message ?? coverFault({ ...shown, kind }) ?? undefined}
    >
      <Touchable
        role="button"
        aria-label={`${wording.label}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => (days ? setOpen(!isOpen) : choose({ wantsDays: true }))}
        className="min-h-12 flex-row items-center gap-3 rounded-button border border-line bg-raised px-3.5 py-2 active:bg-pressed"
      >
        <Text variant="smallStrong" className="flex-1">
          {text}
        </Text>
        <Text variant="smallStrong" tone="gain">
          {isOpen ? "Done" : "Change"}
        </Text>
      </Touchable>
      {isOpen && days && (
        <>
          {kind === "income" && (
            <Chips<string | null>
              label="Client"
              options={clientOptions}
              value={shown.coversClientId}
              onChange={(id) =>
                id === null || isSet(field.value)
                  ? change(days, id)
                  : choose({ wantsDays: true, clientId: id })
              }
            />
          )}
          <View className="flex-row gap-2">
            <View className="flex-1">
              <Labelled label="First day">
                <DayPicker
                  label="First day"
                  value={days.from}
                  onChange={(from) => change({ ...days, from })}
                />
              </Labelled>
            </View>
            <View className="flex-1">
              <Labelled label="Last day">
                <DayPicker label="Last day" value={days.to} onChange={(to) => change({ ...days, to })} />
              </Labelled>
            </View>
          </View>
          <Button kind="link" label={wording.remove} onPress={() => choose(NOTHING_NAMED, false)} />
        </>
      )}
    </Labelled>
  );
}
