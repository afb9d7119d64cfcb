import { openRepository, type Repository } from "@/database/repository";
import { openSqlite } from "@/device/sqlite";
import { monthOf } from "@/domain/calendar";
import type { Settings } from "@/domain/records";
import { generateWork, lastWorkDay } from "@/domain/sample/work";
import { narrowLedger } from "@/store/ledger";
import { chooseMonth, restoreMonth } from "@/store/month";
import { hideToast } from "@/store/overlays";
import { useSample } from "@/store/sample";
import { useChosenPeriod } from "@/store/stats";
import { stopScript } from "./sampleDrive";

const FOURTEEN_MONTHS = 350;
const POINTS_PER_MISSION = 600;

function switchTo(repository: Repository | null): void {
  // A toast's Undo belongs to the records that it was offered on.
  hideToast();
  narrowLedger({});
  stopScript();
  useChosenPeriod.setState(useChosenPeriod.getInitialState());
  useSample.setState({ repository });
}

/** Opens a database in memory, so the sample can't touch the real records and leaves nothing behind. */
export async function enterSample(settings: Settings): Promise<void> {
  const repository = await openRepository(await openSqlite(":memory:"));
  const now = Date.now();
  await repository.backup.replaceAll({
    async fill(insert) {
      for (const batch of generateWork({
        seed: 1,
        missionCount: FOURTEEN_MONTHS,
        pointsPerMission: POINTS_PER_MISSION,
        now,
        cast: "varied",
      }))
        await insert(batch);
      await insert({ settings: { ...settings, plusMode: true, reportName: "Sample data: not real work" } });
    },
  });
  switchTo(repository);
  chooseMonth(monthOf(lastWorkDay(now)));
}

export async function leaveSample(): Promise<void> {
  const { repository } = useSample.getState();
  switchTo(null);
  await restoreMonth();
  await repository?.close();
}
