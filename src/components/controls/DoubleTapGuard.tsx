import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { palette } from "@/theme/tokens";

const DOUBLE_TAP_INTERVAL_MS = 300;
const BLOCKER_SIZE = 40;

interface Point {
  x: number;
  y: number;
}

type PressListener = (event: GestureResponderEvent | undefined) => void;

const DoubleTapContext = createContext<PressListener>(() => undefined);

/** Returns the function that a control calls on a press, to discard an immediate second tap. */
export function useDoubleTapGuard(): PressListener {
  return useContext(DoubleTapContext);
}

/**
 * Covers the point of each press for the double-tap interval. The second tap then reaches nothing
 * that has replaced the control: no other control, text input, tab or sheet backdrop.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const rootRef = useRef<View>(null);
  const rootOrigin = useRef<Point>({ x: 0, y: 0 });
  const [point, setPoint] = useState<Point | null>(null);

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => setPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [point]);

  function measureOrigin(): void {
    rootRef.current?.measure((_left, _top, _width, _height, x, y) => {
      rootOrigin.current = { x, y };
    });
  }

  const blockPoint: PressListener = (event) => {
    // A press by a screen reader has no position.
    if (event?.nativeEvent.pageX === undefined) return;
    const { pageX, pageY } = event.nativeEvent;
    setPoint({ x: pageX - rootOrigin.current.x, y: pageY - rootOrigin.current.y });
  };

  return (
    <View ref={rootRef} onLayout={measureOrigin} style={styles.root}>
      <DoubleTapContext value={blockPoint}>{children}</DoubleTapContext>
      {point && <View aria-hidden style={[styles.blocker, { left: point.x, top: point.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  blocker: {
    position: "absolute",
    zIndex: 3,
    width: BLOCKER_SIZE,
    height: BLOCKER_SIZE,
    marginTop: -BLOCKER_SIZE / 2,
    marginLeft: -BLOCKER_SIZE / 2,
    backgroundColor: palette.imperceptible,
  },
});
