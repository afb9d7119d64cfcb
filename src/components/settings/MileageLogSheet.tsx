import { useState } from "react";
import { formatMonth, monthOf, monthRange, shiftMonth, today } from "@/domain/calendar";
import { useRepository } from "@/hooks/records";
import { useTask } from "@/hooks/useTask";
import { shareMileageLog } from "@/services/backup/files";
import { Button } from "../ui/Button";
import { Segments } from "../ui/Choices";
import { Sheet } from "../ui/Sheet";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";
import { TaskStatus } from "./TaskStatus";

const PERIODS = [
  { value: false, label: "A month" },
  { value: true, label: "A year" },
];

export function MileageLogSheet() {
  const repository = useRepository();
  const task = useTask("The log couldn't be made");
  const [month, setMonth] = useState(monthOf(today()));
  const [isYear, setIsYear] = useState(false);
  const year = month.slice(0, 4);
  const share = () =>
    task.run(() =>
      isYear
        ? shareMileageLog(repository, year, { from: `${year}-01-01`, to: `${year}-12-31` })
        : shareMileageLog(repository, month, monthRange(month)),
    );
  return (
    <Sheet title="Mileage log">
      <Segments label="Period" options={PERIODS} value={isYear} onChange={setIsYear} />
      <Stepper
        noun={isYear ? "year" : "month"}
        onStep={(step) => setMonth(shiftMonth(month, isYear ? 12 * step : step))}
      >
        <Text variant="subheading">{isYear ? year : formatMonth(month)}</Text>
      </Stepper>
      {task.failure && <TaskStatus task={task} label="Making the log" />}
      <Button kind="primary" large label="Share CSV" busy={task.isBusy} onPress={share} />
    </Sheet>
  );
}
