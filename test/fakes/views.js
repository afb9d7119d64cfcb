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

export const ROW_PT = 64;
export const ROWS_IN_VIEW = 12;
const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });

/** What FlashList asks of the phone's layout. */
export const listLayout = {
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: sized(ROWS_IN_VIEW * ROW_PT),
  measureFirstChildLayout: sized(0),
  measureItemLayout: sized(ROW_PT),
};
