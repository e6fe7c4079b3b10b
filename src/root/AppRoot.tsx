import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import type { ReactElement } from "react";
import type { AppServices } from "@/data/services";
import { palette } from "@/theme/tokens";
import { AppProviders } from "./AppProviders";

// Both must run before the first render. The root layout hides the splash screen.
preventAutoHideAsync();
setBackgroundColorAsync(palette.background);

const routeContext = require.context("../../app", true, /\.tsx$/);

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
