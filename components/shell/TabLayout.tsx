import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Space, TouchTarget } from "@/constants/Layout";
import { FontFamily } from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";
import { commonText } from "@/i18n/common";
import { usePreferencesStore } from "@/store/usePreferencesStore";

interface TabDefinition {
  /** The only role that sees the tab. Everyone sees it when omitted. */
  audience?: "pilot" | "driver";
  icon: IconName;
  name: string;
  title: string;
}

const TABS: TabDefinition[] = [
  { name: "index", icon: "map-outline", title: commonText.tabs.map },
  { name: "plan", icon: "map-marker-path", title: commonText.tabs.plan, audience: "pilot" },
  { name: "fly", icon: "gauge", title: commonText.tabs.fly, audience: "pilot" },
  { name: "chase", icon: "car-outline", title: commonText.tabs.chase, audience: "driver" },
  { name: "logbook", icon: "book-open-outline", title: commonText.tabs.logbook },
  { name: "groups", icon: "account-group-outline", title: commonText.tabs.groups },
];

export function TabLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  const role = usePreferencesStore((state) => (state.mode === "driver" ? "driver" : "pilot"));
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Tabs
      screenOptions={{
        freezeOnBlur: true,
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: FontFamily.semiBold,
          fontSize: 11,
          fontWeight: "normal",
          lineHeight: 14,
        },
        tabBarStyle: { height: TouchTarget.inFlight + insets.bottom, paddingTop: Space.xs },
      }}
    >
      {TABS.map(({ audience = role, icon, name, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            href: audience === role ? undefined : null,
            tabBarIcon: ({ focused }) => (
              <Icon color={focused ? colors.primary : colors.secondaryText} name={icon} size={24} />
            ),
            title,
          }}
        />
      ))}
    </Tabs>
  );
}
