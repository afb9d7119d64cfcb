// The bottom sheet and the keyboard. The sheet learns of the keyboard only from events that come while it is
// mounted, and none comes for a keyboard that is open already.
import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { TextInput } from "react-native";
import { phone } from "./phone";

export function showKeyboard() {
  if (!phone.keyboard.isOpen) phone.keyboard.onShow?.();
  phone.keyboard.isOpen = true;
}

export const hideKeyboard = () => Object.assign(phone.keyboard, { isOpen: false, isSheetAbove: false });

function BottomSheet({ onChange, children }) {
  const opened = useEffectEvent(() => onChange?.(0));
  useEffect(() => {
    const { keyboard } = phone;
    Object.assign(keyboard, { isSheetAbove: false, onShow: () => (keyboard.isSheetAbove = true) });
    const slide = setTimeout(opened, 1);
    return () => clearTimeout(slide);
  }, []);
  return children;
}

function BottomSheetTextInput({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ focus: showKeyboard }));
  useEffect(() => void (props.autoFocus && showKeyboard()), [props.autoFocus]);
  return <TextInput {...props} />;
}

export const bottomSheet = {
  ...require("@gorhom/bottom-sheet/mock"),
  __esModule: true,
  default: BottomSheet,
  BottomSheetTextInput,
};
