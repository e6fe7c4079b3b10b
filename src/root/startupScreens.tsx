import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyScreenView } from "@/components/screen/EmptyView";
import { Logo } from "@/components/screen/Logo";
import { Note } from "@/components/screen/Note";
import { ScreenFrame } from "@/components/screen/Screen";
import { getStorageErrorCode, type StorageErrorCode } from "@/data/storageError";
import { palette } from "@/theme/tokens";

/** Equals `imageWidth` of the splash screen in app.json, so that the mark does not jump. */
const SPLASH_LOGO_SIZE = 160;

const DATABASE_ERROR_MESSAGES: Partial<Record<StorageErrorCode, string>> = {
  "newer-schema": "It was saved by a newer version of Coilbox. Update the app to open it.",
  corrupt: "Its file on this phone is damaged. Coilbox has left it exactly as it is.",
  "disk-full": "Your phone is out of space. Free some up and try again.",
};

const RECOVERY_STEPS =
  "Have an exported file? Delete Coilbox and install it again, which removes the damaged file for good. Then choose Settings › Import catalogue.";

export function StartupScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Coilbox" style={styles.startup}>
      <Logo size={SPLASH_LOGO_SIZE} />
    </View>
  );
}

export function DatabaseErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const code = getStorageErrorCode(error);
  const message =
    DATABASE_ERROR_MESSAGES[code] ??
    "Nothing has been changed or deleted. Try again, or restart your phone.";
  return (
    <ScreenFrame>
      <EmptyScreenView
        illustration="server-outline"
        title="Couldn’t open your catalogue"
        message={message}
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        {code === "corrupt" && <Note text={RECOVERY_STEPS} />}
      </EmptyScreenView>
    </ScreenFrame>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScreenFrame>
      <EmptyScreenView
        illustration="flash-off-outline"
        title="Something went wrong"
        message="Coilbox couldn’t show that screen. Everything you saved is safe."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyScreenView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  startup: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.background,
  },
});
