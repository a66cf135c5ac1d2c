import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OnboardingScreen } from "@/components/onboarding/OnboardingScreen";

export default function OnboardingRoute(): ReactNode {
  const { step } = useLocalSearchParams<{ step?: string }>();
  return <OnboardingScreen stepName={step} />;
}
