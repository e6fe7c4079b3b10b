import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import type { IconName } from "@/components/controls/Icon";
import { IconTile } from "@/components/list/Tile";
import { spacing } from "@/theme/tokens";

interface ScreenHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The name of the record that a detail screen shows. */
export function ScreenHeading({ icon, title, subtitle }: ScreenHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} size={56} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1 },
});
