import { router, useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";

/** Goes to the previous screen, or to Home when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

/** The screens that link to each other, and so could otherwise repeat in the stack without end. */
export const SINGULAR_SCREENS = [
  "cables/[id]/index",
  "devices/[id]/index",
  "locations/[id]",
  "compatibility",
] as const;

type OpenScreen = (
  name: (typeof SINGULAR_SCREENS)[number],
  params?: Record<string, string>,
) => void;

/** Returns a function that pushes a screen, or returns to it if the stack already holds it. */
export function useOpenScreen(): OpenScreen {
  const navigationRef = useNavigationContainerRef();
  // `router.navigate` cannot pop, and `router.dismissTo` replaces a screen that it does not find.
  return (name, params) =>
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
}
