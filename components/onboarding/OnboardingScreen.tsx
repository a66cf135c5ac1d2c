import { useLocales } from "expo-localization";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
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
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useFooterDivider } from "@/hooks/useFooterDivider";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { onboardingText } from "@/i18n/settings";
import { requestLocationPermission } from "@/store/useLocationStore";
import { updatePreferences } from "@/store/usePreferencesStore";

const STEPS: { content?: ReactNode; icon?: IconName; name: "mode" | "units" | "location" }[] = [
  { name: "mode", content: <ModeChoice /> },
  { name: "units", content: <UnitChoices />, icon: "ruler" },
  { name: "location", icon: "crosshairs-gps" },
];

function finishOnboarding(): void {
  updatePreferences({ hasCompletedOnboarding: true });
  router.dismissAll();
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

/** Each step is a screen of the stack, so that the system's back gesture returns to the previous one. */
export function OnboardingScreen({ stepName }: { stepName?: string }): ReactNode {
  const { location } = useServices();
  const [{ measurementSystem, regionCode }] = useLocales();
  const isShortWindow = useIsShortWindow();
  const { footerStyle, scrollProps } = useFooterDivider();
  const stepIndex = Math.max(
    STEPS.findIndex((step) => step.name === stepName),
    0
  );
  const { content, icon, name } = STEPS[stepIndex];
  const isImperialLocale = measurementSystem ? measurementSystem === "us" : regionCode === "US";

  useEffect(() => {
    if (stepIndex === 0) {
      updatePreferences({ unitSystem: isImperialLocale ? "imperial" : "metric" });
    }
  }, [isImperialLocale, stepIndex]);

  return (
    <SafeAreaView style={styles.screen}>
      <Row isSpread style={styles.header}>
        {stepIndex > 0 ? (
          <IconButton icon="arrow-left" label={commonText.back} onPress={goBack} />
        ) : (
          <AppText color="primary" style={styles.brand} variant="subheading">
            {commonText.appName}
          </AppText>
        )}
        <StepDots stepIndex={stepIndex} />
      </Row>
      <ScrollView
        contentContainerStyle={[styles.content, isShortWindow && styles.shortContent]}
        tabIndex={0}
        {...scrollProps}
      >
        {isShortWindow && content ? null : <Illustration icon={icon} width={288} />}
        <Column gap="sm">
          <AppText isCentered role="heading" variant={isShortWindow ? "heading" : "title"}>
            {onboardingText[name].title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {onboardingText[name].body}
          </AppText>
        </Column>
        {content}
      </ScrollView>
      <Column gap="xs" style={[styles.footer, footerStyle]}>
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
          <Button
            label={onboardingText.next}
            onPress={() =>
              router.push({ pathname: "/onboarding", params: { step: STEPS[stepIndex + 1].name } })
            }
          />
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
  shortContent: { gap: Space.md, paddingVertical: Space.xs },
  screen: { alignSelf: "center", flex: 1, maxWidth: 480, width: "100%" },
});
