import { useRef, useState } from "react";
import { failureMessage } from "@/domain/errors";

/** Long work behind a button: one run at a time, with its progress and its failure. */
export function useTask(whenItFails: string) {
  const [state, setState] = useState<{ share?: number; failure?: string }>({});
  const isRunning = useRef(false);

  async function run(work: (onProgress: (share: number) => void) => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ share: 0 });
    try {
      // In whole percents, so that a large file causes no more redraws than a small one.
      await work((exact) =>
        setState((before) => (exact - (before.share ?? 0) < 0.01 ? before : { share: exact })),
      );
      setState({});
    } catch (error) {
      setState({
        failure: failureMessage(error, whenItFails),
      });
    }
    isRunning.current = false;
  }
  return { ...state, isBusy: state.share !== undefined, run };
}

export type Task = ReturnType<typeof useTask>;
