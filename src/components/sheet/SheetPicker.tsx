import type { PastImport } from "@/database/queries/sheets";
import { pickFile } from "@/device/files";
import { dayAt, formatFullDay } from "@/domain/calendar";
import { readTables } from "@/domain/sheet/table";
import { useAction, useRead, useRepository } from "@/hooks/records";
import { useTask } from "@/hooks/useTask";
import { firstChoices } from "@/services/sheet";
import { confirm } from "@/store/overlays";
import { TaskStatus } from "../settings/TaskStatus";
import { Button } from "../ui/Button";
import { SectionTitle } from "../ui/Card";
import { FileSpreadsheetIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Screen, Scroll } from "../ui/Screen";
import type { OpenedSheet } from "./SheetPreview";
import { inWords } from "./SheetSummary";

function ImportRow({ past }: { past: PastImport }) {
  const act = useAction();
  const counts = inWords(past.missionCount, past.moneyCount);
  async function askAndUndo() {
    const message = `Its ${counts} are removed, with any changes that you have made to them. Your other records stay.`;
    if (await confirm({ title: "Undo this import?", message, label: "Undo the import", isDestructive: true }))
      await act(({ sheets }) => sheets.undo(past.id));
  }
  return (
    <Row
      title={counts}
      detail={`${formatFullDay(dayAt(past.at))} · Tap to undo`}
      icon={FileSpreadsheetIcon}
      tone="gain"
      onPress={askAndUndo}
    />
  );
}

export function SheetPicker({ onOpened }: { onOpened(opened: OpenedSheet): void }) {
  const repository = useRepository();
  const task = useTask("The file can't be read");
  const imports = useRead(["sheetImports"], ({ sheets }) => sheets.list()) ?? [];
  const choose = () =>
    task.run(async () => {
      const file = await pickFile();
      if (!file) return;
      const tables = await readTables(file).finally(file.discard);
      onOpened({ tables, choices: await firstChoices(repository, tables) });
    });
  const footer = (
    <>
      {task.failure && <TaskStatus task={task} label="Reading the file" />}
      <Button kind="primary" large label="Choose a file" busy={task.isBusy} onPress={choose} />
    </>
  );
  return (
    <Screen title="Bring in past work" footer={footer}>
      <Scroll gap={8}>
        <EmptyState
          icon={FileSpreadsheetIcon}
          title="From a spreadsheet or another tracker"
          message="A CSV or Excel file with a row for each mission, or for each income or expense. You see what it holds before anything is added."
        />
        {imports.length > 0 && <SectionTitle title="Brought in so far" />}
        {imports.map((past) => (
          <ImportRow key={past.id} past={past} />
        ))}
      </Scroll>
    </Screen>
  );
}
