// Which of a file's missions and amounts the driver has already.
import type { Day } from "../calendar";
import { groupedBy } from "../lists";
import { wallTimeAt } from "../missionClock";
import { nameKey, sameName } from "../names";
import type { Mission, Transaction } from "../records";
import type { RowAmount } from "./rowMoney";

type Driven = Pick<Mission, "startAt" | "utcOffsetMin" | "durationMs" | "distanceM">;

export interface KnownRecords {
  missions: (Driven & Pick<Mission, "id">)[];
  money: (RowAmount & Pick<Transaction, "date" | "missionId">)[];
}

/** A mission is known by the minute it began or, without times, by its day and distance. */
function missionKey({ startAt, utcOffsetMin, durationMs, distanceM }: Driven): string {
  const { day, minute } = wallTimeAt(startAt, utcOffsetMin);
  return `${day} ${minute} ${minute === 0 && durationMs === 0 ? Math.round(distanceM / 100) : ""}`;
}

const moneyKey = ({ kind, amountCents, sourceName }: RowAmount, date: Day) =>
  `${date} ${kind} ${amountCents} ${nameKey(sourceName)}`;

/** Each stored record answers for one row, so two equal rows of a file are two records. */
export function createMatcher({ missions, money }: KnownRecords) {
  const missionsLeft = groupedBy(missions, missionKey);
  const moneyLeft = groupedBy(money, (entry) => moneyKey(entry, entry.date));
  const byMission = groupedBy(money, ({ missionId }) => missionId ?? "");
  return {
    /** The stored mission's id. */
    takeMission: (driven: Driven): string | undefined => missionsLeft.get(missionKey(driven))?.shift()?.id,
    /** `isOwn` says whether money on that mission can be this row's: two shifts of a day often pay the same. */
    takeMoney(amount: RowAmount, date: Day, isOwn: (missionId: string) => boolean): boolean {
      const left = moneyLeft.get(moneyKey(amount, date)) ?? [];
      const index = left.findLastIndex(({ missionId }) => missionId === null || isOwn(missionId));
      return index >= 0 && left.splice(index, 1).length > 0;
    },
    /** Money of the stored mission that is this amount, though corrected or under another name. */
    likeOn: (missionId: string, { kind, amountCents, sourceName }: RowAmount): RowAmount | undefined =>
      byMission
        .get(missionId)
        ?.find(
          (own) =>
            own.kind === kind && (own.amountCents === amountCents || sameName(own.sourceName, sourceName)),
        ),
  };
}
