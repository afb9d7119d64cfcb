import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { hideToast, type Toast, useOverlays } from "@/store/overlays";
import { RADII } from "@/theme/tokens";
import { shielded } from "../ui/Touchable";

const TOAST_MS = 6000;

export function ToastBar({ toast }: { toast: Toast }) {
  const { top } = useSafeAreaInsets();
  const place = useOverlays(
    useShallow(({ sheet, footPt }) => (sheet ? { top, bottom: undefined } : { bottom: footPt })),
  );
  return (
    <Snackbar
      visible
      duration={TOAST_MS}
      onDismiss={hideToast}
      action={toast.action && { ...toast.action, onPress: shielded(toast.action.onPress) }}
      elevation={0}
      pointerEvents={toast.action ? "auto" : "none"}
      wrapperStyle={place}
      style={{ borderRadius: RADII.button }}
    >
      {toast.message}
    </Snackbar>
  );
}
