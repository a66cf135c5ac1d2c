import { useLocales } from "expo-localization";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ModeChoice } from "@/components/settings/ModeChoice";
import { UnitChoices } from "@/components/settings/UnitChoices";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Stacks";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { onboardingText } from "@/i18n/settings";
import { applyDefaultHeights } from "@/store/planDefaults";
import { requestLocationPermission } from "@/store/useLocationStore";
import { getFormatter, updatePreferences } from "@/store/usePreferencesStore";

const STEPS: { content?: ReactNode; icon?: IconName; name: "mode" | "units" | "location" }[] = [
  { name: "mode", content: <ModeChoice /> },
  { name: "units", content: <UnitChoices />, icon: "ruler" },
  { name: "location", icon: "crosshairs-gps" },
];

function finishOnboarding(): void {
  applyDefaultHeights(getFormatter().units.altitude);
  updatePreferences({ hasCompletedOnboarding: true });
  router.replace("/");
}

function StepDots({ stepIndex }: { stepIndex: number }): ReactNode {
  const colors = useColors();
  return (
    <Row
      accessible
      aria-label={onboardingText.step(stepIndex + 1, STEPS.length)}
      gap="xs"
      role="img"
    >
      {STEPS.map(({ name }, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.outline },
          ]}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen(): ReactNode {
  const { location } = useServices();
  const [{ measurementSystem, regionCode }] = useLocales();
  const [stepIndex, setStepIndex] = useState(0);
  const { content, icon, name } = STEPS[stepIndex];
  const isImperialLocale = measurementSystem ? measurementSystem === "us" : regionCode === "US";

  useEffect(
    () => updatePreferences({ unitSystem: isImperialLocale ? "imperial" : "metric" }),
    [isImperialLocale]
  );

  return (
    <SafeAreaView style={styles.screen}>
      <Row isSpread style={styles.header}>
        {stepIndex > 0 ? (
          <IconButton
            icon="arrow-left"
            label={commonText.back}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        ) : (
          <AppText color="primary" style={styles.brand} variant="subheading">
            {commonText.appName}
          </AppText>
        )}
        <StepDots stepIndex={stepIndex} />
      </Row>
      <ScrollView contentContainerStyle={styles.content} key={name} tabIndex={0}>
        <Illustration icon={icon} width={288} />
        <Column gap="sm">
          <AppText isCentered role="heading" variant="title">
            {onboardingText[name].title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {onboardingText[name].body}
          </AppText>
        </Column>
        {content}
      </ScrollView>
      <Column gap="xs" style={styles.footer}>
        {name === "location" ? (
          <>
            <Button
              label={onboardingText.location.allow}
              onPress={() => requestLocationPermission(location).finally(finishOnboarding)}
            />
            <Button
              label={onboardingText.location.skip}
              onPress={finishOnboarding}
              variant="text"
            />
          </>
        ) : (
          <Button label={onboardingText.next} onPress={() => setStepIndex(stepIndex + 1)} />
        )}
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  brand: { marginLeft: Space.sm },
  content: { flexGrow: 1, gap: Space.xl, justifyContent: "center", padding: Space.lg },
  dot: { borderRadius: Radius.pill, height: 6, width: 20 },
  footer: { padding: Space.lg },
  header: { minHeight: TouchTarget.inFlight, paddingLeft: Space.sm, paddingRight: Space.lg },
  screen: { alignSelf: "center", flex: 1, maxWidth: 480, width: "100%" },
});
