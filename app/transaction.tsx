import { useLocalSearchParams } from "expo-router";
import { TransactionForm } from "@/components/money/TransactionForm";
import { factsBefore } from "@/domain/earned/proposal";
import { usePayFacts } from "@/hooks/reads";
import { useRead } from "@/hooks/records";

/** Edits the transaction `id`, or adds one, linked to the mission `missionId` or else to the running one. */
export default function TransactionScreen() {
  const { id = "", missionId = "" } = useLocalSearchParams<{ id?: string; missionId?: string }>();
  const facts = usePayFacts();
  const loaded = useRead(["transactionForm", id, missionId], async ({ transactions, missions, sources }) => {
    const mission = await (missionId ? missions.detail(missionId) : missions.openRow());
    return { mission, edited: await transactions.get(id), sources: await sources.choices(mission?.clientId) };
  });
  if (!loaded || !facts) return null;
  const known = loaded.edited ? factsBefore(facts, loaded.edited) : facts;
  return <TransactionForm {...loaded} facts={known} isGuess={!id && !missionId} />;
}
