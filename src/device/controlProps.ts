// Props shared by a phone control and its web twin.
import type { Coordinates } from "@/domain/records";
import type { RouteDrawing } from "@/domain/route/drawing";
import type { Tone } from "@/theme/tokens";

export interface DatePickerProps {
  mode: "date" | "time";
  label: string;
  value: Date;
  onChange(value: Date): void;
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
