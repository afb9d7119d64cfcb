import { useMemo, useState } from "react";
import { View } from "react-native";
import type { Remark, SheetChoices } from "@/domain/sheet/plan";
import type { Role } from "@/domain/sheet/roles";
import { isReadable, type Table } from "@/domain/sheet/table";
import { useAction, useWrite } from "@/hooks/records";
import { useSheetPlan } from "@/hooks/useSheetPlan";
import { useTask } from "@/hooks/useTask";
import { showToast } from "@/store/overlays";
import { TaskStatus } from "../settings/TaskStatus";
import { Button, RoundButton } from "../ui/Button";
import { Card } from "../ui/Card";
import { XIcon } from "../ui/icons";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { SheetColumns } from "./SheetColumns";
import { SheetQuestions } from "./SheetQuestions";
import { inWords, SheetSummary } from "./SheetSummary";

export interface OpenedSheet {
  tables: Table[];
  choices: SheetChoices;
}

function renderRemark(item: Remark & { verdict: string }) {
  return (
    <Card>
      <View>
        <Text variant="smallStrong" tone="warning">
          {item.where} · {item.verdict}
        </Text>
        <Text variant="small">{item.reason}</Text>
      </View>
    </Card>
  );
}

export function SheetPreview({ opened, onClose }: { opened: OpenedSheet; onClose(): void }) {
  const { tables } = opened;
  const write = useWrite();
  const act = useAction();
  const task = useTask("Nothing was brought in");
  const [choices, setChoices] = useState(opened.choices);
  const { plan, isCurrent, ...planning } = useSheetPlan(tables, choices);
  const change = (chosen: Partial<SheetChoices>) => setChoices({ ...choices, ...chosen });
  // A workbook often has one sheet a month, all alike.
  function setRoles(number: number, roles: Role[]) {
    const layoutOf = (index: number) => JSON.stringify([tables[index]?.headers, choices.roles[index]]);
    const isAlike = (index: number) =>
      index === number || (isReadable(roles) && layoutOf(index) === layoutOf(number));
    change({ roles: choices.roles.map((other, index) => (isAlike(index) ? roles : other)) });
  }
  const remarks = useMemo(
    () => [
      ...(plan?.doubtful ?? []).map((remark) => ({ ...remark, verdict: "brought in, but check it" })),
      ...(plan?.leftOut ?? []).map((remark) => ({ ...remark, verdict: "left out" })),
    ],
    [plan],
  );
  const counts = plan ? inWords(plan.missions.length, plan.money.length) : "";

  const bringIn = () =>
    task.run(async (onProgress) => {
      if (!plan) return;
      await write(({ sheets }) => sheets.add(plan, onProgress));
      onClose();
      showToast(`${counts} brought in`, {
        label: "Undo",
        onPress: () => void act(({ sheets }) => sheets.undo(plan.id)),
      });
    });

  const footer = (
    <>
      <TaskStatus
        task={isCurrent ? task : planning}
        label={isCurrent ? "Bringing it in" : "Reading the rows"}
      />
      <Button
        kind="primary"
        large
        label="Bring it in"
        disabled={!isCurrent || !counts}
        busy={task.isBusy}
        onPress={bringIn}
      />
    </>
  );
  const header = (
    <>
      {plan && <SheetQuestions plan={plan} choices={choices} onChange={change} />}
      {plan && <SheetSummary plan={plan} />}
      {tables.map((table, number) => (
        <SheetColumns
          key={number}
          table={table}
          roles={choices.roles[number] ?? []}
          needsHelp={!opened.choices.roles.some(isReadable)}
          onChange={(roles) => setRoles(number, roles)}
        />
      ))}
    </>
  );
  return (
    <Screen
      title="Check the file"
      subtitle="Nothing is added yet"
      actions={<RoundButton label="Choose another file" icon={XIcon} onPress={onClose} />}
      footer={footer}
    >
      <List rows={remarks} header={header} renderRow={renderRemark} />
    </Screen>
  );
}
