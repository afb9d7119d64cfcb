import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "mission";

/** Keeps the screen on until the returned function is called. Browsers may refuse, which harms nothing. */
export function keepScreenOn(): () => void {
  const activated = activateKeepAwakeAsync(TAG);
  activated.catch(() => {});
  return () => void activated.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
