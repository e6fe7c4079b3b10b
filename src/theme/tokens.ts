import type { Condition } from "@/domain/cable/cable";

export const palette = {
  background: "#0F0E0D",
  surface: "#1A1816",
  surfaceRaised: "#272320",
  checkedSurface: "#2C221C",
  border: "#2E2A26",
  borderStrong: "#463F39",
  outline: "#857B72",
  warningBorder: "#F2CB5573",
  textSelection: "#F79A5E59",
  scrim: "#000000B8",
  transparent: "transparent",
  /** Looks transparent, but makes a view opaque to gesture handlers on Android. */
  imperceptible: "#00000001",

  primary: "#F6F2EE",
  secondary: "#CBC3BB",
  muted: "#A0978E",
  accent: "#F79A5E",
  onAccent: "#241004",
  info: "#74B9FF",
  success: "#62D49C",
  warning: "#F2CB55",
  danger: "#FF8080",
} as const;

/** The palette entries that text and icons may use. */
export type Tone = keyof Pick<
  typeof palette,
  | "primary"
  | "secondary"
  | "muted"
  | "accent"
  | "onAccent"
  | "info"
  | "success"
  | "warning"
  | "danger"
>;

/** Returns `tone` at 14% opacity, the background of a selected control or a badge. */
export function getTint(tone: Tone): string {
  return `${palette[tone]}24`;
}

export const actionGradient = ["#FFB770", "#F2804C"] as const;

export const conditionTones: Record<Condition, Tone> = {
  new: "info",
  good: "success",
  worn: "warning",
  faulty: "danger",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const cornerRadius = { input: 10, tile: 12, card: 16, sheet: 22, pill: 999 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  button: 52,
  input: 48,
  chip: 36,
  row: 64,
  header: 64,
  tabBar: 57,
  floatingButton: 56,
  swipeAction: 88,
} as const;

export const shadows = { floating: "0 6px 18px #00000099" } as const;

export const animation = {
  pressedScale: 0.97,
  pressedOpacity: 0.72,

  fadeMs: 160,
  slideMs: 220,
} as const;
