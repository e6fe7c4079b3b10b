import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, getTint, spacing, type Tone } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Badge({ text, tone = "secondary" }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tone) }]}>
      <AppText variant="small" tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: cornerRadius.pill },
});
