import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetInput } from "@/device/SheetInput";
import { SheetIsOpen } from "@/device/sheetIsOpen";
import { mayLeave } from "@/hooks/useEntryForm";
import { useFieldInView } from "@/hooks/useFieldInView";
import { closeSheet, useOverlays } from "@/store/overlays";
import { RADII } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { RoundButton } from "./Button";
import { ErrorsInView } from "./ErrorsInView";
import { SaveButton, type SaveProps } from "./FormScreen";
import { XIcon } from "./icons";
import { Text } from "./Text";
import { InputContext } from "./TextField";
import { Touchable } from "./Touchable";

const SLIDE = { duration: 180 };

interface SheetProps {
  title: string;
  actions?: ReactNode;
  /** Set while closing needs a question first; the sheet then can't be dragged away. */
  onRequestClose?(): void;
  /** A form's tries to save. */
  attempts?: number;
  children: ReactNode;
}

/** Shown with `openSheet`. */
export function Sheet({ title, actions, onRequestClose, attempts = 0, children }: SheetProps) {
  const { scroller, content, ...handlers } = useFieldInView<BottomSheetScrollViewMethods>();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { backdrop } = useTheme().colors;
  const isUnderQuestion = useOverlays((state) => state.question !== null);
  const close = onRequestClose ?? closeSheet;
  const [isOpen, setOpen] = useState(false);

  // Android sends no event for a keyboard that is open already, so the sheet would come up behind it.
  useLayoutEffect(() => void Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => (close(), true));
    return () => subscription.remove();
  }, [close]);

  return (
    <View role="dialog" aria-label={title} aria-hidden={isUnderQuestion} style={StyleSheet.absoluteFill}>
      <Touchable
        accessible={false}
        tabIndex={-1}
        onPress={close}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + 8}
        // Over-drag pads the sheet below the screen, where a browser can scroll to it.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE}
        enablePanDownToClose={!onRequestClose}
        onChange={(index) => setOpen(index >= 0)}
        onClose={closeSheet}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={null}
      >
        <BottomSheetScrollView
          ref={scroller}
          {...handlers}
          keyboardShouldPersistTaps="handled"
          style={{
            backgroundColor: palette.card,
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
          }}
        >
          <View
            ref={content}
            collapsable={false}
            className="gap-4 px-4 pt-2"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="-mb-3 h-1 w-9 self-center rounded-full bg-line" />
            <View className="-mb-2 flex-row items-center">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              {actions}
              <RoundButton label="Close" icon={XIcon} onPress={close} />
            </View>
            <ErrorsInView attempts={attempts} scroller={scroller} content={content}>
              <SheetIsOpen value={isOpen}>
                <InputContext value={SheetInput}>{children}</InputContext>
              </SheetIsOpen>
            </ErrorsInView>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

export function FormSheet({
  status,
  saveLabel,
  children,
  ...sheet
}: SaveProps & Omit<SheetProps, "onRequestClose">) {
  async function askThenClose() {
    if (await mayLeave(status)) closeSheet();
  }
  return (
    <Sheet
      {...sheet}
      attempts={status.attempts}
      onRequestClose={status.hasUnsavedText() ? askThenClose : undefined}
    >
      {children}
      <SaveButton status={status} saveLabel={saveLabel} />
    </Sheet>
  );
}
