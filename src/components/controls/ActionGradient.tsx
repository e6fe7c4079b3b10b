import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { actionGradient } from "@/theme/tokens";

/** Fills its parent with the gradient that marks the main action of a screen. */
export function ActionGradient({ borderRadius }: { borderRadius: number }): ReactElement {
  return (
    <LinearGradient
      colors={actionGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
