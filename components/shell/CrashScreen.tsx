import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { Image, Pressable, StyleSheet, Text, useColorScheme, View } from "react-native";
import logo from "@/assets/images/splash.png";
import { Colors } from "@/constants/Colors";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { Typography } from "@/constants/Typography";
import { commonText } from "@/i18n/common";
import { countEvent } from "@/store/telemetry";

/** Renders from no store and no provider, because one of them may be what failed. */
export function CrashScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const colors = Colors[useColorScheme() === "dark" ? "dark" : "light"];
  useEffect(() => {
    hideSplashScreen();
    countEvent("error", error.name);
  }, [error]);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <Text role="heading" style={[Typography.heading, styles.text, { color: colors.text }]}>
        {commonText.crash.title}
      </Text>
      <Text style={[Typography.body, styles.text, { color: colors.secondaryText }]}>
        {commonText.crash.body}
      </Text>
      <Pressable
        onPress={onRetry}
        role="button"
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors.primary, opacity: pressed ? 0.7 : 1 },
        ]}
      >
        <Text style={[Typography.subheading, { color: colors.onAccent }]}>{commonText.retry}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: Radius.button,
    justifyContent: "center",
    marginTop: Space.md,
    minHeight: TouchTarget.inFlight,
    paddingHorizontal: Space.xxl,
  },
  logo: { height: 120, width: 120 },
  screen: {
    alignItems: "center",
    flex: 1,
    gap: Space.md,
    justifyContent: "center",
    padding: Space.xxl,
  },
  text: { textAlign: "center" },
});
