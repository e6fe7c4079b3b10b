import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import type { FitRow } from "@/domain/compatibility/fitRows";
import type { PairWarning } from "@/domain/compatibility/pairWarnings";
import { CableRow } from "@/entities/cable/CableRow";
import { spacing } from "@/theme/tokens";
import { WarningNote } from "./FitFootnote";

/** The small heading above a row of a result card. */
export function RowCaption({ text, leading }: { text: string; leading?: ReactNode }): ReactElement {
  return (
    <View style={styles.caption}>
      {leading}
      <AppText variant="label" tone="muted" role="heading">
        {text}
      </AppText>
    </View>
  );
}

interface FitCableRowProps {
  row: FitRow;
  /** Names the row's pair. It shows on the first row of that pair. */
  caption?: string;
  warning?: PairWarning;
}

export function FitCableRow({ row, caption, warning }: FitCableRowProps): ReactElement {
  return (
    <>
      {caption !== undefined && row.isFirstOfPair && <RowCaption text={caption} />}
      <CableRow cable={row.cable} count={row.count} />
      {warning && (
        <View style={styles.warning}>
          <WarningNote warning={warning} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingTop: spacing.md - 2,
  },
  warning: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
