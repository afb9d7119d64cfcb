// Which of a file's missions and amounts the driver has already.
import type { Day } from "../calendar";
import { groupedBy } from "../lists";
import { wallTimeAt } from "../missionClock";
import { nameKey, sameName } from "../names";
import type { Mission, Transaction } from "../records";
import type { Entry } from "./entry";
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

  function takeMoney(amount: RowAmount, date: Day, isOwn: (missionId: string) => boolean): boolean {
    const left = moneyLeft.get(moneyKey(amount, date)) ?? [];
    const index = left.findLastIndex(({ missionId }) => missionId === null || isOwn(missionId));
    return index >= 0 && left.splice(index, 1).length > 0;
  }

  /** The row's amounts that are not here. `isCorrected` if its stored mission has one of them with another sum. */
  function missingAmounts({ day, mission, amounts }: Entry, storedId: string | null) {
    // Two shifts of a day often pay the same, so a new one with times is not matched with another's money.
    const isTimed = mission !== null && mission.endAt > mission.startAt;
    const isOwn = (missionId: string) => (storedId ? missionId === storedId : !isTimed);
    const unknown = amounts.filter((amount) => !takeMoney(amount, day, isOwn));
    const onMission = (storedId && byMission.get(storedId)) || [];
    const isLike = (one: RowAmount, other: RowAmount) =>
      one.kind === other.kind &&
      (one.amountCents === other.amountCents || sameName(one.sourceName, other.sourceName));
    const likeOf = (amount: RowAmount) => onMission.find((own) => isLike(own, amount));
    return {
      amounts: unknown.filter((amount) => !likeOf(amount)),
      isCorrected: unknown.some((amount) => (likeOf(amount) ?? amount).amountCents !== amount.amountCents),
    };
  }

  /** The stored mission's id. */
  const takeMission = (driven: Driven): string | undefined =>
    missionsLeft.get(missionKey(driven))?.shift()?.id;
  return { takeMission, missingAmounts };
}
