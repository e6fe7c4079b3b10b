import "expo-router/testing-library";
import fc from "fast-check";
import { setDefaultLocale } from "./locale";

// The router's testing library mocks Reanimated, and that mock cannot mount a sheet.
jest.dontMock("react-native-reanimated");

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// The mocked native views have no handle, and a sheet warns about a list without one.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// FlashList needs sizes to choose its rows: a 390 × 700 viewport, and rows 72 high.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

setDefaultLocale("en-GB");
fc.configureGlobal({ seed: 20_270_110 });

// A warning or error on the console fails the test that caused it.
beforeEach(() => {
  jest
    .spyOn(console, "warn")
    .mockImplementation(() => undefined)
    .mockClear();
  jest
    .spyOn(console, "error")
    .mockImplementation(() => undefined)
    .mockClear();
});

afterEach(() => {
  expect([...console.warn.mock.calls, ...console.error.mock.calls]).toEqual([]);
});
