import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, sizes, spacing } from "@/theme/tokens";

/** Returns the height of the tab bar, whose labels reach a little into the bottom inset. */
export function useTabBarHeight(): number {
  return sizes.tabBar + Math.max(useSafeAreaInsets().bottom - spacing.sm, 0);
}

/** Returns the height between the header of a tab and the tab bar. */
export function useTabContentHeight(): number {
  const { height } = useWindowDimensions();
  return height - useSafeAreaInsets().top - sizes.header - useTabBarHeight();
}

export function useTabBarStyle(): ViewStyle {
  const height = useTabBarHeight();
  return {
    height,
    paddingBottom: height - sizes.tabBar,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  };
}

/** Hides the tab bar of the calling tab while `isHidden` is true. */
export function useHiddenTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  const tabBarStyle = useTabBarStyle();

  useLayoutEffect(() => {
    if (!isHidden) return;
    navigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => navigation.setOptions({ tabBarStyle });
  }, [isHidden, navigation, tabBarStyle]);
}
