import { MONEY_KINDS } from "@/domain/records";
import type { Db } from "../connection";

/** When the first mission after that instant began, or the first money after it was entered. */
export async function oldestWorkAfter(db: Db, instant: number): Promise<number | null> {
  // One for each kind, since the index of entry times starts with the kind.
  const firstEntries = MONEY_KINDS.map(
    (kind) => `select min(created_at) from transactions where kind = '${kind}' and created_at > ?`,
  );
  const firsts = ["select min(start_at) as at from missions where start_at > ?", ...firstEntries];
  const [row] = await db.rows(
    `select min(at) from (${firsts.join(" union all ")})`,
    firsts.map(() => instant),
  );
  return row?.[0] as number | null;
}
