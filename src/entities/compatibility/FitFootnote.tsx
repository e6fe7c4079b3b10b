import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Note } from "@/components/screen/Note";
import type { PairWarning } from "@/domain/compatibility/pairWarnings";
import { spacing } from "@/theme/tokens";

const WARNING_TEXTS: Record<PairWarning, string> = {
  damage: "Don’t connect these: it can damage them",
  power: "Check the size, voltage and polarity",
};

export function WarningNote({ warning }: { warning: PairWarning }): ReactElement {
  return <Note tone="warning" text={WARNING_TEXTS[warning]} />;
}

/** Ends a list of compatibility results. */
export function FitFootnote({
  hasPowerWarning = false,
}: {
  hasPowerWarning?: boolean;
}): ReactElement {
  return (
    <View style={styles.footnote}>
      {hasPowerWarning && <WarningNote warning="power" />}
      <Note text="These plugs fit. Speed, picture and charging also depend on the cable and the device." />
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { gap: spacing.sm, paddingTop: spacing.lg },
});
