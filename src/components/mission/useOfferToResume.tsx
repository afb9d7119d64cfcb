import { formatDuration } from "@/domain/calendar";
import { timeOn } from "@/domain/missionClock";
import { pausesWithin } from "@/domain/timeline";
import { showFailure, useAction, useRepository } from "@/hooks/records";
import { ask, openSheet } from "@/store/overlays";
import { PauseSheet } from "./PauseSheet";

const RESUME = { label: "Resume now" };
const CORRECT = { label: "I went back to work earlier", isSecondary: true };

/** Call it once something has been logged on the mission: if that is paused, the driver has probably forgotten. */
export function useOfferToResume(): (missionId: string | null) => void {
  const repository = useRepository();
  const act = useAction();

  async function offer(missionId: string | null) {
    if (missionId === null || (await repository.missions.openRow())?.status !== "paused") return;
    const mission = await repository.missions.detail(missionId);
    const pause = mission && pausesWithin(mission).at(-1);
    if (pause?.endAt !== null || !mission) return;
    const answer = await ask({
      title: "Still on a break?",
      message: `That is saved. The mission has been paused since ${timeOn(mission, pause.startAt)}, so ${formatDuration(Math.max(0, Date.now() - pause.startAt))} h count as no work, and no route is recorded.`,
      answers: [RESUME, CORRECT],
      cancelLabel: "Stay paused",
    });
    if (answer === RESUME) await act(({ missions }) => missions.resume(missionId, Date.now()));
    if (answer === CORRECT)
      openSheet(<PauseSheet mission={mission} pause={{ ...pause, endAt: pause.startAt }} />);
  }
  return (missionId) => void offer(missionId).catch(showFailure);
}
