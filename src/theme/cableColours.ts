import { palette } from "./tokens";

/** The palette of the cable form. A cable's `colour` holds one of these names, or free text. */
export const CABLE_COLOURS = [
  { name: "Black", value: "#1B1B1D" },
  { name: "White", value: "#F4F4F2" },
  { name: "Grey", value: "#8E9196" },
  { name: "Red", value: "#E5484D" },
  { name: "Orange", value: "#F5862E" },
  { name: "Yellow", value: "#F5CF3B" },
  { name: "Green", value: "#3DB070" },
  { name: "Blue", value: "#3E8BF0" },
  { name: "Purple", value: "#9468E0" },
  { name: "Pink", value: "#F08BB8" },
  { name: "Brown", value: "#8A5A3C" },
  { name: "Beige", value: "#D9C7A6" },
] as const;

/** Returns the value of a palette name in any case, and undefined for other text. */
export function findCableColour(colour: string): string | undefined {
  return CABLE_COLOURS.find(({ name }) => name.toLowerCase() === colour.toLowerCase())?.value;
}

export interface CableLineStyle {
  fill: string;
  addedWidth: number;
  rim: string;
  rimWidth: number;
}

/** Most cables are black, and the usual rim would leave them faint on the dark page. */
export function getCableLineStyle(colour: string): CableLineStyle {
  if (colour.toLowerCase() === "black")
    return { fill: "#050505", addedWidth: 0.4, rim: "#C9C2BA", rimWidth: 1 };
  return {
    fill: findCableColour(colour) ?? palette.outline,
    addedWidth: 0,
    rim: palette.outline,
    rimWidth: 0.8,
  };
}
