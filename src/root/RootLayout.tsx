import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { OverlayProvider } from "@/components/overlay/OverlayProvider";
import { ToastProvider } from "@/components/overlay/ToastProvider";
import { SINGULAR_SCREENS } from "@/components/screen/navigation";
import { useCatalogueQuery } from "@/data/catalogueQuery";
import { LookupsProvider } from "@/data/lookups";
import { CableListProvider } from "@/entities/cable/cableListState";
import { fontAssets } from "@/theme/fontAssets";
import { palette } from "@/theme/tokens";
import { DatabaseErrorScreen, StartupScreen } from "./startupScreens";

/** Puts the tabs under a screen that a link opens, so that Back has a destination. */
export const rootStackSettings = { anchor: "(tabs)" };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.background, card: palette.background },
};

// Forms are pushed like every other screen: an iOS modal would cover sheets and toasts.
function RootStack(): ReactElement {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <ToastProvider>
        <CableListProvider>
          <OverlayProvider>
            <Stack screenOptions={{ headerShown: false, animation }}>
              <Stack.Screen name="(tabs)" />
              {SINGULAR_SCREENS.map((name) => (
                <Stack.Screen key={name} name={name} dangerouslySingular />
              ))}
            </Stack>
          </OverlayProvider>
        </CableListProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

// One element for every render, so that a change to the catalogue does not render the stack.
const rootStack = <RootStack />;

export function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { data: catalogue, error, refetch } = useCatalogueQuery();
  // After a font error the app runs with the system font.
  const isLoading = (!areFontsLoaded && !fontError) || (!catalogue && !error);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <StartupScreen />;
  if (!catalogue) return <DatabaseErrorScreen error={error} onRetry={refetch} />;
  return <LookupsProvider catalogue={catalogue}>{rootStack}</LookupsProvider>;
}
