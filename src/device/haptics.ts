import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function tapFeedback(): void {
  // A phone without a vibration motor must not fail the tap.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
