import { usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { Dialog, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShallow } from "zustand/react/shallow";
import { closeSheet, hideToast, useOverlays } from "@/store/overlays";
import { RADII } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { shielded } from "../ui/Touchable";

const TOAST_MS = 6000;
const DIALOG_MARGINS_PT = 56;

function SheetHost() {
  const pathname = usePathname();
  useEffect(closeSheet, [pathname]);
  return useOverlays((state) => state.sheet);
}

function QuestionHost() {
  const question = useOverlays((state) => state.question);
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - bottom - DIALOG_MARGINS_PT;
  useEffect(() => void (question && Keyboard.dismiss()), [question]);
  if (!question) return null;
  const cancel = () => question.settle(null);
  return (
    <Dialog visible onDismiss={cancel} style={{ borderRadius: RADII.sheet }}>
      <View role="alertdialog" aria-label={question.title} className="gap-2 px-5 pb-5" style={{ maxHeight }}>
        <Text variant="heading" role="heading">
          {question.title}
        </Text>
        <ScrollView className="mb-3 grow-0" persistentScrollbar>
          <Text tone="soft">{question.message}</Text>
        </ScrollView>
        {question.answers.map((answer) => (
          <Button
            key={answer.label}
            label={answer.label}
            kind={answer.isDestructive ? "danger" : answer.isSecondary ? "secondary" : "primary"}
            onPress={() => question.settle(answer)}
          />
        ))}
        <Button label={question.cancelLabel ?? "Cancel"} onPress={cancel} />
      </View>
    </Dialog>
  );
}

function ToastHost() {
  const toast = useOverlays((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const place = useOverlays(
    useShallow(({ sheet, footPt }) => (sheet ? { top, bottom: undefined } : { bottom: footPt })),
  );
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.serial}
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

/** Draws the sheet, question and toast above the screens, and hides what they cover from screen readers. */
export function Overlays({ children }: { children: ReactNode }) {
  const isCovered = useOverlays((state) => state.sheet !== null || state.question !== null);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      <SheetHost />
      <QuestionHost />
      <ToastHost />
    </>
  );
}
