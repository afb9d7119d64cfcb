import { useLocalSearchParams } from "expo-router";
import { TransactionForm } from "@/components/money/TransactionForm";
import { type Day, monthOf, today } from "@/domain/calendar";
import { goBack } from "@/hooks/navigation";
import { useSourceChoices } from "@/hooks/reads";
import { useRead } from "@/hooks/records";
import { chooseMonth } from "@/store/month";

/** Edits the transaction `id`, or adds one, linked to the mission `missionId` if given. */
export default function TransactionScreen() {
  const { id = "", missionId = "" } = useLocalSearchParams<{ id?: string; missionId?: string }>();
  const sources = useSourceChoices();
  const loaded = useRead(["transactionForm", id, missionId], async ({ transactions, missions }) => ({
    edited: await transactions.get(id),
    mission: await missions.detail(missionId),
  }));
  if (!loaded || !sources) return null;

  function showSaved(date: Day) {
    // Money then shows the month that the entry went into.
    if (date !== loaded?.edited?.date) chooseMonth(monthOf(date));
    goBack();
  }
  const defaults = { date: loaded.mission?.day ?? today(), missionId: loaded.mission?.id ?? "" };
  return <TransactionForm edited={loaded.edited} sources={sources} defaults={defaults} onSaved={showSaved} />;
}
