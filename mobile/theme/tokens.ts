import { Platform, type TextStyle } from "react-native";

const light = {
  page: "#f2f3f5",
  card: "#ffffff",
  /** Recessed surfaces: tracks, skeletons, a pressed row. */
  well: "#e4e7eb",
  /** What stands out of a well: the chosen segment. */
  raised: "#ffffff",
  border: "#dcdfe4",
  /** The outline of a field, which must stand out at 3:1. */
  outline: "#7b8491",
  scrim: "rgba(0,0,0,0.5)",
  text: "#111214",
  muted: "#4b5563",
  /** Fills, which carry `onFill`. For text and icons, use the `…Text` colours. */
  primary: "#0a7ea4",
  success: "#15803d",
  danger: "#c81e1e",
  onFill: "#ffffff",
  primaryText: "#086a8a",
  successText: "#137236",
  dangerText: "#b91c1c",
  warningText: "#854d0e",
  primarySoft: "#dff0f6",
  successSoft: "#dcfce7",
  dangerSoft: "#fde8e8",
  warningSoft: "#fef3c7",
  /** Around the land of a map without streets. */
  sea: "#bfe0ee",
  inverse: "#1e2022",
  onInverse: "#ffffff",
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: "#111214",
  card: "#1e2022",
  well: "#2c2f33",
  raised: "#484c53",
  border: "#383b40",
  scrim: "rgba(0,0,0,0.7)",
  text: "#ffffff",
  muted: "#9ca3af",
  primaryText: "#4cc0e6",
  successText: "#4ade80",
  dangerText: "#f98080",
  warningText: "#fbbf24",
  primarySoft: "#12303b",
  successSoft: "#14321f",
  dangerSoft: "#3b1a1a",
  warningSoft: "#382b0f",
  sea: "#0e3444",
  inverse: "#f2f3f5",
  onInverse: "#111214",
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, control: 10, card: 14, sheet: 20, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** On wider screens the app is a centred column. */
export const COLUMN_WIDTH = 480;

export const shadow = { boxShadow: "0 6px 20px rgba(0,0,0,0.16)" } as const;
export const pressedLook = { opacity: 0.7 } as const;
export const disabledLook = { opacity: 0.45 } as const;

/** Phones use their system face. Browsers take the nearest one installed; none is downloaded. */
export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const typography = {
  heading: { fontSize: 26, lineHeight: 32, fontWeight: "800", letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: -0.3 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
} as const satisfies Record<string, TextStyle>;
