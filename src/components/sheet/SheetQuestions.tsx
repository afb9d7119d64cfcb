import { region } from "@/domain/region";
import type { Answers } from "@/domain/sheet/layout";
import type { Plan, SheetChoices } from "@/domain/sheet/plan";
import { QUESTION_TEXTS } from "@/domain/sheet/questions";
import { useMissionChoices } from "@/hooks/reads";
import { useSettings } from "@/hooks/records";
import { UNNAMED } from "@/services/sheet";
import { UNIT_OPTIONS } from "../setup/VehicleSheet";
import { Card } from "../ui/Card";
import { Chips, type ChoicesProps, Segments } from "../ui/Choices";
import { Text } from "../ui/Text";

const ORDERS = [
  { value: true, label: "Day first" },
  { value: false, label: "Month first" },
];
const MARKS = [
  { value: ".", label: "A point: 1,250.50" },
  { value: ",", label: "A comma: 1.250,50" },
] as const;

function Question<Value>({ many, ...choices }: ChoicesProps<Value> & { many?: boolean }) {
  const Choices = many ? Chips : Segments;
  return (
    <Card>
      <Text variant="strong">{choices.label}</Text>
      <Choices<Value> {...choices} />
    </Card>
  );
}

const optionsOf = (records: readonly { name: string }[], proposed: string) =>
  [...new Set([...records.map(({ name }) => name), proposed])].map((name) => ({ value: name, label: name }));

interface SheetQuestionsProps {
  plan: Plan;
  choices: SheetChoices;
  onChange(change: Partial<SheetChoices>): void;
}

/** Only what the file leaves open, each with the likeliest answer chosen. */
export function SheetQuestions({ plan: { questions, lacks }, choices, onChange }: SheetQuestionsProps) {
  const { unit } = useSettings();
  const { clients = [], vehicles = [] } = useMissionChoices() ?? {};
  const asked = (name: keyof Answers) => QUESTION_TEXTS[name](questions[name] ?? "");
  return (
    <>
      {questions.isDayFirst !== undefined && (
        <Question
          label={asked("isDayFirst")}
          options={ORDERS}
          value={choices.isDayFirst ?? region().isDayFirst}
          onChange={(isDayFirst) => onChange({ isDayFirst })}
        />
      )}
      {questions.decimalMark !== undefined && (
        <Question
          label={asked("decimalMark")}
          options={MARKS}
          value={choices.decimalMark ?? region().marks.decimal}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      )}
      {questions.unit !== undefined && (
        <Question
          label={asked("unit")}
          options={UNIT_OPTIONS}
          value={choices.unit ?? unit}
          onChange={(chosen) => onChange({ unit: chosen })}
        />
      )}
      {lacks.client && clients.length > 0 && (
        <Question
          many
          label="The client for rows that name none"
          options={optionsOf(clients, UNNAMED.client)}
          value={choices.clientName}
          onChange={(clientName) => onChange({ clientName })}
        />
      )}
      {lacks.vehicle && vehicles.length > 0 && (
        <Question
          many
          label="The vehicle for rows that name none"
          options={optionsOf(vehicles, UNNAMED.vehicle)}
          value={choices.vehicleName}
          onChange={(vehicleName) => onChange({ vehicleName })}
        />
      )}
    </>
  );
}
