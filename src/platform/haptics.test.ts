import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";
import { triggerHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

it("uses only the feedback that needs no permission on this platform", () => {
  triggerHaptic();

  expect({
    impact: impactAsync.mock.calls,
    android: performAndroidHapticsAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { impact: [["light"]], android: [] },
      android: { impact: [], android: [["context-click"]] },
    }),
  );
});
