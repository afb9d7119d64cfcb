// Native views that draw nothing here; tests read their props.
import { useImperativeHandle, useState } from "react";
import { Platform, View } from "react-native";
import { phone } from "./phone";

const isGoogle = Platform.OS === "android";

function MapView({ ref, children, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  if (isGoogle && !process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY)
    throw new Error("Google Maps crashes without an API key");
  return (
    <View testID="tile-map" {...props}>
      {children}
    </View>
  );
}

/** Google's marker is a picture of its children, taken again only when asked. */
function Marker({ ref, children, ...props }) {
  const [picture, setPicture] = useState(children);
  useImperativeHandle(ref, () => ({ redraw: () => setPicture(children) }));
  return (
    <View testID="marker" {...props}>
      {isGoogle ? picture : children}
    </View>
  );
}

const Polyline = (props) => <View testID="polyline" {...props} />;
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
