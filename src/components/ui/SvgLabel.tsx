import { Platform } from "react-native";
import { Text, type TextProps } from "react-native-svg";

// Browsers would otherwise draw SVG text in a serif.
const fontFamily = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export function SvgLabel(props: TextProps) {
  return <Text fontSize={11} fontFamily={fontFamily} {...props} />;
}
