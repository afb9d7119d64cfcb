import { createContext, type ComponentType, type ReactNode, type Ref, useContext } from "react";
import { TextInput as NativeInput, type TextInputProps, View } from "react-native";
import { TextInput as PaperInput } from "react-native-paper";
import { RADII } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { useFaultyField } from "./ErrorsInView";
import { Text } from "./Text";

/** A sheet swaps in its own input, which lifts the sheet above the keyboard. */
export const InputContext = createContext<ComponentType<TextInputProps>>(NativeInput);

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: LabelledProps) {
  const frame = useFaultyField(error !== undefined);
  return (
    <View ref={frame} collapsable={false} className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {(error ?? hint) ? (
        <Text variant="small" tone={error ? "danger" : "soft"} role={error ? "alert" : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const NUMBER = { inputMode: "decimal", selectTextOnFocus: true } as const;
// Keeps keyboards and autofill from learning what is typed.
const PRIVATE = {
  autoCorrect: false,
  autoCapitalize: "none",
  autoComplete: "off",
  importantForAutofill: "no",
} as const;
const KINDS = {
  text: {},
  note: { multiline: true },
  number: NUMBER,
  private: PRIVATE,
  pin: { ...PRIVATE, inputMode: "numeric", secureTextEntry: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    Omit<LabelledProps, "children">,
    Pick<
      TextInputProps,
      | "value"
      | "onChangeText"
      | "onFocus"
      | "onSubmitEditing"
      | "placeholder"
      | "autoFocus"
      | "secureTextEntry"
      | "multiline"
      | "selectTextOnFocus"
    > {
  kind?: keyof typeof KINDS;
  /** A unit, shown inside the field. */
  suffix?: string;
  /** Buttons at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

export function TextField({
  label,
  hint,
  error,
  kind = "text",
  suffix,
  trailing,
  ref,
  ...props
}: TextFieldProps) {
  const palette = usePalette();
  const Input = useContext(InputContext);
  const isLarge = kind === "number" || kind === "pin";
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-1">
        <PaperInput
          ref={ref}
          mode="outlined"
          accessibilityLabel={label}
          error={error !== undefined}
          placeholderTextColor={palette.soft}
          outlineStyle={{ borderRadius: RADII.button }}
          style={{ flex: 1, minWidth: 0, backgroundColor: palette.raised, fontSize: isLarge ? 24 : 16 }}
          contentStyle={{ fontWeight: isLarge ? "600" : "400", maxHeight: 180 }}
          right={suffix && <PaperInput.Affix text={suffix} />}
          render={(inputProps) => <Input {...inputProps} />}
          {...KINDS[kind]}
          {...props}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
