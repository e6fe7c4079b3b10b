import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Logo } from "@/components/screen/Logo";
import { spacing } from "@/theme/tokens";

export function AboutApp(): ReactElement {
  return (
    <View style={styles.about}>
      <Logo size={64} />
      <AppText variant="wordmark">Coilbox</AppText>
      <AppText variant="caption" tone="muted">
        Version {Constants.expoConfig?.version}
      </AppText>
      <AppText variant="caption" tone="muted" align="center" style={styles.privacy}>
        Coilbox never sends your catalogue anywhere. Your phone’s own backup or transfer may include
        it. Export a copy before you change phones.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: "center", gap: 2, paddingTop: spacing.xxl },
  privacy: { maxWidth: 300, marginTop: spacing.sm },
});
