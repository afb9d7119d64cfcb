// Props shared by a phone control and its web twin.
import type { Coordinates } from "@/domain/records";
import type { RouteDrawing } from "@/domain/route/drawing";
import type { Pin } from "@/domain/route/pins";

/** Pickers deal in what a calendar or a clock shows, never in instants, so no clock change can move a pick. */
export interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  onChange(value: number): void;
}

export interface MapProps {
  drawing: RouteDrawing;
  /** Of the route's line. */
  color: string;
  /** From the lowest drawn to the topmost. */
  pins: readonly Pin[];
  /** Where the vehicle is, or was at the replayed moment. */
  marker?: Coordinates | null;
  onPinPress(pin: Pin): void;
  width: number;
  height: number;
}
