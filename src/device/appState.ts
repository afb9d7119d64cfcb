import { AppState, Platform } from "react-native";

export const isInForeground = (): boolean => AppState.currentState === "active";
export const isInBackground = (): boolean => AppState.currentState === "background";

/** iOS's "inactive", as under Face ID or a permission prompt, is neither. */
export function onAppState(state: "active" | "background", listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (next) => next === state && listener());
  return () => subscription.remove();
}

/** Android's quick settings, where location is switched, cover the app without changing its state. */
export function onUncovered(listener: () => void): () => void {
  if (Platform.OS !== "android") return () => {};
  const subscription = AppState.addEventListener("focus", listener);
  return () => subscription.remove();
}
