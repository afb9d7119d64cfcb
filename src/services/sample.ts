import { openRepository, type Repository } from "@/database/repository";
import { openSqlite } from "@/device/sqlite";
import { monthOf, today } from "@/domain/calendar";
import type { Settings } from "@/domain/records";
import { generateWork, lastWorkDay } from "@/domain/sample/work";
import { chooseMonth } from "@/store/month";
import { hideToast } from "@/store/overlays";
import { useSample } from "@/store/sample";

const FOURTEEN_MONTHS = 350;
const POINTS_PER_MISSION = 600;

function switchTo(repository: Repository | null): void {
  // A toast's Undo belongs to the records that it was offered on.
  hideToast();
  useSample.setState({ repository });
}

/** Opens a database in memory, so the sample can't touch the real records and leaves nothing behind. */
export async function enterSample({ unit, currency, mapTiles }: Settings): Promise<void> {
  const repository = await openRepository(await openSqlite(":memory:"));
  const now = Date.now();
  await repository.backup.replaceAll({
    async fill(insert) {
      for (const batch of generateWork({
        seed: 1,
        missionCount: FOURTEEN_MONTHS,
        pointsPerMission: POINTS_PER_MISSION,
        now,
      }))
        await insert(batch);
      await insert({ settings: { unit, currency, mapTiles, plusMode: true } });
    },
  });
  chooseMonth(monthOf(lastWorkDay(now)));
  switchTo(repository);
}

export async function leaveSample(): Promise<void> {
  const { repository } = useSample.getState();
  switchTo(null);
  chooseMonth(monthOf(today()));
  await repository?.close();
}
