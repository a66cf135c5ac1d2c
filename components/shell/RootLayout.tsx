import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { PlanResultProvider } from "@/components/plan/PlanResultProvider";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { FeedbackHost } from "@/components/ui/FeedbackHost";
import { useAppReadiness } from "@/hooks/useAppReadiness";
import { queryClient } from "@/store/queryClient";
import { DisplayProvider } from "./DisplayProvider";
import { StartupTasks } from "./StartupTasks";

/** The navigator renders in one block, so a screen's modules and frame follow in slices. */
function renderScreen({
  children,
  route,
}: {
  children: ReactNode;
  route: { name: string };
}): ReactElement {
  return (
    <FeedbackHost>
      {route.name === "(tabs)" ? children : <DeferredMount>{children}</DeferredMount>}
    </FeedbackHost>
  );
}

export function RootLayout(): ReactNode {
  const isReady = useAppReadiness();
  const isMotionReduced = useReducedMotion();
  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <DisplayProvider>
        <QueryClientProvider client={queryClient}>
          <PlanResultProvider>
            <Stack
              screenLayout={renderScreen}
              screenOptions={({ route }) => ({
                animation: isMotionReduced ? "none" : "default",
                headerShown: false,
                // A page sheet would offset the keyboard from the form by a distance that iOS does not report.
                presentation: route.name.startsWith("(modals)/") ? "fullScreenModal" : undefined,
              })}
            />
            <StartupTasks />
          </PlanResultProvider>
        </QueryClientProvider>
      </DisplayProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
