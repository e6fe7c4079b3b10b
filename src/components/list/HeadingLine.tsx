import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { spacing } from "@/theme/tokens";

export interface HeadingLineProps {
  title: string;
  /** Short muted text after the title, such as a count. */
  detail?: string;
}

/** The text of a section or sheet header. It fills the free width of its row. */
export function HeadingLine({ title, detail }: HeadingLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {detail !== undefined && <AppText tone="muted">{detail}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
