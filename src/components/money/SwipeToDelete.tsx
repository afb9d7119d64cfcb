import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { usePalette } from "@/theme/usePalette";
import { TrashIcon } from "../ui/icons";

/** `onDelete` resolves to whether it worked; if not, the row slides back. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): Promise<boolean>; children: ReactNode }) {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const bin = () => (
    <View aria-hidden className="ml-2 w-24 items-center justify-center rounded-card bg-danger">
      <TrashIcon size={22} color={palette.canvas} />
    </View>
  );
  return (
    <Swipeable
      ref={row}
      renderRightActions={bin}
      rightThreshold={72}
      onSwipeableWillOpen={async () => (await onDelete()) || row.current?.close()}
    >
      {children}
    </Swipeable>
  );
}
