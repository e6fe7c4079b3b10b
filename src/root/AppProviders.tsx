import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { DoubleTapGuard } from "@/components/controls/DoubleTapGuard";
import { type AppServices, ServicesContext } from "@/data/services";
import { palette } from "@/theme/tokens";
import { createQueryClient } from "./queryClient";

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** The providers above the router. Screen tests use them as their wrapper. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <DoubleTapGuard>{children}</DoubleTapGuard>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.background },
});
