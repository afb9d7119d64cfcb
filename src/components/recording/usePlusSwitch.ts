import { showFailure, useAction } from "@/hooks/records";
import { askForBackground } from "@/services/recording/permissions";
import { useIsSample } from "../shell/SampleBanner";

export function usePlusSwitch(): (plusMode: boolean) => Promise<void> {
  const act = useAction();
  const isSample = useIsSample();
  return async (plusMode) => {
    const isSaved = await act((repository) => repository.settings.update({ plusMode }));
    if (isSaved && plusMode && !isSample) await askForBackground().catch(showFailure);
  };
}
