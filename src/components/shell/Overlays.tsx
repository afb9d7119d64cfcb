import { usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { closeSheet, useOverlays } from "@/store/overlays";
import { QuestionDialog } from "./QuestionDialog";
import { ToastBar } from "./ToastBar";

function SheetHost() {
  const pathname = usePathname();
  useEffect(closeSheet, [pathname]);
  return useOverlays((state) => state.sheet);
}

function QuestionHost() {
  const question = useOverlays((state) => state.question);
  return question && <QuestionDialog question={question} />;
}

function ToastHost() {
  const toast = useOverlays((state) => state.toast);
  return toast && <ToastBar key={toast.serial} toast={toast} />;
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
