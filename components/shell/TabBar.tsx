import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, Text, View, type ViewProps } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { TouchTarget } from "@/constants/Layout";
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

/** iOS has no trait for a tab. VoiceOver announces the buttons of a tab bar as tabs. */
const BAR_ROLE: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };
const BUTTON_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabButtonProps {
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
  tab: TabDefinition;
}

function TabButton({ isSelected, navigation, tab }: TabButtonProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? colors.primary : colors.secondaryText;
  return (
    <Touchable
      accessibilityLargeContentTitle={tab.title}
      accessibilityShowsLargeContentViewer
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.name)}
      role={BUTTON_ROLE}
      style={styles.button}
    >
      <Icon color={color} name={tab.icon} size={24} />
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        {tab.title}
      </Text>
    </Touchable>
  );
}

/** Renders only the buttons that change. The navigator's own bar renders them all, twice a switch. */
export function TabBar({ insets, navigation, state }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const role = usePreferencesStore(({ mode }) => (mode === "driver" ? "driver" : "pilot"));
  const selectedName = state.routes[state.index].name;
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.outline,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View {...BAR_ROLE} style={[styles.bar, barStyle]}>
      {TABS.filter(({ audience = role }) => audience === role).map((tab) => (
        <TabButton
          isSelected={tab.name === selectedName}
          key={tab.name}
          navigation={navigation}
          tab={tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, flexDirection: "row" },
  button: {
    alignItems: "center",
    flex: 1,
    gap: 2,
    height: TouchTarget.inFlight,
    justifyContent: "center",
  },
  label: { fontFamily: FontFamily.semiBold, fontSize: 11, lineHeight: 14 },
});
