import { Portal } from "@gorhom/portal";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/controls/AppText";
import { Button } from "@/components/controls/Button";
import { useAnnouncement } from "@/components/controls/useAnnouncement";
import { animation, cornerRadius, palette, spacing } from "@/theme/tokens";
import { DIALOG_HOST_NAME, useOverlay } from "./OverlayProvider";

export interface DialogProps {
  title: string;
  message: string;
  onClose: () => void;
  /** Rendered in a portal, where a text input must own its state to keep its cursor. */
  children: ReactNode;
}

/** A modal dialog, open while it is mounted. It is no native modal, which would cover toasts. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useOverlay(onClose);
  useAnnouncement(`${title} ${message}`);
  return (
    <Portal hostName={DIALOG_HOST_NAME}>
      <Animated.View
        aria-modal
        entering={FadeIn.duration(animation.fadeMs)}
        onAccessibilityEscape={onClose}
        role="alertdialog"
        aria-label={title}
        style={styles.scrim}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.centred,
              { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg },
            ]}
          >
            <View style={styles.dialog}>
              <View style={styles.text}>
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
                <AppText tone="secondary">{message}</AppText>
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

export function MessageDialog(props: Omit<DialogProps, "children">): ReactElement {
  return (
    <Dialog {...props}>
      <Button variant="secondary" label="OK" onPress={props.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The sheet host comes later in the tree, and a dialog must cover an open sheet.
  scrim: { ...StyleSheet.absoluteFill, zIndex: 1, backgroundColor: palette.scrim },
  viewport: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xl },
  dialog: {
    gap: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: cornerRadius.sheet,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  text: { gap: spacing.sm },
});
