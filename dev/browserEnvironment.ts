import type { SwitchProps, TextProps } from "react-native";
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  type ScaledSize,
  Switch,
  Text,
  TextInput,
} from "react-native";
import { memoizeByReference } from "@/domain/collections";
import { MAX_PHONE_WIDTH } from "./BrowserFrame";

const MAX_TAP_DISTANCE = 10;

const PHONE_CSS = `
  :root { color-scheme: dark; }
  /* A phone draws no scrollbar gutter, and the app draws the focus border of an input itself. */
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  /* A phone does not adjust the scroll offset when content above it changes. */
  * { overflow-anchor: none; }
  /* A browser scrolls a clipped view to reveal a focused child, which would shift a sheet. */
  div[style*="overflow: hidden"] { overflow: clip !important; }
  /* On a phone a covered screen keeps its layout. Without one, FlashList measures its rows as
     0 high and mounts all of them. */
  div[style*="display: none"]:not(:has(> [role=tablist])) { display: flex !important; visibility: hidden; }
  /* A right-to-left line overflows at its start. The marks keep its text in order. */
  [data-ellipsize=head] { direction: rtl; text-align: left !important; }
  [data-ellipsize=head]::before, [data-ellipsize=head]::after { content: "\\200e"; }
`;

/** Reports the width of the phone frame, and the font scale that `?fontScale=` asks for. */
function patchDimensions(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get("fontScale") ?? 1);
  const getBrowserSize = Dimensions.get;
  const getPhoneSize = memoizeByReference((size: ScaledSize) => ({
    ...size,
    width: Math.min(size.width, MAX_PHONE_WIDTH),
    fontScale,
  }));
  Dimensions.get = (dimension) => getPhoneSize(getBrowserSize(dimension));
}

/** react-native-web logs an error for every back handler. Here, Escape is the back button. */
function patchBackHandler(): void {
  const handlers = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: () => unknown) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  window.addEventListener("keydown", (event) => {
    if (event.key === "Escape") [...handlers].reverse().some((handler) => handler());
  });
}

/** On a phone a swipe cancels the press under it. A browser would follow the swipe with a click. */
function suppressClickAfterDrag(): void {
  let startX = 0;
  const recordStart = (event: PointerEvent): void => {
    startX = event.clientX;
  };
  const filterClick = (event: MouseEvent): void => {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
      event.stopPropagation();
  };
  window.addEventListener("pointerdown", recordStart, { capture: true });
  window.addEventListener("click", filterClick, { capture: true });
}

/** Adds props that only react-native-web knows to every element of one of its components. */
function addWebProps<Props>(component: object, getWebProps: (props: Props) => object): void {
  const render = Reflect.get(component, "render");
  Object.assign(component, {
    render: (props: Props, ref: unknown) => render({ ...props, ...getWebProps(props) }, ref),
  });
}

/** Removes the differences between react-native-web and a phone that the app would run into. */
export function patchBrowserEnvironment(): void {
  // BottomSheetTextInput calls this function on blur, and react-native-web has only its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // react-native-web always reports a screen reader, which would lengthen every Undo toast.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  document.head.append(Object.assign(document.createElement("style"), { textContent: PHONE_CSS }));
  patchDimensions();
  addWebProps<TextProps>(Text, ({ ellipsizeMode, maxFontSizeMultiplier }) => ({
    dataSet: { ellipsize: ellipsizeMode, maxFontScale: maxFontSizeMultiplier },
  }));
  addWebProps<SwitchProps>(Switch, ({ thumbColor }) => ({ activeThumbColor: thumbColor }));
  patchBackHandler();
  suppressClickAfterDrag();
}
