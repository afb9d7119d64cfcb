import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { Camera } from "@/domain/route/planeView";

/** About ten metres to a thumb's width. */
const CLOSEST_SCALE = 4;

/** Pan and zoom. Until the driver zooms in, the camera shows the whole route and the page scrolls over it. */
export function useCamera(whole: Camera) {
  const [moved, setMoved] = useState<Camera | null>(null);
  const isZoomed = moved !== null;

  const controls = useMemo(() => {
    const zoom = (factor: number) =>
      setMoved((camera) => {
        const scale = Math.min(CLOSEST_SCALE, (camera ?? whole).scale * factor);
        return scale <= whole.scale ? null : { ...(camera ?? whole), scale };
      });
    const slide = (right: number, down: number) =>
      setMoved(
        (camera) =>
          camera && { ...camera, x: camera.x - right / camera.scale, y: camera.y - down / camera.scale },
      );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .minDistance(2)
      .onChange(({ changeX, changeY }) => slide(changeX, changeY));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(scaleChange));
    return { zoom, gesture: Gesture.Simultaneous(pan, pinch) };
  }, [whole, isZoomed]);

  return { camera: moved ?? whole, isZoomed, showWhole: () => setMoved(null), ...controls };
}
