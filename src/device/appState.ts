import { AppState } from "react-native";

export const isInForeground = (): boolean => AppState.currentState === "active";

/** iOS's "inactive", as under Face ID or a permission prompt, is neither. */
export function onAppState(state: "active" | "background", listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (next) => next === state && listener());
  return () => subscription.remove();
}
