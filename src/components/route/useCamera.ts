import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { PlanePoint } from "@/domain/route/geometry";
import { type Camera, follow, insetPt, type Size, toScreen, zoomAbout } from "@/domain/route/planeView";

/** About ten metres to a thumb's width. */
const CLOSEST_SCALE = 4;

/** Pan and zoom. Until the driver zooms in, the camera shows the whole route and the page scrolls over it. */
export function useCamera(whole: Camera, size: Size, marker: PlanePoint | null) {
  const [moved, setMoved] = useState<Camera | null>(null);
  const isZoomed = moved !== null;
  const camera = moved ?? whole;

  const [followed, setFollowed] = useState(marker);
  if (marker?.x !== followed?.x || marker?.y !== followed?.y) {
    setFollowed(marker);
    if (moved && marker) setMoved(follow(moved, followed, marker, size));
  }

  const { zoomAt, gesture } = useMemo(() => {
    const zoomAt = (factor: number, focus: PlanePoint) =>
      setMoved((before) => {
        const scale = Math.min(CLOSEST_SCALE, (before ?? whole).scale * factor);
        return scale <= whole.scale ? null : zoomAbout(before ?? whole, scale, focus, size);
      });
    const slide = (right: number, down: number) =>
      setMoved(
        (before) =>
          before && { ...before, x: before.x - right / before.scale, y: before.y - down / before.scale },
      );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .minDistance(6)
      .onChange(({ changeX, changeY }) => slide(changeX, changeY));
    const pinch = Gesture.Pinch()
      .withTestId("map pinch")
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, { x: focalX, y: focalY }));
    return { zoomAt, gesture: Gesture.Simultaneous(pan, pinch) };
  }, [whole, size, isZoomed]);

  /** The buttons zoom about the marker, if it is in view. */
  function zoom(factor: number) {
    const centre = marker && insetPt(marker, camera, size) >= 0 ? marker : camera;
    zoomAt(factor, toScreen(centre, camera, size));
  }

  return { camera, isZoomed, zoom, showWhole: () => setMoved(null), gesture };
}
