// Native views that draw nothing here; tests read their props.
import { useImperativeHandle } from "react";
import { Platform, View } from "react-native";
import { phone } from "./phone";

function MapView({ ref, children }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  if (Platform.OS === "android") throw new Error("Google Maps crashes without an API key");
  return <View testID="tile-map">{children}</View>;
}

const Polyline = (props) => <View testID="polyline" {...props} />;
const Marker = (props) => <View testID="marker" {...props} />;
const Control = (props) => <View accessible {...props} />;

export const maps = { __esModule: true, default: MapView, Polyline, Marker };
export const slider = { __esModule: true, default: Control };
export const dateTimePicker = {
  __esModule: true,
  default: Control,
  DateTimePickerAndroid: { open: (picker) => (phone.openPicker = picker) },
};
