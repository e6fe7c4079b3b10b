import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette } from "@/theme/tokens";

export function ColourSwatch({ value, size }: { value: string; size: number }): ReactElement {
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: value }]} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: cornerRadius.pill, borderWidth: 1, borderColor: palette.outline },
});
