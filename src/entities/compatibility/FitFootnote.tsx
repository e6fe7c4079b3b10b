import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Note } from "@/components/screen/Note";
import { spacing } from "@/theme/tokens";

export function PowerWarning(): ReactElement {
  return <Note tone="warning" text="Check the size, voltage and polarity" />;
}

/** Ends a list of compatibility results. */
export function FitFootnote({
  hasPowerWarning = false,
}: {
  hasPowerWarning?: boolean;
}): ReactElement {
  return (
    <View style={styles.footnote}>
      {hasPowerWarning && <PowerWarning />}
      <Note text="These plugs fit. Speed, picture and charging also depend on the cable and the device." />
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { gap: spacing.sm, paddingTop: spacing.lg },
});
