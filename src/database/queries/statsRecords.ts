// The missions or transactions behind a figure, and their total, which is that figure.
import { type DayRange, isWithin } from "@/domain/calendar";
import type { Earned } from "@/domain/earned/model";
import { signedCents } from "@/domain/money";
import { sumOf } from "@/domain/numberFormat";
import type { MissionSummary, NamedTransaction } from "@/domain/records";
import { GRIDS, isPaidByTheLump, type WorkedMission } from "@/domain/stats/efficiency";
import type { HourCell } from "@/domain/stats/hourGrid";
import { isTimeUse, TIME_USES, type TimeUse } from "@/domain/stats/timeUse";
import type { Db } from "../connection";
import { DRIVEN, NEWEST_FIRST } from "./clauses";
import { earningsIn, sharedMoney, wholeMonths, withEarnings } from "./earned";
import { selectSummaries } from "./missionReads";
import { LATEST_FIRST, selectNamedTransactions } from "./transactions";
import { workedMissions } from "./workedMissions";

/** Each is told the filter's `id`. */
const MISSION_LISTS = {
  earned: () => true,
  awaiting: ({ awaitsPay }) => awaitsPay,
  client: ({ clientId }, id) => clientId === id,
  paidByTheLump: (mission) => !mission.awaitsPay && isPaidByTheLump(mission),
} satisfies Record<string, (mission: WorkedMission, id?: string) => boolean>;

type MoneyList = "cash" | "source" | "unmatched" | "untied";

export interface RecordsFilter extends DayRange {
  of: MoneyList | keyof typeof MISSION_LISTS | keyof typeof GRIDS | TimeUse;
  /** The source, the client, or the hour of the week. */
  id?: string;
}

export interface Records {
  missions: Earned<MissionSummary>[];
  transactions: NamedTransaction[];
  /** Where the figure is a part of what they hold: that hour, or the cents that found no mission. */
  cell?: HourCell;
  unmatchedCents?: number;
}

async function money(db: Db, condition: string, params: string[]): Promise<Records> {
  return {
    missions: [],
    transactions: await selectNamedTransactions(db, `where ${condition} ${LATEST_FIRST}`, params),
  };
}

const moneyOf = (db: Db, parts: readonly { id: string }[]) =>
  money(db, "id in (select value from json_each(?))", [JSON.stringify(parts.map(({ id }) => id))]);

/** The income that these days' missions share without its naming a mission or a client. */
async function untiedIncome(db: Db, range: DayRange): Promise<Records> {
  const shared = await sharedMoney(db, wholeMonths(range));
  const untied = shared.filter(
    ({ kind, clientId, covers }) =>
      kind === "income" &&
      clientId === null &&
      (!covers || (covers.from <= range.to && covers.to >= range.from)),
  );
  return moneyOf(db, untied);
}

const isKeyOf = <Table extends object>(table: Table, key: PropertyKey): key is keyof Table => key in table;

export async function records(db: Db, { of, id = "", ...range }: RecordsFilter): Promise<Records> {
  const days = [range.from, range.to];
  if (of === "cash") return money(db, "date between ? and ?", days);
  if (of === "source") return money(db, "date between ? and ? and source_id = ?", [...days, id]);
  if (of === "untied") return untiedIncome(db, range);

  const earnings = await earningsIn(db, range);
  if (of === "unmatched") {
    const parts = earnings.unmatched.filter(({ day }) => isWithin(day, range));
    return {
      ...(await moneyOf(db, parts)),
      unmatchedCents: sumOf(parts, signedCents),
    };
  }
  const worked = await workedMissions(db, earnings, range);
  const cell = isKeyOf(GRIDS, of)
    ? GRIDS[of](worked).find(({ hourOfWeek }) => hourOfWeek === Number(id))
    : undefined;
  const belongs = (mission: WorkedMission) =>
    isKeyOf(MISSION_LISTS, of)
      ? MISSION_LISTS[of](mission, id)
      : isTimeUse(of)
        ? TIME_USES[of](mission) > 0
        : cell?.missionIds.includes(mission.id);
  const summaries = await selectSummaries(db, `where ${DRIVEN} order by ${NEWEST_FIRST}`, days);
  return {
    missions: await withEarnings(db, summaries, { ...earnings, missions: worked.filter(belongs) }),
    transactions: [],
    cell,
  };
}
