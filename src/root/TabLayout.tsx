import { Tabs } from "expo-router/js-tabs";
import { PlatformPressable } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { AppText } from "@/components/controls/AppText";
import { Icon, type IconName } from "@/components/controls/Icon";
import { useToastClearance } from "@/components/overlay/ToastProvider";
import { useTabBarHeight, useTabBarStyle } from "@/components/screen/tabBar";
import { animation, getTint } from "@/theme/tokens";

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

/** The router's tab list is flattened natively, so each label states its own position. */
function getTabLabel(label: string, index: number): string {
  const position = `${index + 1} of ${TABS.length}`;
  // VoiceOver has no trait for a tab, which TalkBack takes from the role.
  return Platform.OS === "ios" ? `${label}, tab, ${position}` : `${label}, ${position}`;
}

export function TabLayout(): ReactElement {
  const tabBarStyle = useTabBarStyle();
  useToastClearance(useTabBarHeight());

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarStyle,
        tabBarItemStyle: { paddingTop: 2 },
        tabBarLabelPosition: "below-icon",
        tabBarButton: (props) => (
          <PlatformPressable
            {...props}
            pressOpacity={animation.pressedOpacity}
            pressColor={getTint("accent")}
          />
        ),
      }}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }, index) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            tabBarAccessibilityLabel: getTabLabel(label, index),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? selectedIcon : icon}
                size={24}
                tone={focused ? "accent" : "muted"}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText variant="tab" tone={focused ? "accent" : "muted"} numberOfLines={1}>
                {label}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
