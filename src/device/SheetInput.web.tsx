// The sheet's own input calls a function that react-native-web lacks.
import { type Ref, useEffect, useImperativeHandle, useRef } from "react";
import { TextInput, type TextInputProps } from "react-native";

export function SheetInput({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const input = useRef<TextInput & HTMLElement>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  // The field is off screen while the sheet slides in; a browser would jump to it.
  useEffect(() => void (autoFocus && input.current?.focus({ preventScroll: true })), [autoFocus]);
  return <TextInput ref={input} {...props} />;
}
