import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { TabBar } from "./TabBar";

export function TabLayout(): ReactNode {
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <Tabs
      screenLayout={({ children }) => <DeferredMount>{children}</DeferredMount>}
      screenOptions={{ freezeOnBlur: true, headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {/* The first screen is the one that Android's back button returns to. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
