import { countOf } from "@/domain/numberFormat";
import type { MissionDetail } from "@/domain/records";
import { ask } from "@/store/overlays";
import { useAction } from "./records";

const PLAIN = { label: "Delete", isDestructive: true };
const KEEP_MONEY = { label: "Delete, keep its money", isDestructive: true };
const WITH_MONEY = { label: "Delete with its money", isDestructive: true };

/** Asks first. Resolves to whether the mission was deleted. */
export function useDeleteMission(): (mission: MissionDetail) => Promise<boolean> {
  const act = useAction();
  return async ({ id, transactions }) => {
    const linked =
      transactions.length > 0
        ? ` Its ${countOf(transactions.length, "transaction")} can stay in Money, unlinked, or go too.`
        : "";
    const answer = await ask({
      title: "Delete this mission?",
      message: `Its route, stops and notes go with it, for good.${linked}`,
      answers: linked ? [KEEP_MONEY, WITH_MONEY] : [PLAIN],
    });
    return (
      answer !== null &&
      act(({ missions }) => missions.remove(id, answer === WITH_MONEY ? "delete" : "unlink"))
    );
  };
}
