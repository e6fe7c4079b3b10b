import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";
import { flushUpdates } from "./interactions";

const backHandlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** Calls the back handlers as Android does: newest first, until one returns true. */
export async function pressBackButton() {
  act(() => {
    [...backHandlers].reverse().some((handler) => handler());
  });
  await flushUpdates();
}

/** Delivers the native event that ends a swipe-back on iOS, which the top screen may prevent. */
export async function swipeBack() {
  const nativeScreen = screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").at(-1);
  const eventName = nativeScreen.props.preventNativeDismiss
    ? "nativeDismissCancelled"
    : "dismissed";
  fireEvent(nativeScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}
