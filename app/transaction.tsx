import { useLocalSearchParams } from "expo-router";
import { TransactionForm } from "@/components/money/TransactionForm";
import { useSourceChoices } from "@/hooks/reads";
import { useRead } from "@/hooks/records";

/** Edits the transaction `id`, or adds one, linked to the mission `missionId` or else to the running one. */
export default function TransactionScreen() {
  const { id = "", missionId = "" } = useLocalSearchParams<{ id?: string; missionId?: string }>();
  const sources = useSourceChoices();
  const loaded = useRead(["transactionForm", id, missionId], async ({ transactions, missions }) => ({
    edited: await transactions.get(id),
    mission: await (missionId ? missions.detail(missionId) : missions.openRow()),
  }));
  return loaded && sources && <TransactionForm {...loaded} sources={sources} isGuess={!id && !missionId} />;
}
