import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "@/theme/tokens";

export const MAX_PHONE_WIDTH = 430;

/** Centres the app at phone width in a wider window. */
export function BrowserFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", backgroundColor: palette.surfaceRaised },
  phone: { flex: 1, width: "100%", maxWidth: MAX_PHONE_WIDTH, overflow: "hidden" },
});
