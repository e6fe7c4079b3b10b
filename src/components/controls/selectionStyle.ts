import { getTint, palette } from "@/theme/tokens";

/** The colours of a selected chip or tile. */
export const SELECTED_SURFACE = { backgroundColor: getTint("accent"), borderColor: palette.accent };
