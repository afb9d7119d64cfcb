/** Runs the work once the delay has passed and nothing else is waiting to run. Returns a way to call it off. */
export function whenIdle(afterMs: number, work: () => void): () => void {
  let isWanted = true;
  const run = () => isWanted && work();
  // Safari has no requestIdleCallback.
  const timer = setTimeout(() => (globalThis.requestIdleCallback ?? setTimeout)(run), afterMs);
  return () => {
    isWanted = false;
    clearTimeout(timer);
  };
}
