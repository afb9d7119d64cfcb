import type { HourStats } from "@/database/queries/stats";
import { formatShare } from "@/domain/numberFormat";
import { muchUnlinked } from "@/domain/stats/totals";
import { Banner } from "../ui/Notice";

export function UnlinkedNote({ money }: { money: Pick<HourStats, "all" | "unlinked"> }) {
  const share = muchUnlinked(money.unlinked, money.all);
  if (share === null) return null;
  return (
    <Banner
      tone="info"
      message={`${formatShare(share)} of this money isn't linked to a mission, as with weekly payouts, so these rates leave it out.`}
    />
  );
}
