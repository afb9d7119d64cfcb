import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentRef, type Ref, useContext, useEffect, useImperativeHandle, useRef } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { SheetIsOpen } from "./sheetIsOpen";

/** Lifts the sheet above the keyboard. It learns of that only from events, so the focus waits until it is open. */
export function SheetInput({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const input = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const takesFocus = useContext(SheetIsOpen) && autoFocus;
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => void (takesFocus && input.current?.focus()), [takesFocus]);
  return <BottomSheetTextInput ref={input} {...props} />;
}
