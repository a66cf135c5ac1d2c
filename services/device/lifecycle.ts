import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import type { AppLifecycle } from "@/services/services";

export const deviceLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === "active",
  keepScreenAwake() {
    const tag = randomUUID();
    // Both calls reject when Android has no activity, and then no screen is left to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  },
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active")
    );
    return () => subscription.remove();
  },
};
