// The one source of the look: Tailwind, Paper and the charts all read it.

// NativeWind has a border *width* named "hairline", so a colour of that name would box all four sides on a phone.
const dark = {
  canvas: "#000000",
  card: "#0F0F12",
  raised: "#16161A",
  pressed: "#1C1C21",
  ink: "#F6F6F7",
  soft: "#9B9BA4",
  divider: "#1E1E23",
  line: "#2E2E36",
  accent: "#22C55E",
  onAccent: "#04130A",
  gain: "#1FC16B",
  warning: "#F5A623",
  info: "#4C8DF7",
  danger: "#FF5247",
  teal: "#2DD4BF",
  violet: "#A78BFA",
  pink: "#F472B6",
};

export type Palette = typeof dark;
export type Tone = keyof Palette;

// Coloured text keeps a contrast of 4.5 on every surface up to `raised`.
const light: Palette = {
  canvas: "#FFFFFF",
  card: "#F6F6F9",
  raised: "#F0F0F4",
  pressed: "#E8E8ED",
  ink: "#0E0E11",
  soft: "#53535A",
  divider: "#E5E5EB",
  line: "#D2D2DB",
  accent: "#22C55E",
  onAccent: "#04130A",
  gain: "#137638",
  warning: "#A54C08",
  info: "#1F5BE0",
  danger: "#C81E1E",
  teal: "#0F766E",
  violet: "#6D28D9",
  pink: "#B8177A",
};

export const PALETTES = { dark, light };

/** On anything wider, the app keeps this width and centres itself. */
export const MAX_CONTENT_WIDTH = 560;

export const RADII = { chip: 8, button: 12, card: 16, hero: 20, sheet: 28 };

/** Size and line height. */
export const TYPE_SCALE = {
  hero: [44, 52],
  title: [28, 34],
  heading: [22, 28],
  subheading: [18, 24],
  body: [16, 22],
  small: [14, 20],
  tab: [12, 16],
  label: [11, 14],
} as const;

/** Each metric keeps one colour everywhere. */
export const METRIC_TONES = {
  income: "gain",
  expense: "danger",
  net: "info",
  distance: "teal",
  hours: "violet",
  missions: "warning",
} as const satisfies Record<string, Tone>;

export const STOP_TONES = { pending: "warning", done: "gain", failed: "danger" } as const satisfies Record<
  string,
  Tone
>;

// Green and red are left to a route's ends, and to gains and losses.
const CLIENT_TONES: readonly Tone[] = ["info", "warning", "violet", "pink", "teal"];

/** Dealt out in the order in which clients were added, so that any five in a row differ. */
export const clientTone = (clientNumber: number): Tone =>
  CLIENT_TONES[(clientNumber - 1) % CLIENT_TONES.length] ?? "info";

/** The colour at that opacity. */
export const tint = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const TAB_BAR_PT = 56;
