// Props shared by a phone control and its web twin.
import type { Coordinates } from "@/domain/records";
import type { RouteDrawing } from "@/domain/route/drawing";
import type { Tone } from "@/theme/tokens";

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

export interface MapPin extends Coordinates {
  id: string;
  tone: Tone;
  text?: string;
}

export interface MapProps {
  drawing: RouteDrawing;
  pins: readonly MapPin[];
  /** Where the vehicle is, or was at the replayed moment. */
  marker?: Coordinates | null;
}
