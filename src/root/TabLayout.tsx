import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { Touchable } from "@/components/controls/Touchable";
import { palette, sizes, spacing } from "@/theme/tokens";

const TABS: readonly {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}[] = [
  { routeName: "index", label: "Home", icon: "home-outline", selectedIcon: "home" },
  { routeName: "cables", label: "Cables", icon: "git-commit-outline", selectedIcon: "git-commit" },
  { routeName: "devices", label: "Devices", icon: "laptop-outline", selectedIcon: "laptop" },
  { routeName: "locations", label: "Locations", icon: "cube-outline", selectedIcon: "cube" },
  {
    routeName: "insights",
    label: "Insights",
    icon: "stats-chart-outline",
    selectedIcon: "stats-chart",
  },
];

// VoiceOver has no trait for "tab" or "tablist". It reads buttons inside a "tabbar" as tabs.
const BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      accessibilityRole={BAR_ROLE}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }, index) => {
        const isSelected = state.index === index;
        const tone = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={routeName}
            label={label}
            role={TAB_ROLE}
            aria-selected={isSelected}
            // Passing the route's parameters keeps the state that they key.
            onPress={() => navigation.navigate(routeName, state.routes[index]?.params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
            <AppText variant="tab" tone={tone} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
});
